import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Notice';
import { SheetStatus } from '@/components/ui/SheetStatus';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesProvider';

import { TypeCodeButton } from './TypedCodeStep';

const PERMISSION_INSTRUCTIONS = [
	'Tap Open settings below.',
	Platform.OS === 'android' ? 'Tap Permissions, then Camera, and allow it.' : 'Turn on Camera.',
	'Come back to Linden.',
];

export function CameraPrompt() {
	return (
		<>
			<SheetStatus
				icon={ScanQrCode}
				title="Scan your code"
				message="Your treatment centre gives you a QR code that links this diary to them."
			/>
			<Card>
				<IconLine icon={Camera} color="primary">
					Your phone will ask to use the camera. No picture is saved.
				</IconLine>
				<IconLine icon={ShieldCheck} color="primary">
					Scanning sends no entries. You will read and agree first.
				</IconLine>
				<IconLine icon={Ticket} color="primary">
					No code yet? Ask your care team. You can link later in Settings.
				</IconLine>
			</Card>
		</>
	);
}

export function CameraPromptActions({ flow }) {
	return (
		<>
			<Button label="Scan the code" icon={Camera} onPress={flow.requestCameraPermission} />
			<TypeCodeButton flow={flow} />
		</>
	);
}

export function CameraDenied() {
	return (
		<>
			<SheetStatus
				icon={CameraOff}
				tone="complaint"
				title="The camera is off"
				message="Linden needs your permission to use the camera. It uses it only to scan the code."
			/>
			<Card>
				{PERMISSION_INSTRUCTIONS.map((instruction, index) => (
					<View key={instruction} className="flex-row items-center gap-3">
						<View className="h-8 w-8 items-center justify-center rounded-full bg-primary-soft">
							<Text variant="fixed" color="primary">
								{index + 1}
							</Text>
						</View>
						<Text className="flex-1">{instruction}</Text>
					</View>
				))}
			</Card>
		</>
	);
}

export function CameraDeniedActions({ flow }) {
	const { launcher } = useServices();
	return (
		<>
			<Button label="Open settings" onPress={() => launcher.openSettings()} />
			<TypeCodeButton flow={flow} />
		</>
	);
}

export function CameraBroken() {
	return (
		<SheetStatus
			icon={CameraOff}
			tone="complaint"
			title="The camera did not start"
			message="Another app may be using it. You can type the code that came with the QR picture."
		/>
	);
}
