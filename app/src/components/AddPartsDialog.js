import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useApiQuery from '../hooks/useApiQuery';
import useDebounced from '../hooks/useDebounced';
import Button from './Button';
import Column from './Column';
import Dialog from './Dialog';
import FilterField from './FilterField';
import Notice from './Notice';
import PartNumbers from './PartNumbers';
import Picture from './Picture';
import Pill from './Pill';
import Price from './Price';
import QueryState from './QueryState';
import Row from './Row';
import Text from './Text';

const RESULT_LIMIT = 12;

function ResultAction({ product, isAdded, onAdd }) {
  if (isAdded) return <Pill title="Added" tone="success" />;
  if (product.discontinued) return <Pill title="Not available" tone="error" />;
  return (
    <Button
      title="Add"
      label={`Add ${product.name}`}
      icon="add"
      variant="tinted"
      size="sm"
      onPress={() => onAdd(product)}
    />
  );
}

function SearchResults({ searchText, lines, onAdd }) {
  const query = useApiQuery(
    '/products',
    { q: searchText, limit: RESULT_LIMIT },
    { placeholderData: keepPreviousData },
  );

  function renderResults({ items }) {
    if (items.length === 0) {
      return <Text color="quiet">No parts match. Try fewer words or the part number.</Text>;
    }
    return items.map((product) => (
      <Row key={product.sku}>
        <Picture url={product.thumbnailUrl} size={56} />
        <Column gap="none" fill>
          <Text strong numberOfLines={3}>
            {product.name}
          </Text>
          <PartNumbers product={product} />
          <Price product={product} variant="body" />
        </Column>
        <ResultAction
          product={product}
          isAdded={lines.some(({ sku }) => sku === product.sku)}
          onAdd={onAdd}
        />
      </Row>
    ));
  }

  return <QueryState query={query}>{renderResults}</QueryState>;
}

/** Searches the catalog for parts to add to `lines`. A rejection of `onAdd(product)` is shown inline. */
export default function AddPartsDialog({ lines, onAdd, onClose }) {
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const searchText = useDebounced(text.trim());

  function handleAdd(product) {
    setError(null);
    onAdd(product).catch(setError);
  }

  return (
    <Dialog
      title="Add parts"
      onClose={onClose}
      footer={<Button title="Done" fill onPress={onClose} />}
    >
      <FilterField label="Name or part number" value={text} onChangeText={setText} autoFocus />
      {error && <Notice tone="error" message={error.message} />}
      <Column style={styles.results}>
        {searchText === '' ? (
          <Text color="quiet">Find each part here, then set its quantity.</Text>
        ) : (
          <SearchResults searchText={searchText} lines={lines} onAdd={handleAdd} />
        )}
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({ results: { minHeight: 240 } });
