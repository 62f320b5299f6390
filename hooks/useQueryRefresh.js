import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useCurrentDay } from './useClock';
import { useResumeCount } from './useResumeCount';

/** Refetches all mounted queries on resume and at midnight, since their results depend on the time. */
export function useQueryRefresh() {
	const queryClient = useQueryClient();
	const refreshKey = `${useCurrentDay()}:${useResumeCount()}`;
	const previousRefreshKey = useRef(refreshKey);

	useEffect(() => {
		if (previousRefreshKey.current !== refreshKey) {
			previousRefreshKey.current = refreshKey;
			queryClient.invalidateQueries();
		}
	}, [queryClient, refreshKey]);
}
