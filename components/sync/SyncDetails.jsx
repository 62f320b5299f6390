import CloudCheck from 'lucide-react-native/icons/cloud-check';

import { SheetStatus } from '@/components/ui/SheetStatus';
import { useSettings } from '@/context/SettingsContext';
import { useSyncActivity } from '@/hooks/useSync';
import { getRunDetail, getRunTitle } from '@/lib/syncText';

import { EarlierEntries } from './EarlierEntries';
import { EarlierRuns } from './EarlierRuns';
import { RefusedItems } from './RefusedItems';
import { SyncProgress } from './SyncProgress';
import { getRunAppearance, getSyncSummary } from './syncSummary';

export function SyncDetails({ status }) {
	const { centreName } = useSettings().centreLink;
	const { progress, run } = useSyncActivity();
	const headline = run
		? {
				...getRunAppearance(run, CloudCheck),
				title: getRunTitle(run),
				message: getRunDetail(run, centreName),
			}
		: getSyncSummary(status, { isSyncing: Boolean(progress), centreName });
	const earlierRuns = status.runs.filter(({ id }) => id !== run?.id);

	return (
		<>
			<SheetStatus {...headline} />
			{progress ? (
				<SyncProgress {...progress} />
			) : (
				<>
					{status.refusedItems.length > 0 && <RefusedItems items={status.refusedItems} />}
					{!status.isRevoked && <EarlierEntries />}
					{earlierRuns.length > 0 && <EarlierRuns runs={earlierRuns} />}
				</>
			)}
		</>
	);
}
