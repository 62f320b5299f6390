import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StatusChip } from '@/components/ui/Chip';
import { getRefusalText } from '@/lib/restoreText';

import { OutcomePage } from './OutcomePage';
import { ProgressPage } from './ProgressPage';
import { RestoreIntroduction } from './RestoreIntroduction';
import { RestorePreview } from './RestorePreview';
import { RestoreSummary } from './RestoreSummary';

const STAGES = {
	checking: { icon: FileSearch, title: 'Checking the file' },
	comparing: { icon: FileSearch, title: 'Comparing with your diary' },
	restoring: { icon: RotateCcw, title: 'Restoring your diary' },
};

function RestoreResult({ summary, isLinked, onDone }) {
	return (
		<OutcomePage
			icon={CircleCheck}
			tone="primary"
			title="Your diary is restored"
			message={
				summary.isFreshInstall && !isLinked
					? 'A centre’s link and phone numbers are not part of an export. If you had them, ask for a new code, and add your team’s number until then.'
					: 'You can find the entries in the Diary.'
			}
			footer={<Button label={summary.isFreshInstall ? 'Continue' : 'Done'} onPress={onDone} />}
		>
			<RestoreSummary summary={summary} isDone />
		</OutcomePage>
	);
}

/**
 * Shows the current step of `restore`, a result of `useRestore`. It needs no settings. A route
 * passes `backLabel`; outside the navigator, `onCancel` adds a Cancel button instead.
 */
export function RestoreFlow({ restore, isLinked = false, backLabel, onCancel, onDone }) {
	const { progress, refusal, preview, hasFailed, result } = restore;
	const cancelButton = onCancel && <Button label="Cancel" variant="muted" onPress={onCancel} />;

	function renderFooter(label, onPress) {
		return (
			<>
				<Button label={label} isBusy={restore.isPicking} onPress={onPress} />
				{cancelButton}
			</>
		);
	}

	if (progress) {
		return <ProgressPage {...STAGES[progress.stage]} progress={progress} />;
	}
	if (result) {
		return <RestoreResult summary={result} isLinked={isLinked} onDone={onDone} />;
	}
	if (refusal) {
		return (
			<OutcomePage
				icon={FileX}
				tone="complaint"
				{...getRefusalText(refusal)}
				backLabel={backLabel}
				footer={renderFooter('Choose another file', restore.chooseFile)}
			>
				<View className="items-center">
					<StatusChip icon={ShieldCheck} tone="primary" label="Nothing has been changed" />
				</View>
			</OutcomePage>
		);
	}
	if (hasFailed) {
		return (
			<OutcomePage
				icon={CircleAlert}
				tone="complaint"
				title="The restore did not finish"
				message="Nothing was added and nothing has been lost. Check that your phone has free space, then try again."
				backLabel={backLabel}
				footer={renderFooter('Retry', restore.confirmRestore)}
			/>
		);
	}
	if (preview) {
		return <RestorePreview {...{ restore, isLinked, backLabel, cancelButton, onDone }} />;
	}
	return (
		<RestoreIntroduction
			backLabel={backLabel}
			footer={renderFooter('Choose a file', restore.chooseFile)}
		/>
	);
}
