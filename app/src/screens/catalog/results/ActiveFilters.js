import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Row from '../../../components/Row';
import useApiQuery from '../../../hooks/useApiQuery';
import useFilters from './useFilters';

function RemovableChip({ title, onRemove }) {
  return (
    <Chip
      title={title}
      label={`Remove filter ${title}`}
      trailingIcon="close"
      selected
      onPress={onRemove}
    />
  );
}

function CategoryChip({ categoryId, onRemove }) {
  const category = useApiQuery(`/categories/${encodeURIComponent(categoryId)}`).data;
  return <RemovableChip title={category?.name ?? 'Category'} onRemove={onRemove} />;
}

/** A removable chip for each applied filter. "In stock" has none: its toggle is always visible. */
export default function ActiveFilters() {
  const { filters, setFilters, toggleFlag, toggleValue, clearFilters } = useFilters();
  const { category, brand, spec, featured } = filters;
  if (!category && !featured && brand.length === 0 && spec.length === 0) return null;

  return (
    <Row wrap style={styles.chips}>
      {Boolean(category) && (
        <CategoryChip
          categoryId={category}
          onRemove={() => setFilters({ category: undefined, spec: [] })}
        />
      )}
      {Boolean(featured) && <RemovableChip title="Deals" onRemove={() => toggleFlag('featured')} />}
      {spec.map((value) => (
        <RemovableChip
          key={value}
          title={value.replace(':', ': ')}
          onRemove={() => toggleValue('spec', value)}
        />
      ))}
      {brand.map((value) => (
        <RemovableChip key={value} title={value} onRemove={() => toggleValue('brand', value)} />
      ))}
      <Button
        title="Clear"
        label="Clear all filters"
        variant="plain"
        size="sm"
        onPress={clearFilters}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
