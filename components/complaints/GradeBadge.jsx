import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeProvider';
import { formatGrade } from '@/lib/labels';

/** "2 · Moderate" on the grade's colour, with a triangle if `isWarning`. Even grade 0 can warn. */
export function GradeBadge({ grade, isWarning = false }) {
	const { colors } = useTheme();
	return (
		<View className="max-w-full flex-row items-center gap-1.5">
			<View
				className="shrink rounded-md px-2 py-0.5"
				style={{ backgroundColor: colors[`grade${grade}`] }}
			>
				<Text variant="caption" color={`grade${grade}Foreground`} className="font-semibold">
					{formatGrade(grade)}
				</Text>
			</View>
			{isWarning && <Icon icon={TriangleAlert} color="destructive" size={17} />}
		</View>
	);
}
