import { useState } from 'react';
import FilterField from '../../components/FilterField';
import useGo from '../../hooks/useGo';

/** The one search box: in the desktop's top bar, and atop Home and Search on a phone. */
export default function SearchBox({ query = '' }) {
  const go = useGo();
  const [text, setText] = useState(query);
  return (
    <FilterField
      label="Search products"
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => go('Search', { q: text })}
    />
  );
}
