import { useEffect, useState } from 'react';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Price from '../../components/Price';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import useApiQuery from '../../hooks/useApiQuery';
import useIsDesktop from '../../hooks/useIsDesktop';
import { knownProduct, productPath } from '../../hooks/useProductLink';
import { api } from '../../services/api';
import AddToListButton from '../lists/AddToListButton';
import AddToQuoteButton from '../quotes/AddToQuoteButton';
import ProductCribActions from '../scan/ProductCribActions';
import Breadcrumbs, { CategoryLink } from './categories/Breadcrumbs';
import AddToCartControls from './product/AddToCartControls';
import Availability from './product/Availability';
import CompatibleModels from './product/CompatibleModels';
import DiscontinuedNotice from './product/DiscontinuedNotice';
import OtherSizes from './product/OtherSizes';
import Overview from './product/Overview';
import Specifications from './product/Specifications';

// The product link has just prefetched this response, so mounting does not request it again.
const STALE_TIME_MS = 2000;

/** A phone's header has room only for the product's own category. */
function ProductHeader({ breadcrumbs }) {
  if (useIsDesktop()) return <Breadcrumbs categories={breadcrumbs} />;
  return breadcrumbs ? <CategoryLink {...breadcrumbs.at(-1)} variant="heading" /> : null;
}

/** `product` is the full product, or only the tapped row's fields until `query` has data. */
function ProductPage({ product, query }) {
  const isDesktop = useIsDesktop();
  const [chosenQty, setChosenQty] = useState(null);
  const qty = chosenQty ?? product.packQty;

  useEffect(() => {
    // A lost view affects only Home's suggestions, so a failure is not shown.
    api.post(`${productPath(product.sku)}/views`).catch(() => {});
  }, [product.sku]);

  const cartControls = !product.discontinued && (
    <AddToCartControls product={product} qty={qty} onQtyChange={setChosenQty} />
  );
  const offer = !product.discontinued && (
    <>
      <Price product={product} variant="display" />
      <Availability product={product} qty={qty} />
      {isDesktop && <Divider />}
      {isDesktop && cartControls}
      <Row wrap>
        <AddToListButton items={[{ product, qty }]} size="sm" fill />
        <AddToQuoteButton items={[{ product, qty }]} size="sm" fill />
      </Row>
    </>
  );

  return (
    <Screen
      title={product.name}
      header={<ProductHeader breadcrumbs={product.breadcrumbs} />}
      aside={
        <>
          {isDesktop && offer && <Card>{offer}</Card>}
          <ProductCribActions product={product} />
        </>
      }
      footer={!isDesktop && cartControls}
      onRefresh={query.refetch}
    >
      <Overview product={product}>{!isDesktop && offer}</Overview>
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
