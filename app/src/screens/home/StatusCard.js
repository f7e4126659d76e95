import { StyleSheet } from 'react-native';
import { formatCount, formatDate, formatDay, formatMoney, plural } from '@keyway/rules/format';
import Card from '../../components/Card';
import MenuRow from '../../components/MenuRow';
import useGo from '../../hooks/useGo';

function QuotesRow({ counts: { priced, submitted, draft } }) {
  const go = useGo();
  const openCounts = [];
  if (submitted > 0) openCounts.push(`${formatCount(submitted)} with the sales desk`);
  if (draft > 0) openCounts.push(plural(draft, 'draft'));
  const openSummary = openCounts.join(' · ');

  if (priced > 0) {
    return (
      <MenuRow
        icon="pricetag-outline"
        tone="success"
        title={`${plural(priced, 'quote')} ready to order`}
        detail={openSummary || 'Order before the prices expire'}
        onPress={() => go('Quotes', { status: 'priced' })}
      />
    );
  }
  return (
    <MenuRow
      icon="document-text-outline"
      title={openSummary ? 'Your quotes' : 'Buying in volume?'}
      detail={openSummary || 'Ask our sales desk for a quote'}
      onPress={() => go('Quotes')}
    />
  );
}

function describeOrder({ status, estDelivery, placedAt }) {
  if (status === 'delivered') return `Ordered ${formatDate(placedAt)}`;
  return estDelivery ? `Due ${formatDay(estDelivery)}` : 'On backorder';
}

function LatestOrderRow({ order }) {
  const go = useGo();
  if (!order) {
    return (
      <MenuRow
        icon="barcode-outline"
        title="Restock by scanning"
        detail="Scan a bin label or a catalog number"
        onPress={() => go('Scan')}
      />
    );
  }
  return (
    <MenuRow
      icon="cube-outline"
      title={`Order ${order.number} ${order.status}`}
      detail={`${describeOrder(order)} · ${formatMoney(order.totalCents)}`}
      onPress={() => go('Order', { id: order.id })}
    />
  );
}

export default function StatusCard({ quoteCounts, latestOrder }) {
  return (
    <Card rows style={styles.card}>
      <QuotesRow counts={quoteCounts} />
      <LatestOrderRow order={latestOrder} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-evenly' } });
