import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatInteger } from '@/lib/format';

const MIN_BAR_PERCENT = 4;

export function SyncProgress({ doneCount, totalCount }) {
	const percent = doneCount === 0 ? 0 : Math.round((100 * doneCount) / totalCount);
	const text =
		doneCount === 0
			? 'Connecting to your centre'
			: `${formatInteger(doneCount)} of ${formatInteger(totalCount)}`;
	return (
		<Card
			accessible
			role="progressbar"
			aria-label="Sync progress"
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			aria-valuetext={text}
		>
			<Text variant="strong">{text}</Text>
			<View className="h-2.5 overflow-hidden rounded-full bg-muted">
				<View
					className="h-full rounded-full bg-medication"
					style={{ width: `${Math.max(percent, MIN_BAR_PERCENT)}%` }}
				/>
			</View>
		</Card>
	);
}
