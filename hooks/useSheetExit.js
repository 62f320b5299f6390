import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { useOverlayActions } from '@/context/OverlayProvider';

import { useGoBack } from './useGoBack';

/**
 * Intercepts the close button and Android back: calls `onBack` if given, or else asks before
 * discarding if `isDirty`. Returns `closeSheet()`, which bypasses both.
 */
export function useSheetExit({ isDirty, onBack }) {
	const navigation = useNavigation();
	const goBack = useGoBack();
	const { askConfirmation } = useOverlayActions();
	const isClosing = useRef(false);

	function askToDiscard() {
		Keyboard.dismiss();
		return askConfirmation({
			title: 'Discard your changes?',
			message: 'What you entered here has not been saved.',
			confirmLabel: 'Discard',
			cancelLabel: 'Keep editing',
			isDestructive: true,
		});
	}

	usePreventRemove(isDirty || Boolean(onBack), async ({ data: { action } }) => {
		if (isClosing.current) {
			navigation.dispatch(action);
		} else if (onBack) {
			onBack();
		} else if (await askToDiscard()) {
			navigation.dispatch(action);
		}
	});

	return function closeSheet() {
		isClosing.current = true;
		goBack();
	};
}
