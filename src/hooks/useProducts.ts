import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { Product } from '@/services/billing';

import { useIsOffline } from './useIsOffline';

interface ProductsResult {
  /** Empty while loading, offline and after a failure. */
  products: readonly Product[];
  isLoading: boolean;
  reloadProducts: () => void;
}

/** Loads the store's prices on mount, and again when the connection returns. */
export function useProducts(): ProductsResult {
  const { billing } = useServices();
  const isOffline = useIsOffline();
  const { data, isFetching, isSuccess, refetch } = useQuery({
    queryKey: ['products'],
    queryFn: billing.getProducts,
    enabled: !isOffline,
    staleTime: 0,
  });

  return {
    products: isSuccess && !isFetching && !isOffline ? data : [],
    isLoading: isFetching,
    reloadProducts: () => void refetch(),
  };
}
