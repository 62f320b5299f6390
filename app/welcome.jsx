import { router } from 'expo-router';

import { WelcomeActions } from '@/components/onboarding/WelcomeActions';
import { WelcomeIntroduction } from '@/components/onboarding/WelcomeIntroduction';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Screen';

export default function WelcomeScreen() {
	return (
		<Page
			footer={
				<>
					<WelcomeActions />
					<Button
						label="Restore from an export"
						variant="ghost"
						size="pill"
						className="-my-1.5"
						onPress={() => router.navigate('/restore')}
					/>
				</>
			}
		>
			<WelcomeIntroduction />
		</Page>
	);
}
