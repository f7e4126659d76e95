import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { formatMoney, formatUnit, plural } from '@keyway/rules/format';
import { apiQuery } from '../../../hooks/useApiQuery';
import useDebounced from '../../../hooks/useDebounced';
import useGo from '../../../hooks/useGo';
import { rememberProduct } from '../../../hooks/useProductLink';
import { dismissSearchInput, useSearchInput } from './searchInput';
import useSubmitSearch from './useSubmitSearch';

// Long enough to merge the keystrokes of a handheld scanner, and too short to notice.
const DEBOUNCE_MS = 30;
const NO_SUGGESTIONS = { recent: [], phrases: [], categories: [], products: [] };

/** `mfrName` comes last, because the line is truncated at its end. */
function formatProductDetail({ sku, discontinued, priceCents, uom, mfrName }) {
  const priceText = `${formatMoney(priceCents)} ${formatUnit(uom)}`;
  const labels = [`SKU ${sku}`, discontinued ? 'No longer available' : priceText, mfrName];
  return labels.filter(Boolean).join(' · ');
}

/**
 * Returns the options for the text in the search box, each `{ key, title, onSelect }` with an `icon`
 * or a `thumbnailUrl`. Responses are cached by their text, so a slow one never replaces a newer one.
 */
export default function useSuggestions() {
  const go = useGo();
  const submitSearch = useSubmitSearch();
  const { draft, isOpen } = useSearchInput();
  const q = useDebounced(draft?.trim() ?? '', DEBOUNCE_MS);
  const { data = NO_SUGGESTIONS } = useQuery({
    ...apiQuery('/suggestions', { q }),
    enabled: isOpen,
    placeholderData: keepPreviousData,
  });

  function openScreen(name, params) {
    dismissSearchInput();
    go(name, params);
  }

  const toPhraseOption = (phrase) => ({
    key: `phrase:${phrase}`,
    icon: data.recent.includes(phrase) ? 'time-outline' : 'search-outline',
    title: phrase,
    onSelect: () => submitSearch(phrase),
  });

  const toCategoryOption = ({ id, name, path, count }) => ({
    key: `category:${id}`,
    icon: 'grid-outline',
    title: name,
    detail: `${path.length > 1 ? `In ${path[0]}` : 'Category'} · ${plural(count, 'product')}`,
    onSelect: () => openScreen('Categories', { id: String(id) }),
  });

  const toProductOption = (product) => ({
    key: `product:${product.sku}`,
    thumbnailUrl: product.thumbnailUrl,
    title: product.name,
    detail: formatProductDetail(product),
    onSelect: () => {
      rememberProduct(product);
      openScreen('Product', { sku: product.sku });
    },
  });

  return [
    ...[...new Set([...data.recent, ...data.phrases])].map(toPhraseOption),
    ...data.categories.map(toCategoryOption),
    ...data.products.map(toProductOption),
  ];
}
