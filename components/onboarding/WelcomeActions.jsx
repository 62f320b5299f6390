import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';

export function WelcomeActions() {
	return (
		<Button
			label="Use on my own"
			variant="soft"
			onPress={() => router.navigate('/reminder-setup')}
		/>
	);
}
