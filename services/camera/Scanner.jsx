import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Fills its parent with the camera's picture, and calls `onScan(payload)` for every QR code seen. */
export default function Scanner({ isTorchOn, onScan, onError }) {
	return (
		<CameraView
			style={StyleSheet.absoluteFill}
			facing="back"
			enableTorch={isTorchOn}
			barcodeScannerSettings={SCANNER_SETTINGS}
			onBarcodeScanned={({ data }) => onScan(data)}
			onMountError={onError}
		/>
	);
}
