import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/hooks/useGoBack';

import { Button } from './Button';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

/** The height that a list leaves free at its end for the floating Add button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export function ScreenHeader({ title, overline, action }) {
	return (
		<View className="min-h-12 flex-row flex-wrap items-center justify-between gap-2">
			<View className="max-w-full">
				{overline && <Text variant="secondary">{overline}</Text>}
				<Text variant="title">{title}</Text>
			</View>
			{action}
		</View>
	);
}

/** The background of a full screen, below the status bar. */
export function ScreenFrame({ children }) {
	const insets = useSafeAreaInsets();
	return (
		<View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
			{children}
		</View>
	);
}

export function ScreenScrollView({ bottomPadding = 24, children, ...props }) {
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			tabIndex={0}
			contentContainerStyle={{ flexGrow: 1, padding: 16, paddingBottom: bottomPadding, gap: 12 }}
			{...props}
		>
			{children}
		</ScrollView>
	);
}

/** The main actions of a screen or sheet, above the home indicator. */
export function Footer({ className, ...props }) {
	const insets = useSafeAreaInsets();
	return (
		<View
			className={mergeClasses('gap-2.5 bg-background px-4 pt-2.5', className)}
			style={{ paddingBottom: Math.max(insets.bottom, 16) }}
			{...props}
		/>
	);
}

/** The scrolling content of a tab. */
export function TabScreen({ floatingButton, children }) {
	return (
		<ScreenFrame>
			<ScreenScrollView bottomPadding={floatingButton ? FLOATING_BUTTON_CLEARANCE : undefined}>
				{children}
			</ScreenScrollView>
			{floatingButton}
		</ScreenFrame>
	);
}

function BackButton({ label }) {
	return (
		<Button
			label={label}
			aria-label={label === 'Back' ? label : `Back to ${label}`}
			icon={ChevronLeft}
			variant="ghost"
			size="pill"
			className="mt-1 gap-1 self-start pl-3"
			onPress={useGoBack()}
		/>
	);
}

/** A full screen without the tab bar. `backLabel` is 'Back', or the one screen that leads here. */
export function Page({ backLabel, footer, children }) {
	const insets = useSafeAreaInsets();
	return (
		<ScreenFrame>
			{backLabel && <BackButton label={backLabel} />}
			<ScreenScrollView bottomPadding={footer ? 16 : insets.bottom + 24}>
				{children}
			</ScreenScrollView>
			{footer && <Footer>{footer}</Footer>}
		</ScreenFrame>
	);
}
