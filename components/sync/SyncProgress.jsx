import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatInteger } from '@/lib/format';

export function SyncProgress({ doneCount, totalCount }) {
	const percentage = doneCount === 0 ? 0 : Math.round((100 * doneCount) / totalCount);
	const text =
		doneCount === 0
			? 'Connecting to your centre'
			: `${formatInteger(doneCount)} of ${formatInteger(totalCount)}`;
	return (
		<Card>
			<Text variant="strong">{text}</Text>
			<ProgressBar label="Sync progress" percentage={percentage} />
		</Card>
	);
}
