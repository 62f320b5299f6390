import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/mergeClasses';
import { MAX_SCORE } from '@/lib/limits';

/** Where the thumb rests before a choice. */
export const MIDDLE_SCORE = MAX_SCORE / 2;

/**
 * The native slider handles touch and screen readers but is transparent: it cannot draw the
 * hollow thumb of a `score` that is still `null`, so the track and thumb are views behind it.
 */
export function ScoreSlider({ score, onChange }) {
	const isUnset = score === null;
	const value = score ?? MIDDLE_SCORE;
	const percentage = `${(value / MAX_SCORE) * 100}%`;

	return (
		<View className="h-12 flex-1 justify-center">
			<View aria-hidden className="absolute inset-x-3.5 h-2 justify-center rounded-full bg-muted">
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
			<Slider
				aria-label="Well-being, from 0, very bad, to 10, very good"
				accessibilityValue={{ text: isUnset ? 'Not chosen' : `${score} of ${MAX_SCORE}` }}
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
	);
}
