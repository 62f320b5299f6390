import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';

/** The mark of each `syncState` on an entry of a linked diary. */
export const ENTRY_SYNC_MARKS = {
	local: { icon: Smartphone, color: 'mutedForeground', label: 'on this phone only' },
	pending: { icon: CloudUpload, color: 'medication', label: 'not sent yet' },
	synced: { icon: CloudCheck, color: 'mutedForeground', label: 'sent' },
};
