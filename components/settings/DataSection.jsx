import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';

import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';

export function DataSection() {
	return (
		<Section title="Your data">
			<RowGroup>
				<Row icon={Phone} title="My contacts" onPress={() => router.navigate('/contacts')} />
			</RowGroup>
		</Section>
	);
}
