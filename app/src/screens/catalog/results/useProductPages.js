import { keepPreviousData } from '@tanstack/react-query';
import useOnline from '../../../hooks/useOnline';
import usePagedQuery from '../../../hooks/usePagedQuery';

// Returning from a product page within this time does not refetch every loaded page.
const STALE_TIME_MS = 30_000;

/**
 * Pages through a product list. While a changed `query` loads, the previous results stay on screen,
 * except offline, where they would never be replaced.
 */
export default function useProductPages(path, query) {
  const placeholderData = useOnline() ? keepPreviousData : undefined;
  return usePagedQuery(path, query, { placeholderData, staleTime: STALE_TIME_MS });
}
