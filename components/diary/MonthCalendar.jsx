import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatMonth, getMonth, listMonthDays, shiftMonth } from '@/lib/calendar';

import { CalendarDay } from './CalendarDay';

const MONDAY = 1;
const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

/** Seven touch targets of 44 points. On a narrow phone the card takes this from the margins. */
const MIN_CARD_WIDTH = 7 * 44;
const SCREEN_MARGIN = 16;

/** The library reads its theme only on mount, so the theme holds no colour of the palette. */
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

/** Screen readers skip it, because each day's label has its weekday. */
function WeekdayHeader() {
	return (
		<View aria-hidden className="flex-row pb-1.5">
			{WEEKDAY_INITIALS.map((initial, index) => (
				<Text key={index} variant="fixedCaption" className="flex-1 text-center">
					{initial}
				</Text>
			))}
		</View>
	);
}

function MonthHeader({ month, hasNextMonth, onShift }) {
	const title = formatMonth(month);
	useAnnouncement(title);
	return (
		<View className="flex-row items-center py-0.5">
			<IconButton
				label="Previous month"
				icon={ChevronLeft}
				color="primary"
				className="bg-transparent"
				onPress={() => onShift(-1)}
			/>
			<Text variant="strong" role="heading" className="flex-1 text-center">
				{title}
			</Text>
			<IconButton
				label="Next month"
				icon={ChevronRight}
				color={hasNextMonth ? 'primary' : 'border'}
				disabled={!hasNextMonth}
				className="bg-transparent"
				onPress={() => onShift(1)}
			/>
		</View>
	);
}

/**
 * The month of `selectedDay`. Turning the month moves the selection with it, so the list below
 * always belongs to a day in view. `summaries` is `undefined` until it is loaded.
 */
export const MonthCalendar = memo(function MonthCalendar({
	selectedDay,
	today,
	summaries,
	onSelect,
}) {
	const { haptics } = useServices();
	const spareWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN - MIN_CARD_WIDTH;
	const month = getMonth(selectedDay);
	const markings = listMonthDays(month).map((day) => [
		day,
		{ day, today, isSelected: day === selectedDay, summary: summaries?.[day] },
	]);

	function selectDay(day) {
		haptics.signalSelection();
		onSelect(day);
	}

	return (
		<View
			className="rounded-2xl bg-card pb-1"
			style={{
				marginHorizontal: Math.min(0, spareWidth / 2),
				paddingHorizontal: Math.max(0, Math.min(6, spareWidth / 2)),
			}}
		>
			<MonthHeader
				month={month}
				hasNextMonth={month < getMonth(today)}
				onShift={(monthCount) => selectDay(shiftMonth(selectedDay, monthCount))}
			/>
			<Calendar
				key={month}
				current={`${month}-01`}
				firstDay={MONDAY}
				hideExtraDays
				disableMonthChange
				markedDates={Object.fromEntries(markings)}
				dayComponent={CalendarDay}
				customHeader={WeekdayHeader}
				theme={CALENDAR_THEME}
				style={CALENDAR_STYLE}
				onDayPress={({ dateString }) => selectDay(dateString)}
			/>
		</View>
	);
});
