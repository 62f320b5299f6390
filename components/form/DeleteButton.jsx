import Trash from 'lucide-react-native/icons/trash';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { useOverlayActions } from '@/context/OverlayProvider';

/** Asks with `title` and `message`, awaits `onDelete()`, then calls `onDeleted`. */
export function DeleteButton({ label, title, message, onDelete, onDeleted }) {
	const { askConfirmation, showToast } = useOverlayActions();

	async function confirmAndDelete() {
		Keyboard.dismiss();
		if (!(await askConfirmation({ title, message, confirmLabel: 'Delete', isDestructive: true }))) {
			return;
		}
		try {
			await onDelete();
		} catch {
			showToast('This could not be deleted. Please try again.', 'error');
			return;
		}
		showToast('Deleted');
		onDeleted();
	}

	return (
		<IconButton
			label={label}
			icon={Trash}
			color="destructive"
			className="bg-destructive-soft"
			onPress={confirmAndDelete}
		/>
	);
}
