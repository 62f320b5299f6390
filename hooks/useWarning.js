import { useOverlayActions, useOverlayState } from '@/context/OverlayProvider';
import { acknowledgeWarning, loadUnacknowledgedComplaints } from '@/workflows/warnings';

import { useWorkflowMutation, useWorkflowQuery } from './useWorkflow';

/**
 * Returns the open `warning` (`{ complaints, isSaved }` or `null`) and `closeWarning`. The database
 * is consulted only for a Warning left from an earlier launch. Raising and closing one is held in
 * memory, so that both work while the database fails.
 */
export function useWarning() {
	const { warning: currentWarning } = useOverlayState();
	const { setWarning } = useOverlayActions();
	const isUnchangedSinceLaunch = currentWarning === undefined;
	const { data: storedComplaints = [] } = useWorkflowQuery(
		'unacknowledgedComplaints',
		loadUnacknowledgedComplaints,
		{ enabled: isUnchangedSinceLaunch },
	);
	// If this write fails, the Warning returns at the next launch, which is the safe outcome.
	const acknowledgement = useWorkflowMutation(acknowledgeWarning);

	const storedWarning =
		storedComplaints.length > 0 ? { complaints: storedComplaints, isSaved: true } : null;

	return {
		warning: isUnchangedSinceLaunch ? storedWarning : currentWarning,
		closeWarning() {
			setWarning(null);
			acknowledgement.mutate();
		},
	};
}
