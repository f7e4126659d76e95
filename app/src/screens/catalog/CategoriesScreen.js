import { StyleSheet } from 'react-native';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { Space } from '../../constants/theme';
import useApiQuery from '../../hooks/useApiQuery';
import Breadcrumbs from './categories/Breadcrumbs';
import CategoryLinks from './categories/CategoryLinks';
import DepartmentList from './categories/DepartmentList';
import ProductResults from './results/ProductResults';
import useFilters from './results/useFilters';

/** One category: its subcategories, followed by every product in and below it. */
function CategoryPage({ categoryId }) {
  const query = useApiQuery(`/categories/${encodeURIComponent(categoryId)}`);
  const { filters, activeCount } = useFilters();
  if (!query.data) {
    return (
      <Screen title="Categories">
        <QueryState query={query} />
      </Screen>
    );
  }

  const { name, breadcrumbs, children } = query.data;
  // Subcategory counts ignore the filters, and the links would push the filtered list off screen.
  const showsSubcategories = children.length > 0 && activeCount === 0 && !filters.sort;
  return (
    <ProductResults
      title={name}
      categoryId={categoryId}
      top={
        <>
          <Breadcrumbs categories={breadcrumbs.slice(0, -1)} style={styles.breadcrumbs} />
          {showsSubcategories && <CategoryLinks categories={children} isBesideFilters />}
        </>
      }
    />
  );
}

export default function CategoriesScreen({ route }) {
  const categoryId = route.params?.id;
  if (categoryId) return <CategoryPage categoryId={categoryId} />;
  return (
    <Screen title="Categories">
      <DepartmentList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  breadcrumbs: { marginTop: -Space.md, marginBottom: -Space.sm },
});
