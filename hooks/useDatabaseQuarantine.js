import { useChangeErrorToast } from './useChangeErrorToast';
import { useWorkflowMutation } from './useWorkflow';

/** Sets an unreadable database aside, so that the next query starts an empty diary. */
export function useDatabaseQuarantine() {
	return useWorkflowMutation(({ database }) => database.quarantine(), {
		onError: useChangeErrorToast(),
	});
}
