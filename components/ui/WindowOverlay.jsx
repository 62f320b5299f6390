import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** iOS presents sheets above the root view, so overlays need the window itself to cover them. */
export function WindowOverlay({ isModal, children }) {
	return Platform.OS === 'ios' ? (
		<FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
			{children}
		</FullWindowOverlay>
	) : (
		children
	);
}
