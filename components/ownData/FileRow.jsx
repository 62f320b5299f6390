import FileText from 'lucide-react-native/icons/file-text';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';

export function FileRow({ fileName, description }) {
	return (
		<RowGroup>
			<Row icon={FileText} tone="note" title={fileName} subtitle={description} />
		</RowGroup>
	);
}
