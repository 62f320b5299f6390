import { useWindowDimensions } from 'react-native';

/** The screen's margin and the card's padding, on both sides. */
const HORIZONTAL_INSET = 2 * (16 + 16);

/** Returns the width inside a full-width Card. Unlike `onLayout`, it needs no second render. */
export function useCardContentWidth() {
	return useWindowDimensions().width - HORIZONTAL_INSET;
}
