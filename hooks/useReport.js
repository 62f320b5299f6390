import { shareReport } from '@/workflows/shareReport';

import { useWorkflowMutation } from './useWorkflow';

/** Its variables are `{ dayCount, includesNotes }`. */
export function useShareReport() {
	return useWorkflowMutation(shareReport);
}
