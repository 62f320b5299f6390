import BookLock from 'lucide-react-native/icons/book-lock';

import { Button } from '@/components/ui/Button';
import { useOverlayActions } from '@/context/OverlayProvider';
import { useDatabaseQuarantine } from '@/hooks/useDatabaseQuarantine';

import { FailurePage } from './FailurePage';

const DEFAULT_TEXT = {
	title: 'Your diary could not be opened',
	message:
		'Nothing has been deleted. Try again. If that does not help, check that your phone has free space and restart it.',
};

const TEXTS_BY_ERROR_CODE = {
	'database-key-missing': {
		title: 'This phone cannot unlock your diary',
		message:
			'Your diary is encrypted, and its key stays on the phone that made it. This happens after a phone is restored from a backup. If you have an export, you can restore it.',
	},
	'database-newer': {
		title: 'Linden needs an update',
		message: 'A newer version of Linden saved this diary. Update the app to open it.',
	},
};

export function DatabaseErrorScreen({ error, isRetrying, onRetry, onRestore }) {
	const { askConfirmation } = useOverlayActions();
	const quarantine = useDatabaseQuarantine();
	const isKeyMissing = error?.code === 'database-key-missing';

	async function startNewDiary() {
		const isConfirmed = await askConfirmation({
			title: 'Start a new diary?',
			message:
				'The diary that cannot be opened is set aside on this phone. Its entries will not appear in the new one.',
			confirmLabel: 'Start new diary',
			isDestructive: true,
		});
		if (isConfirmed) {
			quarantine.mutate();
		}
	}

	return (
		<FailurePage icon={BookLock} {...(TEXTS_BY_ERROR_CODE[error?.code] ?? DEFAULT_TEXT)}>
			{isKeyMissing && <Button label="Restore from an export" onPress={onRestore} />}
			<Button
				label="Retry"
				variant={isKeyMissing ? 'soft' : 'primary'}
				isBusy={isRetrying}
				onPress={onRetry}
			/>
			{!isKeyMissing && (
				<Button label="Restore from an export" variant="soft" onPress={onRestore} />
			)}
			<Button label="Start a new diary" variant="muted" onPress={startNewDiary} />
		</FailurePage>
	);
}
