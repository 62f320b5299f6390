import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';

import { FieldError } from './FieldError';

export function FieldLabel({ children }) {
	return (
		<Text variant="label" className="px-1 pt-1">
			{children}
		</Text>
	);
}

/** A labelled input for the field `name` of the enclosing FormSheet. `children` go under it. */
export function TextField({ name, label, hint, children, ...inputProps }) {
	const { field, fieldState } = useController({ name });
	return (
		<View className="gap-2">
			<FieldLabel>{label}</FieldLabel>
			<Input
				label={label}
				value={field.value}
				onChangeText={field.onChange}
				isInvalid={fieldState.invalid}
				{...inputProps}
			/>
			<FieldError message={fieldState.error?.message} />
			{hint && (
				<Text variant="caption" className="px-1">
					{hint}
				</Text>
			)}
			{children}
		</View>
	);
}
