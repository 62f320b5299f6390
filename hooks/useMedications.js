import { useOverlayActions } from '@/context/OverlayProvider';
import { useServices } from '@/context/ServicesProvider';
import { formatDose, getEntryTitle } from '@/lib/entryText';
import { formatRelativeDateTime } from '@/lib/format';
import { findDuplicateMedication, loadOwnMedications } from '@/workflows/medications';

import { useWorkflowQuery } from './useWorkflow';

export function useOwnMedicationsQuery() {
	return useWorkflowQuery('ownMedications', loadOwnMedications);
}

/** Returns `shouldSave(draft)`, which asks first if `draft` duplicates a stored entry. */
export function useDuplicateCheck(editedEntry) {
	const services = useServices();
	const { askConfirmation } = useOverlayActions();

	return async function shouldSave(draft) {
		const duplicate = await findDuplicateMedication(services, { draft, editedEntry });
		if (!duplicate) {
			return true;
		}
		const description = `${getEntryTitle(duplicate)} ${formatDose(duplicate)}`.trim();
		const timeText = formatRelativeDateTime(duplicate.takenAt, services.clock.getNow());
		return askConfirmation({
			title: 'Record it again?',
			message: `${description} is already in your diary (${timeText}).`,
			confirmLabel: 'Record again',
		});
	};
}
