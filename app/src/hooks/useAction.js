import { useMutation } from '@tanstack/react-query';
import { showError, showToast } from '../stores/toast';
import { invalidate } from './useApiQuery';

/**
 * A change on the server, as a TanStack mutation. A failure shows as a toast. On success `done` shows
 * and `onSuccess` runs. Either way the paths in `refreshes` are read again.
 */
export default function useAction(
  mutationFn,
  { refreshes = [], done, onSuccess, onError = showError } = {},
) {
  return useMutation({
    mutationFn,
    onError,
    onSuccess: (data, variables) => {
      if (done) showToast(done);
      return onSuccess?.(data, variables);
    },
    onSettled: () => invalidate(...refreshes),
  });
}
