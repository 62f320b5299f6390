import { router } from 'expo-router';
import Leaf from 'lucide-react-native/icons/leaf';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';

export function AboutRow() {
	return (
		<RowGroup>
			<Row
				icon={Leaf}
				title="About Linden"
				subtitle="Privacy, sources and limits"
				onPress={() => router.navigate('/about')}
			/>
		</RowGroup>
	);
}
