import * as Primitive from '@rn-primitives/alert-dialog';
import { StyleSheet } from 'react-native';

import { ThemeScope } from '@/context/ThemeProvider';

import { Text } from './Text';
import { WindowOverlay } from './WindowOverlay';

/**
 * Covers the whole window while mounted. Android back and the VoiceOver escape gesture call
 * `onDismiss`; without it they do nothing.
 */
export function AlertDialog({ onDismiss, children }) {
	return (
		<Primitive.Root open onOpenChange={() => onDismiss?.()}>
			<Primitive.Portal>
				<Primitive.Overlay style={StyleSheet.absoluteFill}>
					<WindowOverlay isModal>
						<ThemeScope>
							<Primitive.Content style={{ flex: 1, outlineWidth: 0 }}>{children}</Primitive.Content>
						</ThemeScope>
					</WindowOverlay>
				</Primitive.Overlay>
			</Primitive.Portal>
		</Primitive.Root>
	);
}

export function AlertDialogTitle(textProps) {
	return (
		<Primitive.Title asChild>
			<Text {...textProps} />
		</Primitive.Title>
	);
}

export function AlertDialogDescription(textProps) {
	return (
		<Primitive.Description asChild>
			<Text {...textProps} />
		</Primitive.Description>
	);
}
