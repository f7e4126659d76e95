import { plural } from '@keyway/rules/format';
import { ORDER_STATUS_TITLES } from '@keyway/rules/order-format';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FilterField from '../../components/FilterField';
import ListScreen from '../../components/ListScreen';
import Picture from '../../components/Picture';
import useGo from '../../hooks/useGo';
import useRouteFilteredList from '../../hooks/useRouteFilteredList';
import SummaryRow, { SummaryHeading } from './SummaryRow';

const STATUS_PILL_PROPS = {
  pending_payment: { tone: 'warning' },
  placed: { tone: 'brand' },
  shipped: { tone: 'brand', solid: true },
  delivered: { tone: 'success' },
  cancelled: { tone: 'quiet' },
};

function OrderRow({ order }) {
  const go = useGo();
  const { id, number, status, lines } = order;
  return (
    <SummaryRow
      record={order}
      leading={<Picture url={order.thumbnailUrl} size={56} />}
      title={`Order ${number}`}
      contents={`${plural(lines.length, 'item')} · ${lines[0].name}`}
      status={{ title: ORDER_STATUS_TITLES[status], ...STATUS_PILL_PROPS[status] }}
      totalCents={order.totalCents}
      onPress={() => go('Order', { id })}
    />
  );
}

function NoOrders({ isSearch }) {
  const go = useGo();
  if (isSearch) {
    return (
      <EmptyState
        icon="search-outline"
        title="No orders match"
        message="Try an order number, a PO number, a job, a part number or a product name."
      />
    );
  }
  return (
    <EmptyState
      icon="cube-outline"
      title="No orders yet"
      message="Your company’s orders show here, ready to track and order again."
    >
      <Button title="Browse categories" onPress={() => go('Categories')} />
    </EmptyState>
  );
}

export default function OrdersScreen() {
  const { query, q, fieldProps } = useRouteFilteredList('/orders');
  return (
    <ListScreen
      title="Orders"
      query={query}
      top={<FilterField label="Search by order, PO, job or part" {...fieldProps} />}
      heading={<SummaryHeading title="Order" />}
      renderItem={(order) => <OrderRow order={order} />}
      empty={<NoOrders isSearch={q !== ''} />}
    />
  );
}
