// The server's lists as last received, kept on the device for an offline start. Items and products
// are stored as arrays and each product once, because Android cannot read a value over 2 MB.
import { decodeProduct, encodeProduct } from '@keyway/rules/compact-product';
import { createUserStore } from './userStore';

const MAX_LISTS_CHARS = 400_000;
const MAX_PRODUCTS_CHARS = 600_000;

const encodeList = (list) => ({ ...list, items: list.items.map(({ sku, qty }) => [sku, qty]) });

const decodeList = (list) => ({ ...list, items: list.items.map(([sku, qty]) => ({ sku, qty })) });

/** The longest prefix of `rows` whose JSON fits in `maxChars`. */
function truncateToSize(rows, maxChars) {
  let charCount = 0;
  for (const [index, row] of rows.entries()) {
    charCount += JSON.stringify(row).length + 1;
    if (charCount > maxChars) return rows.slice(0, index);
  }
  return rows;
}

/**
 * `lists` are sorted by most recent update, so the size limit drops the oldest. `includedChangeIds`
 * are queued changes that `lists` already reflect, in case the app stopped before dequeuing them.
 */
export const useListCache = createUserStore(
  'lists',
  { isLoaded: false, lists: [], includedChangeIds: [] },
  {
    partialize: (state) => ({
      ...state,
      lists: truncateToSize(state.lists.map(encodeList), MAX_LISTS_CHARS),
    }),
    merge: (stored) => ({
      isLoaded: stored?.isLoaded ?? false,
      lists: stored?.lists.map(decodeList) ?? [],
      includedChangeIds: stored?.includedChangeIds ?? [],
    }),
  },
);

export const useProductCache = createUserStore(
  'list-products',
  { productsBySku: new Map() },
  {
    partialize: ({ productsBySku }) => ({
      products: truncateToSize([...productsBySku.values()].map(encodeProduct), MAX_PRODUCTS_CHARS),
    }),
    merge: (stored) => {
      const products = stored?.products.map(decodeProduct) ?? [];
      return { productsBySku: new Map(products.map((product) => [product.sku, product])) };
    },
  },
);

/** Caches the products of `receivedLists`, and evicts those that `lists` do not contain. */
async function cacheProducts(lists, receivedLists) {
  if (receivedLists.length === 0) return;
  const knownProducts = new Map(useProductCache.getState().productsBySku);
  for (const { sku, product } of receivedLists.flatMap(({ items }) => items)) {
    knownProducts.set(sku, product);
  }
  const productsBySku = new Map();
  for (const { sku } of lists.flatMap(({ items }) => items)) {
    if (knownProducts.has(sku)) productsBySku.set(sku, knownProducts.get(sku));
  }
  await useProductCache.setState({ productsBySku });
}

/**
 * Replaces the cached `lists`. `receivedLists` are those whose items carry a fresh `product`.
 * Never rejects: a full device must not stop the queue from draining.
 */
export async function saveListCache({ lists, receivedLists = [], ...otherState }) {
  const sortedLists = [...lists].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  await Promise.allSettled([
    cacheProducts(sortedLists, receivedLists),
    useListCache.setState({ ...otherState, lists: sortedLists }),
  ]);
}
