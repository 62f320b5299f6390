import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Button } from '@/components/ui/Button';
import { useCachedSettings } from '@/hooks/useStoredSettings';

import { AppFrame } from './AppFrame';
import { FailurePage } from './FailurePage';

/** The root error boundary. */
export function CrashScreen({ retry }) {
	return (
		<AppFrame appearance={useCachedSettings()?.profile.appearance}>
			<FailurePage
				icon={CircleAlert}
				title="Something went wrong"
				message="Linden could not show this screen. Your saved entries have not been lost."
			>
				<Button label="Retry" onPress={retry} />
			</FailurePage>
		</AppFrame>
	);
}
