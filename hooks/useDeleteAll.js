import { useQueryClient } from '@tanstack/react-query';

import { useOverlayActions } from '@/context/OverlayProvider';
import {
	deleteAllData,
	loadDeletionSummary,
	sendPendingDeletions,
} from '@/workflows/deleteAllData';

import { useWorkflowMutation, useWorkflowQuery } from './useWorkflow';

export function useDeletionSummaryQuery() {
	return useWorkflowQuery('deletionSummary', loadDeletionSummary);
}

/** `deleteAll({ sendsDeletions })` deletes nothing if sending fails; `sendErrorCode` says why. */
export function useDeleteAll() {
	const queryClient = useQueryClient();
	const { showToast } = useOverlayActions();

	const deleting = useWorkflowMutation(deleteAllData, {
		async onSuccess() {
			// Resetting the settings would unmount the navigator; the refetch that follows replaces them.
			await queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'settings' });
			showToast('All data deleted');
		},
		onError: () => showToast('Not everything could be deleted. Please try again.', 'error'),
	});
	const sending = useWorkflowMutation(sendPendingDeletions, { onSuccess: () => deleting.mutate() });

	return {
		isSending: sending.isPending,
		isDeleting: deleting.isPending,
		sendErrorCode: sending.isError ? (sending.error.code ?? 'interrupted') : null,
		deleteAll: ({ sendsDeletions }) => (sendsDeletions ? sending.mutate() : deleting.mutate()),
	};
}
