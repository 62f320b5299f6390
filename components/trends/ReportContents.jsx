import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { formatPeriod } from '@/lib/trendText';

/** Says what the report on `summary` will hold, before the patient shares it. */
export function ReportContents({ summary }) {
	const { days, recordedDayCount, symptoms, wellbeing, medications } = summary;
	const warningCount = symptoms.reduce((sum, symptom) => sum + symptom.warningCount, 0);
	const lines = [
		`Entries on ${recordedDayCount} of ${days.length} days`,
		warningCount > 0 && formatCount(warningCount, 'warning'),
		symptoms.length > 0 && `${formatCount(symptoms.length, 'complaint')}, with grades`,
		wellbeing.meanScore !== null && 'Your well-being chart',
		medications.length > 0 && formatCount(medications.length, 'medicine'),
		'Any temperatures and events',
	].filter(Boolean);

	return (
		<Card className="gap-2">
			<View className="pb-1">
				<Text variant="heading">For your appointment</Text>
				<Text variant="secondary">{formatPeriod(days)}</Text>
			</View>
			{lines.map((line) => (
				<IconLine key={line} icon={Check} color="primary">
					{line}
				</IconLine>
			))}
		</Card>
	);
}
