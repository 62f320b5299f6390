import { WelcomeActions } from '@/components/onboarding/WelcomeActions';
import { WelcomeIntroduction } from '@/components/onboarding/WelcomeIntroduction';
import { Page } from '@/components/ui/Screen';

export default function WelcomeScreen() {
	return (
		<Page footer={<WelcomeActions />}>
			<WelcomeIntroduction />
		</Page>
	);
}
