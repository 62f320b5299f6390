import { keepPreviousData } from '@tanstack/react-query';

import { loadTrends } from '@/workflows/loadTrends';

import { useFocusedQuery } from './useWorkflow';

export function useTrendsQuery(dayCount) {
	return useFocusedQuery('trends', loadTrends, {
		parameters: dayCount,
		placeholderData: keepPreviousData,
	});
}
