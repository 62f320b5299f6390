import { View } from 'react-native';

import { DayStatus } from '@/components/diary/DayStatus';
import { DiaryHeader } from '@/components/diary/DiaryHeader';
import { EntryList } from '@/components/diary/EntryList';
import { MonthCalendar } from '@/components/diary/MonthCalendar';
import { AddButton } from '@/components/entries/AddButton';
import { SectionTitle } from '@/components/ui/Card';
import { FLOATING_BUTTON_CLEARANCE, ScreenFrame } from '@/components/ui/Screen';
import { ErrorState, QueryContent, Skeleton } from '@/components/ui/States';
import { useCurrentDay } from '@/hooks/useClock';
import { useDiaryDayQuery, useMonthSummariesQuery, useSelectedDay } from '@/hooks/useDiary';
import { canAddEntryOn, getMonth } from '@/lib/calendar';
import { parseDay } from '@/lib/days';
import { formatLongDate } from '@/lib/format';

export default function DiaryScreen() {
	const today = useCurrentDay();
	const [selectedDay, selectDay] = useSelectedDay(today);
	const monthQuery = useMonthSummariesQuery(getMonth(selectedDay));
	const dayQuery = useDiaryDayQuery(selectedDay);
	const { entries = [], cycleDay } = dayQuery.isSuccess ? dayQuery.data : {};
	const canAdd = canAddEntryOn(selectedDay, today);
	const dateText = formatLongDate(parseDay(selectedDay), parseDay(today));
	// When both reads fail, the calendar's error and its Retry stand for both.
	const showsDay = !(monthQuery.isError && dayQuery.isError);

	function refetchQueries() {
		monthQuery.refetch();
		dayQuery.refetch();
	}

	const header = (
		<View className="gap-3 pb-2 pt-4">
			<DiaryHeader isTodaySelected={selectedDay === today} onJumpToToday={() => selectDay(today)} />
			{monthQuery.isError ? (
				<ErrorState title="The calendar could not be loaded" onRetry={refetchQueries} />
			) : (
				<MonthCalendar
					selectedDay={selectedDay}
					today={today}
					summaries={monthQuery.data}
					onSelect={selectDay}
				/>
			)}
			{showsDay && (
				<SectionTitle>{cycleDay ? `${dateText} · Cycle day ${cycleDay}` : dateText}</SectionTitle>
			)}
		</View>
	);

	const footer = showsDay && (
		<QueryContent query={dayQuery} skeleton={<Skeleton rowCount={3} />}>
			{() => <DayStatus isEmpty={entries.length === 0} canAdd={canAdd} />}
		</QueryContent>
	);

	return (
		<ScreenFrame>
			<EntryList
				entries={entries}
				header={header}
				footer={footer}
				bottomPadding={FLOATING_BUTTON_CLEARANCE}
			/>
			{canAdd && <AddButton day={selectedDay} />}
		</ScreenFrame>
	);
}
