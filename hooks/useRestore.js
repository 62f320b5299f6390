import { useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { readExportFile } from '@/workflows/readExportFile';
import {
	previewRecovery,
	previewRestore,
	recoverDiary,
	restoreDiary,
} from '@/workflows/restoreDiary';

import { useWorkflowMutation } from './useWorkflow';

/**
 * The steps of a restore: choose a file, check it, confirm. With `isRecovery` the database cannot
 * be opened, and is left untouched until `confirmRestore`.
 *
 * `progress` is `{ stage, doneCount, totalCount }` while work runs, and otherwise `null`.
 */
export function useRestore({ isRecovery = false } = {}) {
	const { haptics } = useServices();
	const [progress, setProgress] = useState(null);

	function startStage(stage) {
		setProgress({ stage });
		return (counts) => setProgress({ stage, ...counts });
	}

	async function checkFile(services, file) {
		const diary = await readExportFile(file, { onProgress: startStage('checking') });
		const loadPreview = isRecovery ? previewRecovery : previewRestore;
		const summary = await loadPreview(services, { diary, onProgress: startStage('comparing') });
		return { diary, summary };
	}

	const restoring = useWorkflowMutation(isRecovery ? recoverDiary : restoreDiary, {
		onSuccess: () => haptics.signalSuccess(),
	});
	const checking = useWorkflowMutation(checkFile, { onMutate: () => restoring.reset() });
	const picking = useWorkflowMutation(({ files }) => files.pickFile(), {
		onSuccess: (file) => file && checking.mutate(file),
	});

	return {
		isRecovery,
		isPicking: picking.isPending,
		isRestoring: restoring.isPending,
		progress: checking.isPending || restoring.isPending ? progress : null,
		refusal: picking.error ?? checking.error,
		preview: checking.data,
		hasFailed: restoring.isError,
		result: restoring.data,
		chooseFile: () => picking.mutate(),
		confirmRestore: () =>
			restoring.mutate({ diary: checking.data.diary, onProgress: startStage('restoring') }),
	};
}
