import { useOverlayActions } from '@/context/OverlayProvider';

/** Returns the `onError` of a mutation that has no form to show its failure in. */
export function useChangeErrorToast() {
	const { showToast } = useOverlayActions();
	return () => showToast('That change could not be saved. Please try again.', 'error');
}
