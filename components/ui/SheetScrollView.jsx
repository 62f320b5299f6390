import { createContext, useCallback, useContext, useRef } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

const REVEAL_MARGIN = 12;

const RevealContext = createContext(null);

/** Returns `revealView(view)`, which scrolls the enclosing sheet to `view`, or `null` outside one. */
export function useRevealView() {
	return useContext(RevealContext);
}

/** Keeps the focused input's cursor `keyboardOffset` points above the keyboard. */
export function SheetScrollView({ keyboardOffset, bottomPadding, children }) {
	const scrollViewRef = useRef(null);
	const contentRef = useRef(null);

	const viewportRef = useRef(null);

	// The view ends at the bottom of the viewport, so that a message has its whole field above it.
	const revealView = useCallback((view) => {
		viewportRef.current.measure((_x, _y, _width, viewportHeight) => {
			if (contentRef.current) {
				view.measureLayout(contentRef.current, (_left, top, _viewWidth, height) => {
					const bottomOffset = top + height + REVEAL_MARGIN - viewportHeight;
					scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(top, bottomOffset)) });
				});
			}
		});
	}, []);

	return (
		<View ref={viewportRef} collapsable={false} className="shrink grow">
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
		</View>
	);
}
