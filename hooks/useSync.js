import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useOverlayActions } from '@/context/OverlayProvider';
import { useServices } from '@/context/ServicesProvider';
import { useSettings } from '@/context/SettingsContext';
import { getUnlinkMessage } from '@/lib/syncText';
import { syncEntries } from '@/workflows/syncEntries';
import {
	includeEarlierEntries,
	loadLocalEntryCount,
	loadSyncStatus,
	withdrawItem,
} from '@/workflows/syncStatus';
import { unlinkCentre } from '@/workflows/unlinkCentre';

import { useChangeErrorToast } from './useChangeErrorToast';
import { useWorkflowMutation, useWorkflowQuery } from './useWorkflow';

/** The query cache holds the latest tap's activity, so that every screen sees the same sync. */
const ACTIVITY_KEY = ['syncActivity'];

/** Stands in for the SyncRun if the database failed and could not return it. */
const INTERRUPTED_RUN = { result: 'failed', sent: 0, error: 'interrupted' };

export function useSyncStatusQuery() {
	return useWorkflowQuery('syncStatus', loadSyncStatus);
}

export function useLocalEntryCountQuery() {
	return useWorkflowQuery('localEntryCount', loadLocalEntryCount);
}

/** Returns `{ progress }` during a sync, `{ run }` after it, or else `{}`. */
export function useSyncActivity() {
	return useQuery({ queryKey: ACTIVITY_KEY, queryFn: skipToken, gcTime: Infinity }).data ?? {};
}

function useActivityCache() {
	const queryClient = useQueryClient();
	const setActivity = (activity) => queryClient.setQueryData(ACTIVITY_KEY, activity);
	const isSyncing = () => Boolean(queryClient.getQueryData(ACTIVITY_KEY)?.progress);
	return { setActivity, isSyncing, clearResult: () => isSyncing() || setActivity({}) };
}

/** Returns `startSync()`, for the press handler of a "Sync now" button and nothing else. */
export function useStartSync() {
	const { haptics } = useServices();
	const { setActivity, isSyncing } = useActivityCache();
	const mutation = useWorkflowMutation(syncEntries, {
		onSettled(run = INTERRUPTED_RUN) {
			setActivity({ run });
			if (run.result === 'ok') {
				haptics.signalSuccess();
			}
		},
	});

	return function startSync() {
		if (!isSyncing()) {
			setActivity({ progress: { doneCount: 0, totalCount: 0 } });
			mutation.mutate({ onProgress: (progress) => setActivity({ progress }) });
		}
	};
}

/** Returns `openSyncSheet()`, which shows the current state instead of an old result. */
export function useSyncSheetOpener() {
	const { clearResult } = useActivityCache();
	return function openSyncSheet() {
		clearResult();
		router.navigate('/sync');
	};
}

/** A change to what is pending makes the result on screen out of date. */
function useOutboxMutation(workflow) {
	const { clearResult } = useActivityCache();
	return useWorkflowMutation(workflow, { onSuccess: clearResult, onError: useChangeErrorToast() });
}

export function useIncludeEarlierEntries() {
	return useOutboxMutation(includeEarlierEntries);
}

export function useWithdrawItem() {
	return useOutboxMutation(withdrawItem);
}

/** `confirmAndUnlink()` asks first, and warns of what has not been sent. */
export function useUnlink() {
	const { centreLink } = useSettings();
	const { askConfirmation, showToast } = useOverlayActions();
	const statusQuery = useSyncStatusQuery();
	const mutation = useWorkflowMutation(unlinkCentre, {
		onSuccess: () => showToast('Unlinked'),
		onError: useChangeErrorToast(),
	});

	async function confirmAndUnlink() {
		const { data: status } = await statusQuery.refetch();
		const isConfirmed = await askConfirmation({
			title: `Unlink from ${centreLink.centreName}?`,
			message: getUnlinkMessage(status),
			confirmLabel: 'Unlink',
			isDestructive: true,
		});
		if (isConfirmed) {
			mutation.mutate();
		}
	}

	return { confirmAndUnlink, isUnlinking: mutation.isPending };
}
