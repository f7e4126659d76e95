import { memo } from 'react';
import { plural } from '@keyway/rules/format';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';
import ApprovalsCard from '../purchasing/ApprovalsCard';
import DeliveryBanner from './DeliveryBanner';
import FrequentPreview from './FrequentPreview';
import Grid from './Grid';
import ProductStrip from './ProductStrip';
import { getReorderQty } from './reorderQty';
import StatusCard from './StatusCard';
import TopCategories from './TopCategories';

const toStripItem = (product) => ({ product });

const toReorderItem = (item) => ({
  product: item.product,
  qty: getReorderQty(item),
  reason: `Usually every ${plural(item.usualIntervalDays, 'day')}`,
});

/** Memoized, because Home renders again each time that it gains or loses focus, and for each poll. */
const ProductSections = memo(function ProductSections({ home }) {
  const go = useGo();
  const seeAllDealsAction = {
    title: 'See all',
    label: 'See all deals',
    onPress: () => go('Search', { featured: 'true' }),
  };
  return (
    <>
      <ProductStrip title="Due for reorder" items={home.dueForReorder.map(toReorderItem)} />
      <ProductStrip
        title="Featured deals"
        action={seeAllDealsAction}
        items={home.featured.map(toStripItem)}
      />
      <FrequentPreview items={home.frequent} />
      <ProductStrip title="Suggested for you" items={home.suggestions} />
      <TopCategories categories={home.categories} />
      <ProductStrip
        title={home.featured.length > 0 ? 'More from the catalog' : 'Featured products'}
        items={home.catalogSample.map(toStripItem)}
      />
    </>
  );
});

/** The content of `home`, the response of GET /home. A section with no items renders nothing. */
export default function HomeSections({ home, isStale }) {
  const isDesktop = useIsDesktop();
  return (
    <>
      <ApprovalsCard count={home.pendingApprovalCount} />
      <Grid columnCount={isDesktop ? 2 : 1} gap={isDesktop ? 'md' : 'sm'}>
        <DeliveryBanner delivery={home.delivery} isStale={isStale} />
        <StatusCard quoteCounts={home.quoteCounts} latestOrder={home.latestOrder} />
      </Grid>
      <ProductSections home={home} />
    </>
  );
}
