import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeProvider';
import { formatGrade } from '@/lib/labels';

/** "2 · Moderate" on the grade's colour. */
export function GradeBadge({ grade }) {
	const { colors } = useTheme();
	return (
		<View
			className="shrink self-start rounded-md px-2 py-0.5"
			style={{ backgroundColor: colors[`grade${grade}`] }}
		>
			<Text variant="caption" color={`grade${grade}Foreground`} className="font-semibold">
				{formatGrade(grade)}
			</Text>
		</View>
	);
}
