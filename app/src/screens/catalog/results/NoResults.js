import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import useGo from '../../../hooks/useGo';
import useFilters from './useFilters';

export default function NoResults({ q }) {
  const go = useGo();
  const { activeCount, clearFilters } = useFilters();

  if (activeCount > 0) {
    return (
      <EmptyState
        icon="options-outline"
        title="Nothing matches these filters"
        message="Remove a filter to see more products."
      >
        <Button title="Clear filters" onPress={clearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={q ? `No products match “${q}”` : 'No products here'}
      message="Try another name or part number, or ask us and we will track it down."
    >
      <Button title="Browse categories" onPress={() => go('Categories')} />
      <Button title="Contact support" variant="outline" onPress={() => go('Support')} />
    </EmptyState>
  );
}
