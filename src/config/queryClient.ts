import { QueryClient } from '@tanstack/react-query';

// Nothing reads a mutation after its component unmounts. A value of 0 would reschedule the removal
// timer continuously while such a mutation is pending.
const MUTATION_GC_TIME_MS = 1000;

/** The defaults suit device storage: it works offline and changes only through mutations. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}
