import { QueryClient } from '@tanstack/react-query';

/** The defaults suit device storage: it works offline and changes only through mutations. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
