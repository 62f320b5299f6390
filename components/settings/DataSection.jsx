import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import { useLastExportText } from '@/components/ownData/useLastExportText';
import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';

export function DataSection() {
	const lastExportText = useLastExportText();
	return (
		<Section
			title="Your data"
			footnote="Your diary is encrypted and lives only on this phone. A phone backup cannot bring it back, but an export can."
		>
			<RowGroup>
				<Row
					icon={Share}
					tone="medication"
					title="Export my data"
					subtitle={lastExportText}
					onPress={() => router.navigate('/export')}
				/>
				<Row
					icon={RotateCcw}
					tone="medication"
					title="Restore from an export"
					onPress={() => router.navigate('/restore')}
				/>
				<Row icon={Phone} title="My contacts" onPress={() => router.navigate('/contacts')} />
				<Row
					icon={Trash}
					tone="destructive"
					title="Delete all data"
					titleColor="destructive"
					trailing={null}
					onPress={() => router.navigate('/delete-all')}
				/>
			</RowGroup>
		</Section>
	);
}
