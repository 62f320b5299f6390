import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Link2Off from 'lucide-react-native/icons/link-2-off';

import { formatInteger } from '@/lib/format';
import { formatOutbox, REVOKED_DETAIL } from '@/lib/syncText';

const RUN_ERROR_ICONS = { offline: CloudOff, 'sign-in-failed': CloudOff, revoked: Link2Off };

/** Returns the `icon`, `tone`, `title` and `message` that the chip and the Sync sheet share. */
export function getSyncSummary(status, { isSyncing, centreName }) {
	if (isSyncing) {
		const message = 'Please keep Linden open meanwhile.';
		return { icon: CloudUpload, tone: 'medication', title: 'Sending', message };
	}
	if (status.isRevoked) {
		return { icon: Link2Off, tone: 'complaint', title: 'Link ended', message: REVOKED_DETAIL };
	}
	if (status.pendingCount > 0) {
		return {
			icon: CloudUpload,
			tone: 'medication',
			title: `${formatInteger(status.pendingCount)} not sent yet`,
			message: `${formatOutbox(status)} will go to ${centreName} when you tap Sync now.`,
		};
	}
	return {
		icon: CloudCheck,
		tone: 'primary',
		title: status.isEverythingSent ? 'All sent' : 'Nothing to send',
		message: `New entries wait here until you choose to send them to ${centreName}.`,
	};
}

export function getRunAppearance({ error }, successIcon = Check) {
	return error
		? { icon: RUN_ERROR_ICONS[error] ?? CircleAlert, tone: 'complaint' }
		: { icon: successIcon, tone: 'primary' };
}
