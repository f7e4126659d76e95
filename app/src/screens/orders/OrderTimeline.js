import { StyleSheet, View } from 'react-native';
import { formatDate, formatMoney } from '@keyway/rules/format';
import { formatCard, formatOrderDelivery, formatTracking } from '@keyway/rules/order-format';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { Colors, Space } from '../../constants/theme';
import useIsDesktop from '../../hooks/useIsDesktop';

const MARKERS = {
  done: { name: 'checkmark-circle', color: 'success' },
  waiting: { name: 'time', color: 'warning' },
  upcoming: { name: 'ellipse-outline', color: 'quiet' },
  cancelled: { name: 'close-circle', color: 'error' },
};

const createStep = (state, title, ...details) => ({
  state,
  title,
  detail: details.filter(Boolean).join('\n'),
});

function buildCancellationSteps(order) {
  const steps = [
    createStep('cancelled', 'Canceled', formatDate(order.cancelledAt), order.cancelReason),
  ];
  if (!order.paymentRef || !order.payment) return steps;
  const refund = `${formatMoney(order.totalCents)} to ${formatCard(order.card)}`;
  if (order.payment.status === 'refunded')
    return [...steps, createStep('done', 'Refunded', refund)];
  return [...steps, createStep('waiting', 'Refund on its way', refund)];
}

function buildShippingStep(order) {
  if (!order.shippedAt) return createStep('upcoming', 'Not shipped yet');
  const tracking = order.trackingNumber && `Tracking: ${formatTracking(order)}`;
  return createStep('done', 'Shipped', formatDate(order.shippedAt), tracking);
}

function buildDeliveryStep(order) {
  if (order.deliveredAt) return createStep('done', 'Delivered', formatDate(order.deliveredAt));
  return createStep('upcoming', 'Estimated delivery', formatOrderDelivery(order));
}

function buildSteps(order) {
  if (!order.placedAt) return buildCancellationSteps(order);
  const approver = order.approval && `Approved by ${order.approval.approverName}`;
  const placedStep = createStep('done', 'Placed', formatDate(order.placedAt), approver);
  if (order.status === 'cancelled') return [placedStep, ...buildCancellationSteps(order)];
  return [placedStep, buildShippingStep(order), buildDeliveryStep(order)];
}

/** The progress of an order in any status but pending_payment. Horizontal on the desktop. */
export default function OrderTimeline({ order }) {
  const layout = useIsDesktop() ? horizontalStyles : verticalStyles;
  const steps = buildSteps(order);

  function renderStep({ state, title, detail }, index) {
    const nextStep = steps[index + 1];
    const connectorColor = nextStep?.state === 'done' ? Colors.success : Colors.border;
    return (
      <View key={title} role="listitem" style={layout.step}>
        <View style={layout.track}>
          <Icon size={24} {...MARKERS[state]} />
          {nextStep && <View style={[layout.connector, { backgroundColor: connectorColor }]} />}
        </View>
        <Column gap="none" style={[layout.text, nextStep && layout.spacing]}>
          <Text strong color={state === 'upcoming' ? 'quiet' : 'text'}>
            {title}
          </Text>
          {detail !== '' && (
            <Text variant="small" color="quiet" selectable>
              {detail}
            </Text>
          )}
        </Column>
      </View>
    );
  }

  return (
    <Card title="Status">
      <View role="list" style={layout.list}>
        {steps.map(renderStep)}
      </View>
    </Card>
  );
}

const verticalStyles = StyleSheet.create({
  list: { flexDirection: 'column' },
  step: { flexDirection: 'row', gap: 12 },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2 },
  text: { flex: 1, paddingTop: 2 },
  spacing: { paddingBottom: Space.md },
});

const horizontalStyles = StyleSheet.create({
  list: { flexDirection: 'row' },
  step: { flex: 1, gap: Space.xs },
  track: { flexDirection: 'row', alignItems: 'center' },
  connector: { flex: 1, height: 2, marginHorizontal: Space.xs },
  text: { paddingLeft: 2 },
  spacing: { paddingRight: Space.md },
});
