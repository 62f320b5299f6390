import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import { useTheme } from '@/context/ThemeProvider';

const INPUTS_BY_MODE = {
	time: { type: 'time', pattern: 'HH:mm' },
	datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** The browser's own input in place of the native picker. It enforces no bounds; the form does. */
export function DateTimeInput({ label, mode, value, onChange }) {
	const { colors } = useTheme();
	const { type, pattern } = INPUTS_BY_MODE[mode];
	return (
		<input
			aria-label={label}
			type={type}
			defaultValue={format(value, pattern)}
			onChange={({ target }) => target.value && onChange(parse(target.value, pattern, value))}
			style={{
				margin: '0 14px 14px',
				minHeight: 52,
				padding: '0 12px',
				border: `1px solid ${colors.input}`,
				borderRadius: 14,
				background: colors.card,
				color: colors.foreground,
				font: '17px Figtree_400Regular',
			}}
		/>
	);
}
