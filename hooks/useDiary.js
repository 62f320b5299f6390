import { keepPreviousData } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { resolveSelectedDay } from '@/lib/calendar';
import { loadDiaryDay, loadMonthSummaries, searchDiary } from '@/workflows/loadDiary';

import { useWorkflowQuery } from './useWorkflow';

/**
 * Returns `[selectedDay, selectDay]`. The route parameter `day` is the only state, so a link to
 * `/diary?day=` always takes effect. Today is stored as no parameter, so it follows midnight.
 */
export function useSelectedDay(today) {
	const navigation = useNavigation();
	const { day: requestedDay } = useLocalSearchParams();
	const selectedDay = resolveSelectedDay(requestedDay, today);
	const hasRedundantParameter = requestedDay !== undefined && selectedDay === today;

	useEffect(() => {
		if (hasRedundantParameter) {
			navigation.setParams({ day: undefined });
		}
	}, [hasRedundantParameter, navigation]);

	return [selectedDay, (day) => navigation.setParams({ day })];
}

export function useMonthSummariesQuery(month) {
	return useWorkflowQuery('monthSummaries', loadMonthSummaries, { parameters: month });
}

export function useDiaryDayQuery(day) {
	return useWorkflowQuery('diaryDay', loadDiaryDay, { parameters: day });
}

/** The previous result stays until the next has loaded, so the list does not flash at each key. */
export function useDiarySearchQuery({ query, limit }) {
	return useWorkflowQuery('diarySearch', searchDiary, {
		parameters: { query, limit },
		placeholderData: keepPreviousData,
	});
}
