import { formatDate } from '@keyway/rules/format';
import Button from '../../components/Button';
import Card from '../../components/Card';
import MenuRow from '../../components/MenuRow';
import Notice from '../../components/Notice';
import useAction from '../../hooks/useAction';
import useDownload from '../../hooks/useDownload';
import useGo from '../../hooks/useGo';
import { addToCart } from '../../stores/cartActions';
import { useUser } from '../../stores/session';
import BackorderNotice from './BackorderNotice';
import OrderFactsCard from './OrderFactsCard';
import OrderLayout from './OrderLayout';
import OrderTimeline from './OrderTimeline';
import { PAYMENT_OPEN_MESSAGE, isPaymentOpen } from './paymentState';

/** Adds `lines` at current prices. Resolves to whether any line was added. */
async function addLinesToCart(lines) {
  const outcomes = await addToCart(lines.map(({ product, qty }) => ({ product, qty })));
  return outcomes?.some(({ status }) => status === 'applied') ?? false;
}

function PaymentNotice({ order }) {
  if (isPaymentOpen(order)) {
    return <Notice title="Confirming the payment" message={PAYMENT_OPEN_MESSAGE} />;
  }
  return (
    <Notice
      tone="warning"
      title="Payment pending"
      message={`${order.payment.failureMessage} The order is canceled if it is not paid within a day.`}
    />
  );
}

export default function OrderDetails({ order, onRefresh }) {
  const go = useGo();
  const user = useUser();
  const download = useDownload();
  const reorder = useAction(addLinesToCart, {
    onSuccess: (hasAddedLines) => {
      if (hasAddedLines) go('Cart');
    },
  });
  const { id, number, lines, approval } = order;
  const isUnpaid = order.status === 'pending_payment';

  function renderMainAction() {
    if (!isUnpaid) {
      return (
        <Button
          title="Order again"
          icon="repeat"
          size="lg"
          loading={reorder.isPending}
          onPress={() => reorder.mutate(lines)}
        />
      );
    }
    const canPay = order.userId === user.id && !approval && !isPaymentOpen(order);
    return canPay && <Button title="Finish checkout" size="lg" onPress={() => go('Checkout')} />;
  }

  return (
    <OrderLayout
      title={`Order ${number}`}
      subtitle={`${formatDate(order.placedAt ?? order.createdAt)} · ${order.buyerName}`}
      actions={
        <Button
          title="PDF"
          label="Download PDF"
          icon="download-outline"
          variant="plain"
          size="sm"
          loading={download.isPending}
          onPress={() =>
            download.mutate({ path: `/orders/${id}/pdf`, name: `keyway-order-${number}.pdf` })
          }
        />
      }
      lines={lines}
      totals={order}
      onRefresh={onRefresh}
      top={
        <>
          {isUnpaid ? <PaymentNotice order={order} /> : <OrderTimeline order={order} />}
          <BackorderNotice order={order} />
          <OrderFactsCard order={order} />
        </>
      }
      mainActions={renderMainAction()}
      aside={
        <Card rows>
          {approval && (user.role === 'admin' || user.id === order.userId) && (
            <MenuRow
              icon="checkmark-done-circle-outline"
              title={`Request ${approval.number}`}
              onPress={() => go('Approval', { id: approval.id })}
            />
          )}
          <MenuRow
            icon="help-buoy-outline"
            title="Get help with this order"
            detail="Changes, cancellations and returns"
            onPress={() => go('Support', { orderNumber: String(number) })}
          />
        </Card>
      }
    />
  );
}
