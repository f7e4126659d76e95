import { useState } from 'react';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Price from '../../components/Price';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import useApiQuery from '../../hooks/useApiQuery';
import useIsDesktop from '../../hooks/useIsDesktop';
import { knownProduct, productPath } from '../../hooks/useProductLink';
import Breadcrumbs from './categories/Breadcrumbs';
import AddToCartControls from './product/AddToCartControls';
import Availability from './product/Availability';
import CompatibleModels from './product/CompatibleModels';
import DiscontinuedNotice from './product/DiscontinuedNotice';
import OtherSizes from './product/OtherSizes';
import Overview from './product/Overview';
import SecondaryActions from './product/SecondaryActions';
import Specifications from './product/Specifications';

// The product link has just prefetched this response, so mounting does not request it again.
const STALE_TIME_MS = 2000;

/** `product` is the full product, or only the tapped row's fields until `query` has data. */
function ProductPage({ product, query }) {
  const isDesktop = useIsDesktop();
  const [chosenQty, setChosenQty] = useState(null);
  const qty = chosenQty ?? product.packQty;
  const hasAside = !product.discontinued && isDesktop;
  const hasFooter = !product.discontinued && !isDesktop;

  const cartControls = <AddToCartControls product={product} qty={qty} onQtyChange={setChosenQty} />;
  const offer = (
    <>
      <Price product={product} variant="display" />
      <Availability product={product} qty={qty} />
      {isDesktop && <Divider />}
      {isDesktop && cartControls}
      <SecondaryActions product={product} qty={qty} />
    </>
  );

  return (
    <Screen
      title={product.name}
      header={<Breadcrumbs categories={product.breadcrumbs} />}
      aside={hasAside && <Card>{offer}</Card>}
      footer={hasFooter && cartControls}
      onRefresh={query.refetch}
    >
      <Overview product={product}>{hasFooter && offer}</Overview>
      {product.discontinued && <DiscontinuedNotice product={product} />}
      <QueryState query={query}>
        {() => (
          <>
            <CompatibleModels product={product} />
            <Specifications product={product} />
            <OtherSizes sku={product.sku} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export default function ProductScreen({ route }) {
  const { sku } = route.params;
  const query = useApiQuery(productPath(sku), undefined, { staleTime: STALE_TIME_MS });
  const product = query.data ?? knownProduct(sku);

  if (product) return <ProductPage key={sku} product={product} query={query} />;
  return (
    <Screen title="Product">
      <QueryState query={query} />
    </Screen>
  );
}
