import useAction from '../../../hooks/useAction';
import useGo from '../../../hooks/useGo';
import { api } from '../../../services/api';
import { dismissSearchInput } from './searchInput';

/** Returns `submitSearch(query)`, which opens the results and records a recent search. */
export default function useSubmitSearch() {
  const go = useGo();
  const recordSearch = useAction((q) => api.post('/suggestions/recent', { q }), {
    refreshes: ['/suggestions'],
    // The results screen reports connection errors; a missing history entry needs no second message.
    onError: () => {},
  });

  return function submitSearch(query) {
    dismissSearchInput();
    go('Search', { q: query });
    recordSearch.mutate(query);
  };
}
