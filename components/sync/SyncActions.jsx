import { Button } from '@/components/ui/Button';
import { useGoBack } from '@/hooks/useGoBack';
import { useStartSync, useSyncActivity, useUnlink } from '@/hooks/useSync';

export function SyncActions({ status }) {
	const { progress, run } = useSyncActivity();
	const { confirmAndUnlink, isUnlinking } = useUnlink();
	const startSync = useStartSync();
	const goBack = useGoBack();
	const doneButton = <Button label="Done" variant="muted" onPress={goBack} />;

	if (progress) {
		return <Button label="Sending" isBusy />;
	}
	if (status.isRevoked) {
		return (
			<>
				<Button label="Unlink" isBusy={isUnlinking} onPress={confirmAndUnlink} />
				{doneButton}
			</>
		);
	}
	if (!run) {
		return <Button label="Sync now" onPress={startSync} />;
	}
	if (run.result === 'ok') {
		return <Button label="Done" onPress={goBack} />;
	}
	return (
		<>
			<Button label="Try again" onPress={startSync} />
			{doneButton}
		</>
	);
}
