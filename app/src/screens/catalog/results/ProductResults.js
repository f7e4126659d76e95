import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Column from '../../../components/Column';
import ListScreen from '../../../components/ListScreen';
import Row from '../../../components/Row';
import { Space } from '../../../constants/theme';
import useIsDesktop from '../../../hooks/useIsDesktop';
import ActiveFilters from './ActiveFilters';
import { buildFacetGroups } from './facets';
import FilterChips from './FilterChips';
import FilterPanel from './FilterPanel';
import InterpretationNotice from './InterpretationNotice';
import NoResults from './NoResults';
import ResultCount from './ResultCount';
import ResultRow from './ResultRow';
import SortControl from './SortControl';
import useFilters from './useFilters';
import useProductPages from './useProductPages';

/**
 * A screen that lists the products matching the search text `q`, or those in `categoryId`, under
 * the filters in the route's params. `top` is rendered above them. Other props go to ListScreen.
 */
export default function ProductResults({ q, categoryId, top, ...frame }) {
  const isDesktop = useIsDesktop();
  const listRef = useRef(null);
  const filterState = useFilters();
  const { filters, activeCount } = filterState;
  const request = { ...filters, q, category: categoryId ?? filters.category };
  const query = useProductPages('/products', request);
  const results = query.data;
  const groups = buildFacetGroups(results, filterState, Boolean(categoryId));
  const canFilter = results?.total !== 0 || activeCount > 0;

  const requestKey = JSON.stringify(request);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [requestKey]);

  const toolbar = results && canFilter && (
    <Column gap="none" style={styles.toolbar}>
      {!isDesktop && <FilterChips results={results} groups={groups} />}
      <ActiveFilters />
      <Row spread wrap>
        <ResultCount query={query} />
        <SortControl />
      </Row>
    </Column>
  );

  return (
    <ListScreen
      {...frame}
      query={query}
      listRef={listRef}
      keyOf={(product) => product.sku}
      renderItem={(product) => <ResultRow product={product} />}
      sidebar={canFilter && <FilterPanel results={results} groups={groups} />}
      top={
        <>
          {top}
          {!query.isPlaceholderData && <InterpretationNotice results={results} />}
          {toolbar}
        </>
      }
      empty={query.isPlaceholderData ? null : <NoResults q={q} />}
    />
  );
}

// The chips' touch targets are taller than the chips, which already spaces the toolbar.
const styles = StyleSheet.create({ toolbar: { marginVertical: -Space.sm } });
