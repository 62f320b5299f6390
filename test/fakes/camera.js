/**
 * `state` is the permission, and `isGrantedOnRequest` the patient's answer to the system's prompt.
 * `scannerProps` holds the props of the latest scanner, so that a test can call its `onScan`.
 */
export function createFakeCamera() {
	const camera = {
		state: 'undetermined',
		isGrantedOnRequest: true,
		scannerProps: null,
		permissionState: async () => camera.state,
		async requestPermission() {
			camera.state = camera.isGrantedOnRequest ? 'granted' : 'denied';
			return camera.isGrantedOnRequest;
		},
		Scanner(props) {
			camera.scannerProps = props;
			return null;
		},
	};
	return camera;
}
