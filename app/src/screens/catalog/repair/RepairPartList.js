import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import FilterField from '../../../components/FilterField';
import ListScreen from '../../../components/ListScreen';
import useDebounced from '../../../hooks/useDebounced';
import useGo from '../../../hooks/useGo';
import InterpretationNotice from '../results/InterpretationNotice';
import ResultCount from '../results/ResultCount';
import ResultRow from '../results/ResultRow';
import useProductPages from '../results/useProductPages';
import ModelChips from './ModelChips';

/** The repair parts of `manufacturer`, or of every manufacturer if it is undefined. */
export default function RepairPartList({ manufacturer, initialText }) {
  const go = useGo();
  const navigation = useNavigation();
  const [text, setText] = useState(initialText);
  const q = useDebounced(text.trim());
  const query = useProductPages('/repair-parts', { manufacturer, q });

  useEffect(() => {
    navigation.setParams({ q });
  }, [navigation, q]);

  function selectModel({ model }) {
    Keyboard.dismiss();
    setText(model);
  }

  return (
    <ListScreen
      title={manufacturer ?? 'Repair parts'}
      subtitle={manufacturer ? 'Repair parts' : 'All manufacturers'}
      query={query}
      keyOf={(product) => product.sku}
      renderItem={(product) => <ResultRow product={product} modelQuery={q} />}
      top={
        <>
          <FilterField label="Model or part number" value={text} onChangeText={setText} />
          <ModelChips manufacturer={manufacturer} q={q} onSelect={selectModel} />
          <InterpretationNotice results={query.data} />
          {query.data?.total > 0 && <ResultCount query={query} />}
        </>
      }
      empty={
        <EmptyState
          icon="construct-outline"
          title="No repair parts match"
          message="Check the model on the nameplate, or type only its first few characters."
        >
          <Button title="Search the whole catalog" onPress={() => go('Search', { q })} />
          <Button title="Contact support" variant="outline" onPress={() => go('Support')} />
        </EmptyState>
      }
    />
  );
}
