import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';

import { ExportIntroduction } from '@/components/ownData/ExportIntroduction';
import { ExportResult } from '@/components/ownData/ExportResult';
import { OutcomePage } from '@/components/ownData/OutcomePage';
import { ProgressPage } from '@/components/ownData/ProgressPage';
import { Button } from '@/components/ui/Button';
import { useExport } from '@/hooks/useExport';
import { useNavigationLock } from '@/hooks/useNavigationLock';

export default function ExportScreen() {
	const { progress, exportedFile, isExporting, hasFailed, isSharing, startExport, shareFile } =
		useExport();
	useNavigationLock(isExporting);

	if (isExporting) {
		return <ProgressPage icon={Share} title="Preparing your export" progress={progress} />;
	}
	if (hasFailed) {
		return (
			<OutcomePage
				icon={FileX}
				tone="complaint"
				title="The export did not finish"
				message="Your diary has not changed. Check that your phone has free space, then try again."
				backLabel="Back"
				footer={<Button label="Retry" onPress={startExport} />}
			/>
		);
	}
	if (exportedFile) {
		return <ExportResult exportedFile={exportedFile} isSharing={isSharing} onShare={shareFile} />;
	}
	return <ExportIntroduction onExport={startExport} />;
}
