import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useState } from 'react';

const ServicesContext = createContext(null);

function createQueryClient() {
	const queryClient = new QueryClient({
		defaultOptions: {
			// Queries read the local database: they need no network, and a read is too quick to be
			// worth caching once no screen shows it.
			queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
			// A paused mutation would resume by itself when the network returns; sync must not.
			mutations: { networkMode: 'always', gcTime: 0 },
		},
		// Every mutation refreshes the mounted queries, so no list goes stale. It settles only after
		// that, unless it sets `meta.settlesAtOnce`.
		mutationCache: new MutationCache({
			onSettled(_data, _error, _variables, _context, mutation) {
				const refresh = queryClient.invalidateQueries();
				return mutation.meta?.settlesAtOnce ? undefined : refresh;
			},
		}),
	});
	return queryClient;
}

export function ServicesProvider({ services, children }) {
	const [queryClient] = useState(createQueryClient);
	return (
		<ServicesContext value={services}>
			<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
		</ServicesContext>
	);
}

export function useServices() {
	return useContext(ServicesContext);
}
