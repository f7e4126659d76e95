import { formatMoney, plural } from '@keyway/rules/format';
import { formatOrderDelivery } from '@keyway/rules/order-format';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import MenuRow from '../../components/MenuRow';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import useAnnouncement from '../../hooks/useAnnouncement';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';
import { useUser } from '../../stores/session';
import BackorderNotice from '../orders/BackorderNotice';
import OrderDetails from '../orders/OrderDetails';
import OrderFactsCard from '../orders/OrderFactsCard';
import { PAYMENT_OPEN_MESSAGE, isPaymentOpen } from '../orders/paymentState';
import useOrderQuery from '../orders/useOrderQuery';

const TITLE = 'Order confirmation';

function UnpaidOrderState({ order }) {
  const go = useGo();
  if (isPaymentOpen(order)) {
    return (
      <EmptyState
        role="status"
        icon="hourglass-outline"
        title="Confirming your payment"
        message={PAYMENT_OPEN_MESSAGE}
      />
    );
  }
  return (
    <EmptyState
      role="alert"
      icon="card-outline"
      tone="error"
      title="Payment did not go through"
      message={`${order.payment.failureMessage} Your cart is kept.`}
    >
      <Button
        title="Back to checkout"
        onPress={() => go('Checkout', undefined, { replace: true })}
      />
    </EmptyState>
  );
}

function PlacedOrder({ order }) {
  const go = useGo();
  const user = useUser();
  const isDesktop = useIsDesktop();
  const heading = `Order ${order.number} is placed`;
  const isMailed = order.userId === user.id && user.prefs.notifyOrders;
  const receipt = isMailed
    ? `A confirmation is on its way to ${user.email}.`
    : 'You can follow it in your orders.';
  useAnnouncement(heading);

  const openOrder = () => go('Order', { id: order.id }, { replace: true });
  const buttons = (
    <Row wrap>
      <Button title="View order" variant="outline" fill onPress={openOrder} />
      <Button title="Continue shopping" fill onPress={() => go('Home')} />
    </Row>
  );

  return (
    <Screen title={TITLE} narrow footer={!isDesktop && buttons}>
      <Card rows>
        <EmptyState icon="checkmark-circle" tone="success" title={heading} message={receipt} />
        <MenuRow
          icon="calendar-outline"
          title={formatOrderDelivery(order)}
          detail="Estimated delivery"
        />
        <MenuRow
          icon="receipt-outline"
          title={formatMoney(order.totalCents)}
          detail={`Total for ${plural(order.lines.length, 'item')}, before any tax`}
          onPress={openOrder}
        />
      </Card>
      <BackorderNotice order={order} />
      <OrderFactsCard order={order} />
      {isDesktop && buttons}
    </Screen>
  );
}

export default function OrderConfirmationScreen({ route }) {
  const query = useOrderQuery(route.params.id);
  const order = query.data;

  if (!order || order.status === 'pending_payment') {
    return (
      <Screen title={TITLE} narrow>
        <QueryState query={query}>{() => <UnpaidOrderState order={order} />}</QueryState>
      </Screen>
    );
  }
  if (order.status === 'placed') return <PlacedOrder order={order} />;
  return <OrderDetails order={order} onRefresh={query.refetch} />;
}
