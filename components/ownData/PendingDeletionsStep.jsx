import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Button } from '@/components/ui/Button';
import { formatEntryCount } from '@/lib/format';

import { OutcomePage } from './OutcomePage';

const FAILURE_CAUSES = {
	offline: 'No connection, nothing was sent.',
	revoked: 'Your link to the centre has ended.',
	refused: 'Your centre did not accept them all.',
};

const DEFAULT_FAILURE_CAUSE = 'Your centre could not be reached.';

function getOutcome({ deletionCount, centreName, errorCode }) {
	const deletedEntries = `${formatEntryCount(deletionCount)} that you deleted`;
	if (errorCode) {
		return {
			icon: CloudOff,
			tone: 'complaint',
			title: 'Your deletions were not sent',
			message: `${FAILURE_CAUSES[errorCode] ?? DEFAULT_FAILURE_CAUSE} Your diary is still on this phone. If you delete it anyway, ${centreName} may keep ${deletedEntries}.`,
		};
	}
	return {
		icon: CloudUpload,
		tone: 'medication',
		title: 'Send your deletions first?',
		message: `${centreName} may still have ${deletedEntries} on this phone. Linden can tell the centre before it deletes everything. No entries are sent.`,
	};
}

/** Offers to send the tombstones. `errorCode` is set once an attempt has failed. */
export function PendingDeletionsStep({ onSend, onSkip, onCancel, ...details }) {
	return (
		<OutcomePage
			{...getOutcome(details)}
			footer={
				<>
					<Button label={details.errorCode ? 'Retry' : 'Send, then delete'} onPress={onSend} />
					<Button
						label={details.errorCode ? 'Delete anyway' : 'Delete without sending'}
						variant="card"
						color="destructive"
						onPress={onSkip}
					/>
					<Button label="Cancel" variant="muted" onPress={onCancel} />
				</>
			}
		/>
	);
}
