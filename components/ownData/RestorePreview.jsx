import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Page, ScreenHeader } from '@/components/ui/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCurrentDay } from '@/hooks/useClock';
import { parseDay } from '@/lib/days';
import { formatRelativeDateTime } from '@/lib/format';
import { hasChanges } from '@/lib/restoreMerge';

import { FileRow } from './FileRow';
import { RestoreSummary } from './RestoreSummary';

function getFootnote({ isRecovery, isLinked }) {
	if (isRecovery) {
		return undefined;
	}
	return isLinked
		? 'Nothing is deleted. Added entries stay on this phone; you can include them on the Sync screen.'
		: 'Nothing is deleted, and your newer changes are kept.';
}

export function RestorePreview({ restore, isLinked, backLabel, cancelButton, onDone }) {
	const { preview, isRecovery, isPicking, chooseFile, confirmRestore } = restore;
	const { diary, summary } = preview;
	const today = parseDay(useCurrentDay());
	const isNeeded = hasChanges(summary);
	const title = isNeeded ? 'Ready to restore' : 'Nothing to restore';
	useAnnouncement(title);

	return (
		<Page
			backLabel={backLabel}
			footer={
				<>
					<Button
						label={isNeeded ? 'Restore' : 'Done'}
						onPress={isNeeded ? confirmRestore : onDone}
					/>
					{cancelButton}
				</>
			}
		>
			<ScreenHeader title={title} />
			<FileRow
				fileName={diary.fileName}
				description={`Exported: ${formatRelativeDateTime(diary.exportedAt, today)}`}
			/>
			{isRecovery && (
				<Notice
					tone="complaint"
					title="This starts a new diary"
					message="The diary that cannot be opened is set aside on this phone. The new one holds what is in this file."
				/>
			)}
			<Section
				title={isNeeded ? 'What will change' : 'Your diary has everything in this file'}
				footnote={isNeeded ? getFootnote({ isRecovery, isLinked }) : undefined}
			>
				<RestoreSummary summary={summary} />
			</Section>
			<Button label="Choose another file" variant="ghost" isBusy={isPicking} onPress={chooseFile} />
		</Page>
	);
}
