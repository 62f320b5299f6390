import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { ENTRY_APPEARANCE } from '@/components/entries/entryAppearance';
import { Icon } from '@/components/ui/Icon';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeProvider';
import { describeCalendarDay } from '@/lib/calendar';
import { ENTRY_TYPES } from '@/lib/entries';

/** One dot for each entry type. A warning turns the complaint's dot into a triangle. */
function DayMarks({ summary }) {
	const { colors } = useTheme();
	if (summary === undefined) {
		return <View className="h-1.5 w-5 rounded-full bg-muted" />;
	}
	// Five full-size marks would touch those of the next day on a narrow phone.
	const dotSize = summary.entryTypes.length === ENTRY_TYPES.length ? 5 : 6;
	return summary.entryTypes.map((entryType) =>
		entryType === 'complaint' && summary.hasWarning ? (
			<Icon key="warning" icon={TriangleAlert} color="destructive" size={12} />
		) : (
			<View
				key={entryType}
				className="rounded-full"
				style={{
					width: dotSize,
					height: dotSize,
					backgroundColor: colors[ENTRY_APPEARANCE[entryType].tone],
				}}
			/>
		),
	);
}

function getDayColors({ day, today, isSelected }) {
	if (isSelected) {
		return { circleClassName: 'bg-primary', color: 'primaryForeground' };
	}
	if (day === today) {
		return { circleClassName: 'bg-primary-soft', color: 'primary' };
	}
	return { circleClassName: 'bg-card', color: day > today ? 'input' : 'foreground' };
}

/** The `dayComponent` of the calendar. `marking` is `{ day, today, isSelected, summary }`. */
export function CalendarDay({ date, marking, onPress }) {
	const { day, today, isSelected, summary } = marking;
	const isFuture = day > today;
	const { circleClassName, color } = getDayColors(marking);
	return (
		<Touchable
			label={describeCalendarDay(marking)}
			disabled={isFuture}
			className="h-[52px] w-full items-center"
			onPress={() => onPress(date)}
		>
			<View
				className={mergeClasses(
					'h-[34px] w-[34px] items-center justify-center rounded-full',
					circleClassName,
				)}
			>
				<Text
					variant="fixed"
					color={color}
					className={isSelected || day === today ? 'font-bold' : 'font-medium'}
				>
					{date.day}
				</Text>
			</View>
			<View className="h-3 flex-row items-center gap-[1.5px]">
				{!isFuture && <DayMarks summary={summary} />}
			</View>
		</Touchable>
	);
}
