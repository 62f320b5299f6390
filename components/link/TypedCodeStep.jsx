import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { FieldLabel } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { LINK_CODE_LENGTH, normalizeLinkCode } from '@/lib/linkCode';
import { getLinkErrorText } from '@/lib/linkText';

const FIELD_LABEL = 'Code from your centre';

export function TypeCodeButton({ flow }) {
	return (
		<Button label="Type the code" icon={KeyboardIcon} variant="soft" onPress={flow.startTyping} />
	);
}

function getErrorMessage(error) {
	const { title, detail } = getLinkErrorText(error);
	return `${title}. ${error.code === 'invalid-code' ? 'Check for a typing mistake first.' : detail}`;
}

export function TypedCode({ flow }) {
	const characterCount = normalizeLinkCode(flow.typedCode).length;
	return (
		<View className="gap-2 pt-1">
			<FieldLabel>{FIELD_LABEL}</FieldLabel>
			<Input
				label={FIELD_LABEL}
				value={flow.typedCode}
				onChangeText={flow.changeTypedCode}
				onSubmitEditing={flow.submitTypedCode}
				readOnly={flow.isPending}
				isInvalid={flow.error?.code === 'invalid-code'}
				autoFocus
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
				spellCheck={false}
				enterKeyHint="go"
				submitBehavior="blurAndSubmit"
				multiline
				className="font-semibold text-xl tracking-[1px]"
			/>
			<Text variant="label" className="px-1">
				{characterCount} of {LINK_CODE_LENGTH} letters and numbers
			</Text>
			<FieldError message={flow.error && getErrorMessage(flow.error)} />
			<Text variant="secondary" className="px-1">
				The code came with the QR picture. Capitals, spaces and hyphens do not matter.
			</Text>
		</View>
	);
}

export function TypedCodeActions({ flow }) {
	const canRetry = flow.error && flow.error.code !== 'invalid-code';
	return (
		<Button
			label={canRetry ? 'Try again' : 'Check the code'}
			isBusy={flow.isPending}
			onPress={flow.submitTypedCode}
		/>
	);
}
