import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/ui/Button';

/** The floating button that opens the Add sheet, for `day` ('yyyy-MM-dd') or else for now. */
export function AddButton({ day }) {
	return (
		<Button
			label="Add"
			icon={Plus}
			className="absolute bottom-4 right-4 min-h-14 rounded-full pl-5 pr-6"
			style={{ boxShadow: '0 4px 14px rgba(0, 0, 0, 0.22)' }}
			onPress={() => router.navigate({ pathname: '/add', params: day ? { day } : {} })}
		/>
	);
}
