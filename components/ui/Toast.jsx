import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayActions } from '@/context/OverlayProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Text } from './Text';
import { WindowOverlay } from './WindowOverlay';

const KINDS = {
	success: { icon: Check, durationMs: 2500 },
	error: { icon: CircleAlert, durationMs: 8000 },
};

/** Clears the Add button, and a footer of three buttons. */
const BOTTOM_OFFSET = 204;

/** Opened through `showToast` of `useOverlayActions`. It never intercepts a touch. */
export function Toast({ toast }) {
	const insets = useSafeAreaInsets();
	const { hideToast } = useOverlayActions();
	useAnnouncement(toast.message);

	useEffect(() => {
		const timeoutId = setTimeout(hideToast, KINDS[toast.kind].durationMs);
		return () => clearTimeout(timeoutId);
	}, [toast, hideToast]);

	return (
		<WindowOverlay isModal={false}>
			<View
				className="absolute inset-x-4 z-50 items-center"
				style={{ bottom: insets.bottom + BOTTOM_OFFSET, pointerEvents: 'none' }}
			>
				<FadeIn style={{ maxWidth: '100%' }}>
					<View className="flex-row items-center gap-2 rounded-2xl bg-foreground px-4 py-3">
						<Icon icon={KINDS[toast.kind].icon} color="background" size={20} />
						<Text variant="strong" color="background" className="shrink">
							{toast.message}
						</Text>
					</View>
				</FadeIn>
			</View>
		</WindowOverlay>
	);
}
