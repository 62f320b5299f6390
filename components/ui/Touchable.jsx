import { Pressable } from 'react-native';

import { useServices } from '@/context/ServicesProvider';

import { mergeClasses } from './mergeClasses';

/** The base of every control: it has a name for screen readers and a pressed state. */
export function Touchable({ label, role = 'button', className, ...props }) {
	if (!label) {
		throw new Error(`Touchable with role '${role}' requires a non-empty label`);
	}
	return (
		<Pressable
			role={role}
			aria-label={label}
			className={mergeClasses('active:opacity-60', className)}
			{...props}
		/>
	);
}

/** One of several mutually exclusive choices. Its parent has the role 'radiogroup'. */
export function RadioOption({ isSelected, onSelect, ...props }) {
	const { haptics } = useServices();
	function handlePress() {
		haptics.signalSelection();
		onSelect();
	}
	return <Touchable role="radio" aria-checked={isSelected} onPress={handlePress} {...props} />;
}
