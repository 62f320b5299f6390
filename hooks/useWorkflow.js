import { useMutation, useQuery } from '@tanstack/react-query';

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

/** Writes through `workflow(services, variables)`. */
export function useWorkflowMutation(workflow, mutationOptions) {
	const services = useServices();
	return useMutation({
		mutationFn: (variables) => workflow(services, variables),
		...mutationOptions,
	});
}
