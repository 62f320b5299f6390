import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesProvider';
import { SCORE_LABELS } from '@/lib/labels';
import { MAX_SCORE } from '@/lib/limits';

import { getScoreIcon } from './scoreIcons';
import { MIDDLE_SCORE, ScoreSlider } from './ScoreSlider';

export function ScoreField() {
	const { haptics } = useServices();
	const { field, fieldState } = useController({ name: 'score' });
	const score = field.value;
	const isUnset = score === null;

	function changeScore(newScore) {
		if (newScore !== score && newScore >= 0 && newScore <= MAX_SCORE) {
			haptics.signalSelection();
			field.onChange(newScore);
		}
	}

	const stepScore = (step) => changeScore((score ?? MIDDLE_SCORE) + step);

	return (
		<>
			<Card className="pt-5">
				<Text variant="heading" className="text-center">
					How do you feel overall?
				</Text>
				<View className="items-center pt-1">
					<IconTile
						icon={getScoreIcon(score)}
						tone={isUnset ? 'note' : 'primary'}
						size={104}
						isRound
					/>
					<Text
						variant="title"
						role="none"
						color={isUnset ? 'mutedForeground' : 'foreground'}
						className="pt-2 text-[56px] leading-[64px]"
					>
						{score ?? '–'}
					</Text>
					<Text variant="strong" color={isUnset ? 'mutedForeground' : 'primary'} aria-live="polite">
						{isUnset ? 'Not chosen yet' : SCORE_LABELS[score]}
					</Text>
				</View>
				<View className="flex-row items-center gap-2">
					<IconButton label="Lower score" icon={Minus} onPress={() => stepScore(-1)} />
					<ScoreSlider score={score} onChange={changeScore} />
					<IconButton label="Higher score" icon={Plus} onPress={() => stepScore(1)} />
				</View>
				<View className="flex-row flex-wrap justify-between gap-x-4">
					<Text variant="secondary">0 · Very bad</Text>
					<Text variant="secondary">10 · Very good</Text>
				</View>
			</Card>
			<FieldError message={fieldState.error?.message} />
		</>
	);
}
