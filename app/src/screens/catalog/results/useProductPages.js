import usePagedQuery from '../../../hooks/usePagedQuery';
import usePlaceholderData from '../../../hooks/usePlaceholderData';

// Returning from a product page within this time does not refetch every loaded page.
const STALE_TIME_MS = 30_000;

export default function useProductPages(path, query) {
  const placeholderData = usePlaceholderData();
  return usePagedQuery(path, query, { placeholderData, staleTime: STALE_TIME_MS });
}
