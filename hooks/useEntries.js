import { useOverlayActions } from '@/context/OverlayProvider';
import { useServices } from '@/context/ServicesProvider';
import { isWarningEntry } from '@/lib/warning';
import { deleteEntry } from '@/workflows/deleteEntry';
import { loadCheckIn } from '@/workflows/loadCheckIn';
import { loadEntry, loadRecentComplaints } from '@/workflows/loadEntries';
import { loadToday } from '@/workflows/loadToday';
import { saveEntries } from '@/workflows/saveEntries';

import { useFocusedQuery, useWorkflowMutation, useWorkflowQuery } from './useWorkflow';

export function useTodayQuery() {
	return useWorkflowQuery('today', loadToday);
}

/** Reads the entry once: its form must not change or unmount when other queries refresh. */
export function useEntryQuery(id) {
	return useWorkflowQuery('entry', loadEntry, { parameters: id, staleTime: 'static' });
}

/** Reads once, for the same reason as `useEntryQuery`. */
export function useCheckInQuery() {
	return useWorkflowQuery('checkIn', loadCheckIn, { staleTime: 'static' });
}

export function useRecentComplaintsQuery() {
	return useFocusedQuery('recentComplaints', loadRecentComplaints);
}

/** Saves drafts, then confirms or warns. A severe complaint warns even if the save fails. */
export function useSaveEntries() {
	const { haptics } = useServices();
	const { showToast, setWarning } = useOverlayActions();

	function raiseWarning(complaints, isSaved) {
		haptics.signalWarning();
		setWarning({ complaints, isSaved });
	}

	return useWorkflowMutation(saveEntries, {
		meta: { settlesAtOnce: true },
		onSuccess({ warningEntries }) {
			if (warningEntries.length > 0) {
				raiseWarning(warningEntries, true);
			} else {
				haptics.signalSuccess();
				showToast('Saved');
			}
		},
		onError(_error, drafts) {
			const complaints = drafts.filter(isWarningEntry);
			if (complaints.length > 0) {
				raiseWarning(complaints, false);
			}
		},
	});
}

export function useDeleteEntry() {
	return useWorkflowMutation(deleteEntry);
}
