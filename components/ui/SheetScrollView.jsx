import { createContext, useCallback, useContext, useRef } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** The distance from the top of the viewport at which a revealed view comes to rest. */
const REVEAL_OFFSET = 140;

const RevealContext = createContext(null);

/** Returns `revealView(view)`, which scrolls the enclosing sheet to `view`, or `null` outside one. */
export function useRevealView() {
	return useContext(RevealContext);
}

/** Keeps the focused input's cursor `keyboardOffset` points above the keyboard. */
export function SheetScrollView({ keyboardOffset, bottomPadding, children }) {
	const scrollViewRef = useRef(null);
	const contentRef = useRef(null);

	const revealView = useCallback((view) => {
		view.measureLayout(contentRef.current, (_left, top) =>
			scrollViewRef.current?.scrollTo({ y: Math.max(0, top - REVEAL_OFFSET) }),
		);
	}, []);

	return (
		<KeyboardAwareScrollView
			ref={scrollViewRef}
			bottomOffset={keyboardOffset}
			keyboardShouldPersistTaps="handled"
		>
			<View
				ref={contentRef}
				collapsable={false}
				className="gap-3 px-4 pt-1"
				style={{ paddingBottom: bottomPadding }}
			>
				<RevealContext value={revealView}>{children}</RevealContext>
			</View>
		</KeyboardAwareScrollView>
	);
}
