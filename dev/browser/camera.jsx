import { lazy, useEffect } from 'react';

import { camera as deviceCamera } from '@/services/camera';

import { getFault } from './faults';

/** In a browser expo-camera fetches its QR decoder from a CDN, unless it is told of this copy. */
const BrowserScanner = lazy(async () => {
	const { prepareZXingModule } = await import('barcode-detector');
	const decoderUrl = require('zxing-wasm/reader/zxing_reader.wasm');
	prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
	return import('@/services/camera/Scanner');
});

function StandInScanner({ onScan, onError }) {
	useEffect(() => {
		if (getFault('camera') === 'broken') {
			onError();
		} else if (getFault('scan')) {
			onScan(getFault('scan'));
		}
	}, [onScan, onError]);
	return null;
}

/**
 * The browser's camera, or a stand-in if `fault.camera` is 'undetermined', 'denied', 'granted' or
 * 'broken'. The stand-in scans the payload in `fault.scan`.
 */
export const camera = getFault('camera')
	? {
			permissionState: async () => getFault('camera').replace('broken', 'granted'),
			requestPermission: async () => false,
			Scanner: StandInScanner,
		}
	: { ...deviceCamera, Scanner: BrowserScanner };
