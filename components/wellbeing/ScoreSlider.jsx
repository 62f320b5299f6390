import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/mergeClasses';
import { MAX_SCORE } from '@/lib/limits';

/** Where the thumb rests before a choice. */
export const MIDDLE_SCORE = MAX_SCORE / 2;

const STEPS_BY_ACTION = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEPS_BY_ACTION).map((name) => ({ name }));

function Track({ value, isUnset }) {
	const percentage = `${(value / MAX_SCORE) * 100}%`;
	return (
		<View className="absolute inset-x-3.5 h-2 justify-center rounded-full bg-muted">
			{!isUnset && <View className="h-2 rounded-full bg-primary" style={{ width: percentage }} />}
			<View
				className={mergeClasses(
					'absolute -ml-4 h-8 w-8 rounded-full',
					isUnset
						? 'border-2 border-dashed border-input bg-card'
						: 'border-[3px] border-primary bg-thumb',
				)}
				style={{ left: percentage }}
			/>
		</View>
	);
}

/**
 * The native slider only handles touch. It can neither draw nor speak a `score` that is still
 * `null`, so it is transparent above `Track`, and the enclosing view serves screen readers.
 */
export function ScoreSlider({ score, onChange }) {
	const isUnset = score === null;
	const value = score ?? MIDDLE_SCORE;

	return (
		<View
			accessible
			// iOS has no trait for `role="slider"`.
			accessibilityRole="adjustable"
			aria-label="Well-being, from 0, very bad, to 10, very good"
			aria-valuemin={0}
			aria-valuemax={MAX_SCORE}
			aria-valuenow={value}
			aria-valuetext={isUnset ? 'Not chosen' : `${score} of ${MAX_SCORE}`}
			accessibilityActions={ACCESSIBILITY_ACTIONS}
			onAccessibilityAction={({ nativeEvent }) =>
				onChange(value + STEPS_BY_ACTION[nativeEvent.actionName])
			}
			className="flex-1"
		>
			<View aria-hidden className="h-12 justify-center">
				<Track value={value} isUnset={isUnset} />
				<Slider
					value={value}
					minimumValue={0}
					maximumValue={MAX_SCORE}
					step={1}
					tapToSeek
					minimumTrackTintColor="transparent"
					maximumTrackTintColor="transparent"
					thumbTintColor="transparent"
					onValueChange={onChange}
					// A touch that leaves the thumb where it was reports no change, but is a choice.
					onSlidingComplete={onChange}
					style={{ height: 48 }}
				/>
			</View>
		</View>
	);
}
