import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/hooks/useGoBack';

import { IconButton } from './Button';
import { Footer } from './Screen';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

const ENTERING = SlideInDown.duration(250);

/** The share of the window that `notes` may take before they scroll. */
const MAX_NOTES_HEIGHT_RATIO = 0.3;

/** Leaves room below the cursor for the message under a field. */
const CURSOR_CLEARANCE = 88;

function SheetHeader({ title, action, onBack, onClose }) {
	return (
		<View className="flex-row items-center gap-2 px-4 pb-2 pt-3">
			{onBack ? (
				<IconButton label="Back" icon={ChevronLeft} onPress={onBack} />
			) : (
				<IconButton label="Close" icon={X} onPress={onClose} />
			)}
			<Text variant="strong" role="heading" className="flex-1 text-center">
				{title}
			</Text>
			<View className="w-12">{action}</View>
		</View>
	);
}

/**
 * The frame of every route in app/(sheets). `footer` stays above the keyboard, and `notes` are pinned
 * above the footer while the keyboard is closed. `onBack` turns the close button into a back button. `isCompact` fits the
 * height to the content. A new `title` is a new step, which starts scrolled to the top.
 */
export function Sheet({ title, action, onBack, notes, footer, isCompact = false, children }) {
	const insets = useSafeAreaInsets();
	const { height: windowHeight } = useWindowDimensions();
	const goBack = useGoBack();
	const [footerHeight, setFooterHeight] = useState(0);

	return (
		<View
			role="dialog"
			aria-modal
			aria-label={title}
			onAccessibilityEscape={goBack}
			className="flex-1 justify-end bg-scrim"
			style={{ paddingTop: insets.top + 12 }}
		>
			{isCompact && (
				<Pressable accessible={false} tabIndex={-1} className="flex-1" onPress={goBack} />
			)}
			<Animated.View entering={ENTERING} style={isCompact ? { flexShrink: 1 } : { flex: 1 }}>
				<View className="shrink grow overflow-hidden rounded-t-3xl bg-background">
					<SheetHeader title={title} action={action} onBack={onBack} onClose={goBack} />
					<SheetScrollView
						key={title}
						keyboardOffset={(footer ? footerHeight : 0) + CURSOR_CLEARANCE}
						bottomPadding={footer ? 16 : insets.bottom + 16}
					>
						{children}
					</SheetScrollView>
					{notes && (
						<View style={{ maxHeight: windowHeight * MAX_NOTES_HEIGHT_RATIO }}>
							<ScrollView contentContainerClassName="gap-2 px-4 pt-2.5" tabIndex={0}>
								{notes}
							</ScrollView>
						</View>
					)}
					{footer && (
						<KeyboardStickyView offset={{ opened: Math.max(0, insets.bottom - 12) }}>
							<Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
								{footer}
							</Footer>
						</KeyboardStickyView>
					)}
				</View>
			</Animated.View>
		</View>
	);
}
