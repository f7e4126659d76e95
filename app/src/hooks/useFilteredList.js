import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import useDebounced from './useDebounced';
import useOnline from './useOnline';
import usePagedQuery from './usePagedQuery';

/** A paged query of `path`, filtered by the debounced text `q` of the field given `fieldProps`. */
export default function useFilteredList(path, initialText = '') {
  const [text, setText] = useState(initialText);
  const q = useDebounced(text.trim());
  // Offline, the previous rows would stay on screen as if they matched `q`.
  const placeholderData = useOnline() ? keepPreviousData : undefined;
  const query = usePagedQuery(path, { q }, { placeholderData });
  return { query, q, fieldProps: { value: text, onChangeText: setText } };
}
