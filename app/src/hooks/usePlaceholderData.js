import { keepPreviousData } from '@tanstack/react-query';
import useOnline from './useOnline';

/**
 * Returns the `placeholderData` option that shows the previous rows while a changed query loads.
 * Offline it shows none, because they would stay on screen as if they matched the new query.
 */
export default function usePlaceholderData() {
  return useOnline() ? keepPreviousData : undefined;
}
