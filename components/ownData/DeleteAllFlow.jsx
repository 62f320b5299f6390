import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Page, ScreenHeader } from '@/components/ui/Screen';
import { QueryContent } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useOverlayActions } from '@/context/OverlayProvider';
import { useSettings } from '@/context/SettingsContext';
import { useDeleteAll, useDeletionSummaryQuery } from '@/hooks/useDeleteAll';
import { useGoBack } from '@/hooks/useGoBack';
import { useNavigationLock } from '@/hooks/useNavigationLock';

import { DeletionSummary } from './DeletionSummary';
import { PendingDeletionsStep } from './PendingDeletionsStep';
import { ProgressPage } from './ProgressPage';

const CONFIRMATION = {
	title: 'Delete your whole diary?',
	message: 'Every entry, contact and setting is deleted from this phone. This cannot be undone.',
	confirmLabel: 'Delete everything',
	cancelLabel: 'Keep my diary',
	isDestructive: true,
};

export function DeleteAllFlow() {
	const centreName = useSettings().centreLink?.centreName;
	const summaryQuery = useDeletionSummaryQuery();
	const { isSending, isDeleting, sendErrorCode, deleteAll } = useDeleteAll();
	const { askConfirmation } = useOverlayActions();
	const goBack = useGoBack();
	const [isOfferingToSend, setIsOfferingToSend] = useState(false);
	const deletionCount = summaryQuery.data?.unsentDeletionCount ?? 0;
	useNavigationLock(isSending || isDeleting);

	async function confirmAndDelete(options) {
		if (await askConfirmation(CONFIRMATION)) {
			deleteAll(options);
		}
	}

	function startDeletion() {
		return deletionCount > 0
			? setIsOfferingToSend(true)
			: confirmAndDelete({ sendsDeletions: false });
	}

	if (isDeleting) {
		return <ProgressPage icon={Trash} tone="destructive" title="Deleting your data" />;
	}
	if (isSending) {
		return <ProgressPage icon={CloudUpload} title="Sending your deletions" />;
	}
	if (isOfferingToSend && deletionCount > 0) {
		return (
			<PendingDeletionsStep
				deletionCount={deletionCount}
				centreName={centreName}
				errorCode={sendErrorCode}
				onSend={() => confirmAndDelete({ sendsDeletions: true })}
				onSkip={() => confirmAndDelete({ sendsDeletions: false })}
				onCancel={goBack}
			/>
		);
	}
	return (
		<Page
			backLabel="Settings"
			footer={
				// A diary whose entries cannot be counted can still be deleted.
				!summaryQuery.isPending && (
					<Button label="Delete all data" variant="destructive" onPress={startDeletion} />
				)
			}
		>
			<ScreenHeader title="Delete all data" />
			<Text color="mutedForeground">Linden goes back to how it was when you installed it.</Text>
			<QueryContent query={summaryQuery}>
				{(summary) => <DeletionSummary {...summary} centreName={centreName} />}
			</QueryContent>
		</Page>
	);
}
