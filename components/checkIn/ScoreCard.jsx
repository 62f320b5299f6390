import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SCORE_LABELS } from '@/lib/labels';

import { NumberOptions } from './NumberOptions';

const OPTION_LABELS = SCORE_LABELS.map((label, score) => `Well-being ${score}, ${label}`);

export function ScoreCard() {
	const { field, fieldState } = useController({ name: 'score' });
	return (
		<Card className="gap-2.5 p-3.5">
			<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
				<Text variant="strong" role="heading" className="max-w-full">
					How do you feel overall?
				</Text>
				{field.value !== null && (
					<Text variant="label" color="primary">
						{field.value} · {SCORE_LABELS[field.value]}
					</Text>
				)}
			</View>
			<NumberOptions
				label="Well-being"
				optionLabels={OPTION_LABELS}
				columnCount={6}
				value={field.value}
				onChange={field.onChange}
				getSelectedColor={() => 'primary'}
			/>
			<Text variant="caption">0 is very bad, 10 is very good</Text>
			<FieldError message={fieldState.error?.message} />
		</Card>
	);
}
