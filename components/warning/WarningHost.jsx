import { router, usePathname } from 'expo-router';
import { View } from 'react-native';

import { useWarning } from '@/hooks/useWarning';

import { WarningScreen } from './WarningScreen';

const CONTACT_PATH = '/contact';

/** Shows the Warning above `children`. It steps aside while the patient adds a number for it. */
export function WarningHost({ children }) {
	const { warning, closeWarning } = useWarning();
	const isVisible = usePathname() !== CONTACT_PATH && warning !== null;
	return (
		<>
			<View collapsable={false} aria-hidden={isVisible} className="flex-1">
				{children}
			</View>
			{isVisible && (
				<WarningScreen
					{...warning}
					onAddNumber={() => router.push(CONTACT_PATH)}
					onAcknowledge={closeWarning}
				/>
			)}
		</>
	);
}
