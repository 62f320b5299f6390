import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { loadTrends } from '@/workflows/loadTrends';

import { useWorkflowQuery } from './useWorkflow';

/**
 * Reads only while the calling screen is focused. A mutation merely marks the query of a hidden
 * screen as stale, and it refetches on focus. Unlike `subscribed`, `enabled` keeps the result of
 * an unchanged diary under `gcTime: 0`.
 */
export function useTrendsQuery(dayCount) {
	return useWorkflowQuery('trends', loadTrends, {
		parameters: dayCount,
		enabled: useIsFocused(),
		placeholderData: keepPreviousData,
	});
}
