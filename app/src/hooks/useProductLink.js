import { queryClient } from '../services/queryClient';
import { apiQuery } from './useApiQuery';
import useGo from './useGo';

export const productPath = (sku) => `/products/${encodeURIComponent(sku)}`;

/** What the row that was tapped knew of a product, for its page to show at once. */
export const knownProduct = (sku) => queryClient.getQueryData(['product-row', sku]);

/** Caches the product row that `knownProduct` returns. */
export function rememberProduct(product) {
  queryClient.setQueryData(['product-row', product.sku], product);
}

/** The props of a Touchable that opens a product. Its page is fetched as the finger comes down. */
export default function useProductLink(product) {
  const go = useGo();
  return {
    role: 'link',
    href: productPath(product.sku),
    onPressIn: () =>
      queryClient.prefetchQuery({ ...apiQuery(productPath(product.sku)), staleTime: 5000 }),
    onPress: () => {
      rememberProduct(product);
      go('Product', { sku: product.sku });
    },
  };
}
