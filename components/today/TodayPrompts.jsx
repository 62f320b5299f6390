import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';

import { ExportSuggestion } from '@/components/ownData/ExportSuggestion';
import { BlockedReminderBanner } from '@/components/settings/BlockedReminderBanner';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useContacts } from '@/hooks/useContacts';

/** What is still to be set up. */
export function TodayPrompts() {
	const { firstContact } = useContacts();
	return (
		<>
			{!firstContact && (
				<RowGroup>
					<Row
						icon={Phone}
						title="Add your care team’s number"
						subtitle="Keep help one tap away"
						onPress={() => router.navigate('/contact')}
					/>
				</RowGroup>
			)}
			<BlockedReminderBanner />
			<ExportSuggestion />
		</>
	);
}
