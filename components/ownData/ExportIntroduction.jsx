import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowGroup, Section } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Page, ScreenHeader } from '@/components/ui/Screen';
import { QueryContent, Skeleton } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useEntryCountQuery } from '@/hooks/useExport';
import { formatEntryCount } from '@/lib/format';

import { useLastExportText } from './useLastExportText';

export function ExportIntroduction({ onExport }) {
	const entryCountQuery = useEntryCountQuery();
	const lastExportText = useLastExportText();
	return (
		<Page backLabel="Back" footer={<Button label="Export" icon={Share} onPress={onExport} />}>
			<ScreenHeader title="Export my data" />
			<Text color="mutedForeground">
				Your diary lives only on this phone, and phone backups cannot bring it back. An export is
				one file that you can restore on a new phone.
			</Text>
			<View className="flex-row">
				<StatusChip icon={Clock} tone="note" label={lastExportText} />
			</View>
			<Section title="In the file">
				<QueryContent query={entryCountQuery} skeleton={<Skeleton rowCount={1} />}>
					{(entryCount) => (
						<RowGroup>
							<Row
								icon={BookOpen}
								title={formatEntryCount(entryCount)}
								subtitle="With your own contacts and settings"
							/>
						</RowGroup>
					)}
				</QueryContent>
			</Section>
			<Section title="Where to keep it">
				<RowGroup>
					<Row
						icon={FolderOpen}
						tone="medication"
						title="Away from this phone"
						subtitle="For example on your computer or in your own cloud storage"
					/>
					<Row
						icon={LockOpen}
						tone="complaint"
						title="Somewhere private"
						subtitle="The file has no password, so anyone who has it can read your diary"
					/>
				</RowGroup>
			</Section>
		</Page>
	);
}
