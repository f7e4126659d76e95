import { useState } from 'react';
import useDebounced from './useDebounced';
import usePagedQuery from './usePagedQuery';
import usePlaceholderData from './usePlaceholderData';

/** A paged query of `path`, filtered by the debounced text `q` of the field given `fieldProps`. */
export default function useFilteredList(path, initialText = '') {
  const [text, setText] = useState(initialText);
  const q = useDebounced(text.trim());
  const query = usePagedQuery(path, { q }, { placeholderData: usePlaceholderData() });
  return { query, q, fieldProps: { value: text, onChangeText: setText } };
}
