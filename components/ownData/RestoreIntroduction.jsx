import FileSearch from 'lucide-react-native/icons/file-search';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Page, ScreenHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function RestoreIntroduction({ backLabel, footer }) {
	return (
		<Page backLabel={backLabel} footer={footer}>
			<ScreenHeader title="Restore my diary" />
			<Text color="mutedForeground">
				Bring back your diary from a file that Linden exported, on this phone or another one.
			</Text>
			<Section title="How it works">
				<RowGroup>
					<Row
						icon={FolderOpen}
						tone="medication"
						title="Choose your file"
						subtitle="Its name starts with “linden-diary”. If it is in an email, save it to this phone first."
					/>
					<Row
						icon={FileSearch}
						tone="event"
						title="See what is in it"
						subtitle="Nothing changes until you confirm."
					/>
					<Row icon={ShieldCheck} title="Restore" subtitle="Nothing is deleted or added twice." />
				</RowGroup>
			</Section>
		</Page>
	);
}
