import { MAX_SEARCH_CHARS } from '@keyway/rules/limits';
import useGo from '../hooks/useGo';
import Button from './Button';

/** Opens the replacement of a discontinued `product`, or else a search for its name. */
export default function SubstituteButton({ product, ...buttonProps }) {
  const go = useGo();
  const action = product.replacementSku
    ? {
        title: 'See its replacement',
        onPress: () => go('Product', { sku: product.replacementSku }),
      }
    : {
        title: 'Search for a substitute',
        onPress: () => go('Search', { q: product.name.slice(0, MAX_SEARCH_CHARS) }),
      };
  return <Button variant="outline" size="sm" {...action} {...buttonProps} />;
}
