import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { MAX_FONT_SCALE } from './Text';

/** A text input. It has no `maxLength`, which would cut pasted text silently. */
export function Input({ label, icon, trailing, isInvalid, multiline, className, ...props }) {
	const { colors } = useTheme();
	const [isFocused, setIsFocused] = useState(false);
	if (!label) {
		throw new Error('Input requires a non-empty label');
	}
	return (
		<View
			className={mergeClasses(
				'flex-row items-center rounded-xl border border-input bg-card p-px',
				isFocused && 'border-2 border-primary p-0',
				isInvalid && 'border-2 border-destructive p-0',
			)}
		>
			{icon && <Icon icon={icon} size={20} className="pl-3" />}
			<TextInput
				aria-label={label}
				multiline={multiline}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				placeholderTextColor={colors.mutedForeground}
				cursorColor={colors.primary}
				textAlignVertical={multiline ? 'top' : 'center'}
				// A multiline input grows instead, so that its sheet can keep the cursor in view.
				scrollEnabled={!multiline}
				className={mergeClasses(
					'min-h-[50px] min-w-0 flex-1 px-3 py-3 font-normal text-foreground outline-none',
					// A line height misplaces the text of a single-line input on iOS.
					multiline ? 'min-h-20 text-base' : 'text-[1.0625rem]',
					className,
				)}
				{...props}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
			/>
			{trailing}
		</View>
	);
}

export function SearchInput({ value, onChangeText, ...props }) {
	const clearButton = (
		<IconButton
			label="Clear search"
			icon={X}
			color="mutedForeground"
			className="bg-transparent"
			onPress={() => onChangeText('')}
		/>
	);
	return (
		<Input
			icon={Search}
			value={value}
			onChangeText={onChangeText}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			trailing={value ? clearButton : null}
			{...props}
		/>
	);
}
