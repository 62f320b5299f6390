import { useWorkflowMutation, useWorkflowQuery } from './useWorkflow';

/**
 * `state` is 'granted', 'denied', 'undetermined', or `undefined` while it loads. It is read again
 * on resume, so it follows a change in the system settings.
 */
export function useCameraPermission() {
	const query = useWorkflowQuery('cameraPermission', ({ camera }) => camera.permissionState());
	const request = useWorkflowMutation(({ camera }) => camera.requestPermission());
	const isRefused = query.isError || request.isError || request.data === false;
	return {
		state: isRefused && query.data !== 'granted' ? 'denied' : query.data,
		requestPermission: () => request.mutate(),
	};
}
