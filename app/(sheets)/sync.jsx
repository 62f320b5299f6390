import { router } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';

import { SyncActions } from '@/components/sync/SyncActions';
import { SyncDetails } from '@/components/sync/SyncDetails';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetStatus } from '@/components/ui/SheetStatus';
import { QueryContent } from '@/components/ui/States';
import { useSettings } from '@/context/SettingsContext';
import { useSyncStatusQuery } from '@/hooks/useSync';

/** Opening this route never starts a sync, so neither can a link from another app. */
export default function SyncSheet() {
	const { centreLink } = useSettings();
	const query = useSyncStatusQuery();

	if (!centreLink) {
		const linkButton = <Button label="Link a centre" onPress={() => router.replace('/link')} />;
		return (
			<Sheet title="Sync" footer={linkButton}>
				<SheetStatus
					icon={Link2Off}
					tone="note"
					title="No centre linked"
					message="Your entries stay on this phone. To send them, you need a code from your centre."
				/>
			</Sheet>
		);
	}
	return (
		<Sheet title="Sync" footer={query.isSuccess && <SyncActions status={query.data} />}>
			<QueryContent query={query}>{(status) => <SyncDetails status={status} />}</QueryContent>
		</Sheet>
	);
}
