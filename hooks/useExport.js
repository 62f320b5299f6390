import { useState } from 'react';

import { useOverlayActions } from '@/context/OverlayProvider';
import { exportDiary, loadEntryCount, shareExport } from '@/workflows/exportDiary';

import { useWorkflowMutation, useWorkflowQuery } from './useWorkflow';

export function useEntryCountQuery() {
	return useWorkflowQuery('entryCount', loadEntryCount);
}

/** `exportedFile` is the result of `exportDiary`; `progress` is `null` until the first chunk. */
export function useExport() {
	const { showToast } = useOverlayActions();
	const [progress, setProgress] = useState(null);
	const exporting = useWorkflowMutation(exportDiary, { onMutate: () => setProgress(null) });
	const sharing = useWorkflowMutation(shareExport, {
		onError: () => showToast('The file could not be shared. Please try again.', 'error'),
	});

	return {
		progress,
		exportedFile: exporting.data,
		isExporting: exporting.isPending,
		hasFailed: exporting.isError,
		isSharing: sharing.isPending,
		startExport: () => exporting.mutate({ onProgress: setProgress }),
		shareFile: () => sharing.mutate(exporting.data),
	};
}
