import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { toSingleMatch } from '@keyway/rules/part-number';
import { listLookupNumbers, resolveRow, sumMatchedRows } from '@keyway/rules/quick-order/resolve';
import useDebounced from '../../hooks/useDebounced';
import useOnline from '../../hooks/useOnline';
import { api } from '../../services/api';
import { useCart } from '../../stores/cart';
import { loadLabelCache, useLabelCache } from '../../stores/labelCache';
import { isBlankRow } from '../../stores/quickOrder';

/** Returns a lookup for each of `numbers` that is the SKU or own number of one of `products`. */
function lookUpLocally(numbers, products) {
  const productsByNumber = new Map([
    ...products.map((product) => [product.ownPartNo, product]),
    ...products.map((product) => [product.sku, product]),
  ]);
  return numbers.flatMap((number) => {
    const product = productsByNumber.get(number) ?? productsByNumber.get(number.toUpperCase());
    return product ? { number, ...toSingleMatch(product) } : [];
  });
}

/** Looks `numbers` up among the products of cached bin labels and of the cart, if `isEnabled`. */
function useLocalLookups(numbers, isEnabled) {
  const labelProducts = useLabelCache((cache) => cache.productsBySku);
  const cartLines = useCart((cart) => cart.lines);
  useEffect(() => {
    loadLabelCache();
  }, []);
  return useMemo(() => {
    if (!isEnabled) return [];
    return lookUpLocally(numbers, [
      ...labelProducts.values(),
      ...cartLines.map(({ product }) => product),
    ]);
  }, [isEnabled, numbers, labelProducts, cartLines]);
}

/**
 * Validates `rows` as they change. `resultsByRowId` has no entry for a row that is blank or not yet
 * looked up. `isUnreachable` means that the server cannot be asked now.
 */
export default function useRowResults(rows) {
  const isOnline = useOnline();
  const numbers = useMemo(() => listLookupNumbers(rows), [rows]);
  const requestedNumbers = useDebounced(numbers, 150);
  const query = useQuery({
    queryKey: ['quick-order', requestedNumbers],
    queryFn: ({ signal }) =>
      api.post('/quick-order/lookup', { numbers: requestedNumbers }, { signal }),
    enabled: requestedNumbers.length > 0,
    placeholderData: keepPreviousData,
  });
  const isUnreachable = !isOnline || query.failureCount > 0;
  const localLookups = useLocalLookups(numbers, isUnreachable);

  const lookups = [...localLookups, ...(query.data?.items ?? [])];
  const lookupsByNumber = new Map(lookups.map((lookup) => [lookup.number, lookup]));
  const resultsByRowId = new Map();
  for (const row of rows) {
    const result = isBlankRow(row) ? null : resolveRow(row, lookupsByNumber);
    if (result) resultsByRowId.set(row.id, result);
  }
  return {
    resultsByRowId,
    totalsBySku: sumMatchedRows(resultsByRowId.values()),
    isUnreachable,
    query,
  };
}
