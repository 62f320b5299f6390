import { router, useLocalSearchParams } from 'expo-router';

import { ENTRY_APPEARANCE } from '@/components/entries/entryAppearance';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesProvider';
import { getInitialEntryTime } from '@/lib/entries';
import { formatLongDate } from '@/lib/format';
import { ENTRY_TYPE_LABELS } from '@/lib/labels';

const SUBTITLES = {
	wellbeing: 'How you feel overall',
	complaint: 'A symptom or side effect',
	medication: 'Something you have taken',
	event: 'A visit, a new cycle or a fall',
	note: 'A thought or a question',
};

export default function AddSheet() {
	const params = useLocalSearchParams();
	const now = useServices().clock.getNow();
	const initialTime = getInitialEntryTime(params.day, now);
	return (
		<Sheet title="What would you like to add?" isCompact>
			{initialTime !== null && (
				<Text variant="label" color="primary" className="text-center">
					For {formatLongDate(initialTime, now)}
				</Text>
			)}
			<RowGroup>
				{Object.entries(SUBTITLES).map(([entryType, subtitle]) => (
					<Row
						key={entryType}
						{...ENTRY_APPEARANCE[entryType]}
						title={ENTRY_TYPE_LABELS[entryType]}
						subtitle={subtitle}
						onPress={() => router.replace({ pathname: `/${entryType}`, params })}
					/>
				))}
			</RowGroup>
		</Sheet>
	);
}
