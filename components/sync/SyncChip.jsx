import { StatusChip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { useSyncActivity, useSyncSheetOpener, useSyncStatusQuery } from '@/hooks/useSync';

import { getSyncSummary } from './syncSummary';

/** Shows what is waiting to be sent, and opens the Sync sheet. Only for a linked diary. */
export function SyncChip() {
	const { data: status } = useSyncStatusQuery();
	const { progress } = useSyncActivity();
	const openSyncSheet = useSyncSheetOpener();
	if (!status) {
		return null;
	}
	const { icon, tone, title } = getSyncSummary(status, { isSyncing: Boolean(progress) });
	return (
		<Touchable label={`Sync: ${title}`} className="-my-2 max-w-full py-2" onPress={openSyncSheet}>
			<StatusChip icon={icon} tone={tone} label={title} />
		</Touchable>
	);
}
