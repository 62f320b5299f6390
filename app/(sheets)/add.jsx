import { router, useLocalSearchParams } from 'expo-router';

import { ENTRY_APPEARANCE } from '@/components/entries/entryAppearance';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { ENTRY_TYPE_LABELS } from '@/lib/labels';

const SUBTITLES = {
	wellbeing: 'How you feel overall',
	complaint: 'A symptom or side effect',
};

export default function AddSheet() {
	const params = useLocalSearchParams();
	return (
		<Sheet title="What would you like to add?" isCompact>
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
