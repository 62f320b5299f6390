import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { Suspense, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesProvider';
import palette from '@/lib/palette.json';

/** Four corners in a 100 × 100 box. */
const FRAME_PATH =
	'M2 22V12A10 10 0 0 1 12 2H22M78 2H88A10 10 0 0 1 98 12V22M98 78V88A10 10 0 0 1 88 98H78M22 98H12A10 10 0 0 1 2 88V78';
const PREVIEW_HEIGHT_RATIO = 0.46;
const FRAME_SIZE_RATIO = 0.66;

/** The dark outline keeps the frame visible against white paper. */
function ScanFrame({ size }) {
	const strokeProps = { d: FRAME_PATH, fill: 'none', strokeLinecap: 'round' };
	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox="0 0 100 100">
				<Path {...strokeProps} stroke={palette.light.scrim} strokeWidth={3.2} />
				<Path {...strokeProps} stroke={palette.light.thumb} strokeWidth={2} />
			</Svg>
		</View>
	);
}

export function ScannerStep({ flow }) {
	const { Scanner } = useServices().camera;
	const [isTorchOn, setIsTorchOn] = useState(false);
	const previewHeight = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO;

	return (
		<>
			<View
				className="mt-1 items-center justify-center overflow-hidden rounded-3xl"
				style={{ height: previewHeight, backgroundColor: palette.dark.card }}
			>
				<Suspense>
					<Scanner
						isTorchOn={isTorchOn}
						onScan={flow.submitScan}
						onError={flow.reportCameraError}
					/>
				</Suspense>
				<ScanFrame size={previewHeight * FRAME_SIZE_RATIO} />
			</View>
			<View className="-mt-9 self-center rounded-full border-4 border-background bg-background">
				<Button
					label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
					icon={isTorchOn ? FlashlightOff : Flashlight}
					variant={isTorchOn ? 'primary' : 'card'}
					size="pill"
					onPress={() => setIsTorchOn(!isTorchOn)}
				/>
			</View>
			<View className="gap-1 px-2">
				<Text variant="heading" className="text-center">
					Hold the code in the frame
				</Text>
				<Text variant="secondary" className="text-center">
					It scans by itself. There is nothing to press.
				</Text>
			</View>
		</>
	);
}
