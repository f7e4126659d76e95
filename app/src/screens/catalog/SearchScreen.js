import Screen from '../../components/Screen';
import useIsDesktop from '../../hooks/useIsDesktop';
import ProductResults from './results/ProductResults';
import useFilters from './results/useFilters';
import SearchStart from './search/SearchStart';
import SearchBox from './SearchBox';
import SearchOverlay from './SearchOverlay';

function getResultsTitle(q, filters) {
  if (q) return `Results for “${q}”`;
  return filters.featured ? 'Featured deals' : 'Products';
}

export default function SearchScreen({ route }) {
  const isDesktop = useIsDesktop();
  const { filters, activeCount } = useFilters();
  const q = String(route.params?.q ?? '').trim();
  // On the desktop the search box is in the top bar.
  const frame = isDesktop ? {} : { header: <SearchBox query={q} />, overlay: <SearchOverlay /> };

  if (q === '' && activeCount === 0) {
    return (
      <Screen title="Search" {...frame}>
        <SearchStart />
      </Screen>
    );
  }
  return <ProductResults title={getResultsTitle(q, filters)} q={q} {...frame} />;
}
