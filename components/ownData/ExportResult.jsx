import FileCheck from 'lucide-react-native/icons/file-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/ui/Button';
import { useGoBack } from '@/hooks/useGoBack';
import { MAX_EXPORT_BYTE_COUNT } from '@/lib/exportFile';
import { formatEntryCount, formatFileSize } from '@/lib/format';

import { FileRow } from './FileRow';
import { OutcomePage } from './OutcomePage';

const READY_OUTCOME = {
	icon: FileCheck,
	tone: 'primary',
	title: 'Your export is ready',
	message: 'Linden cannot see whether it was saved. If you are not sure, share it again.',
};

const REFUSAL_CAUSES = {
	'too-large': `It is over the limit of ${formatFileSize(MAX_EXPORT_BYTE_COUNT)}.`,
	'invalid-value': 'One of your entries holds a value that Linden does not accept.',
};

function getRefusalOutcome(refusalCode) {
	return {
		icon: TriangleAlert,
		tone: 'complaint',
		title: 'This export cannot be restored',
		message: `${REFUSAL_CAUSES[refusalCode]} The file holds your whole diary and can be read on a computer, but do not rely on it for a new phone.`,
	};
}

export function ExportResult({ exportedFile, isSharing, onShare }) {
	const { fileName, entryCount, byteCount, refusalCode } = exportedFile;
	const goBack = useGoBack();
	return (
		<OutcomePage
			{...(refusalCode ? getRefusalOutcome(refusalCode) : READY_OUTCOME)}
			footer={
				<>
					<Button label={refusalCode ? 'Close' : 'Done'} onPress={goBack} />
					<Button
						label={refusalCode ? 'Share anyway' : 'Share again'}
						variant="soft"
						isBusy={isSharing}
						onPress={onShare}
					/>
				</>
			}
		>
			<FileRow
				fileName={fileName}
				description={`${formatEntryCount(entryCount)} · ${formatFileSize(byteCount)}`}
			/>
		</OutcomePage>
	);
}
