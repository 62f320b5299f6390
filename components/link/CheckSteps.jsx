import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SheetStatus } from '@/components/ui/SheetStatus';
import { useTheme } from '@/context/ThemeProvider';
import { getLinkErrorText } from '@/lib/linkText';

import { TypeCodeButton } from './TypedCodeStep';

const ERROR_ICONS = { 'invalid-code': TicketX, offline: CloudOff };

export function Checking() {
	const { colors } = useTheme();
	return (
		<>
			<SheetStatus
				icon={ScanQrCode}
				title="Checking the code"
				message="This takes a few seconds."
			/>
			<ActivityIndicator aria-label="Checking the code" size="large" color={colors.primary} />
		</>
	);
}

export function Failure({ flow: { error } }) {
	const { title, detail } = getLinkErrorText(error);
	const icon = ERROR_ICONS[error.code] ?? CircleAlert;
	return <SheetStatus icon={icon} tone="complaint" title={title} message={detail} />;
}

export function FailureActions({ flow, onClose }) {
	return flow.error.code === 'invalid-code' ? (
		<>
			<Button label="Scan again" icon={ScanQrCode} onPress={flow.startScanning} />
			<TypeCodeButton flow={flow} />
		</>
	) : (
		<>
			<Button label="Try again" onPress={flow.retryCheck} />
			<Button label="Not now" variant="muted" onPress={onClose} />
		</>
	);
}

export function Unavailable() {
	return (
		<SheetStatus
			icon={Link2Off}
			tone="note"
			title="Linking is not available"
			message="This version of Linden is not connected to any centre. Everything else in your diary works."
		/>
	);
}

export function UnavailableActions({ onClose }) {
	return <Button label="Done" onPress={onClose} />;
}
