import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Hospital from 'lucide-react-native/icons/hospital';
import Unlink from 'lucide-react-native/icons/link-2-off';
import Phone from 'lucide-react-native/icons/phone';
import Share from 'lucide-react-native/icons/share';

import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { formatEntryCount, formatInteger } from '@/lib/format';

import { useLastExportText } from './useLastExportText';

/** What Delete all removes and what it cannot reach. `centreName` is given while linked. */
export function DeletionSummary({ entryCount, unsentEntryCount, centreName }) {
	const lastExportText = useLastExportText();
	return (
		<>
			<Section title="Deleted from this phone">
				<RowGroup>
					<Row
						icon={BookOpen}
						tone="destructive"
						title={formatEntryCount(entryCount)}
						subtitle={
							unsentEntryCount > 0 &&
							`Including ${formatInteger(unsentEntryCount)} not yet sent to your centre`
						}
					/>
					<Row icon={Phone} tone="destructive" title="Contacts, reminders and settings" />
					{centreName && (
						<Row
							icon={Unlink}
							tone="destructive"
							title="Your link to the centre"
							subtitle="You will be signed out"
						/>
					)}
				</RowGroup>
			</Section>
			{centreName && (
				<Section title="Not deleted">
					<RowGroup>
						<Row
							icon={Hospital}
							title="Entries that you have sent"
							subtitle={`They stay at ${centreName}. Ask the centre if you want them removed.`}
						/>
					</RowGroup>
				</Section>
			)}
			<Section
				title="Keep a copy"
				footnote="Exports that you have saved elsewhere are not deleted."
			>
				<RowGroup>
					<Row
						icon={Share}
						tone="medication"
						title="Export my data first"
						subtitle={lastExportText}
						onPress={() => router.navigate('/export')}
					/>
				</RowGroup>
			</Section>
		</>
	);
}
