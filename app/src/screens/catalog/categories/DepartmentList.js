import EmptyState from '../../../components/EmptyState';
import QueryState from '../../../components/QueryState';
import useApiQuery from '../../../hooks/useApiQuery';
import CategoryLinks from './CategoryLinks';

/** The top-level categories. */
export default function DepartmentList() {
  const query = useApiQuery('/categories', { maxLevel: 1 });
  return (
    <QueryState query={query}>
      {({ items }) =>
        items.length > 0 ? (
          <CategoryLinks categories={items} />
        ) : (
          <EmptyState
            icon="grid-outline"
            title="The catalog is empty"
            message="Products will show here once they are loaded. Contact support if you need a part now."
          />
        )
      }
    </QueryState>
  );
}
