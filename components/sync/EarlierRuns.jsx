import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/context/ServicesProvider';
import { formatClockTime, formatLongDate } from '@/lib/format';
import { getRunTitle } from '@/lib/syncText';

import { getRunAppearance } from './syncSummary';

export function EarlierRuns({ runs }) {
	const now = useServices().clock.getNow();
	return (
		<Section title="Earlier syncs">
			<RowGroup>
				{runs.map((run) => (
					<Row
						key={run.id}
						{...getRunAppearance(run)}
						title={getRunTitle(run)}
						subtitle={`${formatLongDate(run.startedAt, now)}, ${formatClockTime(run.startedAt)}`}
					/>
				))}
			</RowGroup>
		</Section>
	);
}
