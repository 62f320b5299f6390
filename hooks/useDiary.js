import { keepPreviousData } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { resolveSelectedDay } from '@/lib/calendar';
import { loadDiaryDay, loadMonthSummaries, searchDiary } from '@/workflows/loadDiary';

import { useFocusedQuery, useWorkflowQuery } from './useWorkflow';

/**
 * Returns `[selectedDay, selectDay]`. The route parameter `day` is the only state, so a link to
 * `/diary?day=` always takes effect. If today is selected at midnight, the new day takes over.
 */
export function useSelectedDay(today) {
	const navigation = useNavigation();
	const { day: requestedDay } = useLocalSearchParams();
	const previousToday = useRef(today);

	useEffect(() => {
		if (today !== previousToday.current && requestedDay >= previousToday.current) {
			navigation.setParams({ day: undefined });
		}
		previousToday.current = today;
	}, [navigation, requestedDay, today]);

	const selectDay = useCallback((day) => navigation.setParams({ day }), [navigation]);
	return [resolveSelectedDay(requestedDay, today), selectDay];
}

export function useMonthSummariesQuery(month) {
	return useFocusedQuery('monthSummaries', loadMonthSummaries, { parameters: month });
}

export function useDiaryDayQuery(day) {
	return useFocusedQuery('diaryDay', loadDiaryDay, { parameters: day });
}

/** The previous result stays until the next has loaded, so the list does not flash at each key. */
export function useDiarySearchQuery({ query, limit }) {
	return useWorkflowQuery('diarySearch', searchDiary, {
		parameters: { query, limit },
		placeholderData: keepPreviousData,
	});
}
