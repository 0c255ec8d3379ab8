import {QueryClient} from '@tanstack/react-query';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The data is local: it needs no network, and changes only when we say so.
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        // A screen with nothing to show falls to its error boundary.
        throwOnError: (_, query) => query.state.data === undefined,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}
