import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { apiQuery } from './useApiQuery';

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap(({ items }) => items) });

/** Reads a list of `{ items, nextCursor }`. `data` is the first page with the items of all so far. */
export default function usePagedQuery(path, query, options) {
  return useInfiniteQuery({
    queryKey: [...apiQuery(path, query).queryKey, 'pages'],
    queryFn: ({ pageParam, signal }) => api.get(path, { ...query, cursor: pageParam }, { signal }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: joinPages,
    subscribed: useIsFocused(),
    ...options,
  });
}
