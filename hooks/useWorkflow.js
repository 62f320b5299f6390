import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/context/ServicesProvider';

/**
 * Reads through `workflow(services, parameters)`. The query refetches after every mutation, on
 * resume and at midnight.
 */
export function useWorkflowQuery(name, workflow, { parameters, ...queryOptions } = {}) {
	const services = useServices();
	return useQuery({
		queryKey: [name, parameters],
		queryFn: () => workflow(services, parameters),
		...queryOptions,
	});
}

/**
 * For tabs, which stay mounted: it reads only while the calling screen is focused. A mutation
 * merely marks the query of a hidden screen as stale, and it refetches on focus. Unlike
 * `subscribed`, `enabled` keeps the result of an unchanged diary under `gcTime: 0`.
 */
export function useFocusedQuery(name, workflow, options) {
	return useWorkflowQuery(name, workflow, { ...options, enabled: useIsFocused() });
}

/** Writes through `workflow(services, variables)`. */
export function useWorkflowMutation(workflow, mutationOptions) {
	const services = useServices();
	return useMutation({
		mutationFn: (variables) => workflow(services, variables),
		...mutationOptions,
	});
}
