const { formatCount, formatMoney, plural } = require('@keyway/rules/format');
const {
  TAX_NOTE,
  formatAddressLines,
  formatCard,
  formatDeliveryFee,
  formatOrderDelivery,
  formatPayMethod,
  formatTracking,
} = require('@keyway/rules/order-format');
const { queueMail } = require('../mail');

const MAX_LISTED_LINES = 25;

const sumLineCents = (lines) =>
  lines.reduce((sum, line) => sum + line.qty * line.unitPriceCents, 0);

function buildLineRow({ qty, backorderedQty, unitPriceCents, product }) {
  const details = [product.sku];
  if (product.ownPartNo) details.push(`your no. ${product.ownPartNo}`);
  if (backorderedQty > 0) details.push(`${formatCount(backorderedQty)} backordered`);
  const label = `${formatCount(qty)} × ${product.name} (${details.join(', ')})`;
  return [label, formatMoney(qty * unitPriceCents)];
}

/** Returns mail rows for the lines, delivery fee and total of an order or approval request. */
function buildPriceRows({ lines, deliveryFeeCents, totalCents }) {
  const rows = lines.slice(0, MAX_LISTED_LINES).map(buildLineRow);
  const unlistedLines = lines.slice(MAX_LISTED_LINES);
  if (unlistedLines.length > 0) {
    rows.push([
      plural(unlistedLines.length, 'more item'),
      formatMoney(sumLineCents(unlistedLines)),
    ]);
  }
  rows.push(['Delivery', formatDeliveryFee(deliveryFeeCents)]);
  rows.push(['Total', formatMoney(totalCents)]);
  return rows;
}

function buildReferenceRows({ poNumber, jobName }) {
  const rows = [
    ['PO number', poNumber],
    ['Job', jobName],
  ];
  return rows.filter(([, value]) => value);
}

const formatDestination = ({ address }) =>
  [address.label, ...formatAddressLines(address)].join(', ');

function describeDelivery(order) {
  if (!order.estDelivery) return 'Everything is on backorder and ships when stock arrives.';
  const estimate = `Estimated delivery: ${formatOrderDelivery(order)}.`;
  const hasBackorder = order.lines.some((line) => line.backorderedQty > 0);
  return hasBackorder ? `${estimate} Backordered items follow when stock arrives.` : estimate;
}

function describePlacedOrder(order) {
  const paragraphs = [];
  if (order.approval) paragraphs.push(`${order.approval.approverName} approved your request.`);
  if (order.approval?.note) paragraphs.push(`Note: ${order.approval.note}`);
  return [
    ...paragraphs,
    describeDelivery(order),
    `Shipping to ${formatDestination(order)}.`,
    `Payment: ${formatPayMethod(order)}. ${TAX_NOTE}`,
  ];
}

function describeShippedOrder(order) {
  const paragraphs = [`It is on its way to ${formatDestination(order)}.`];
  if (order.trackingNumber) paragraphs.push(`Tracking number: ${formatTracking(order)}`);
  return paragraphs;
}

const describeDeliveredOrder = (order) => [`It was delivered to ${formatDestination(order)}.`];

function describeCancelledOrder(order) {
  const billing =
    order.payment?.status === 'refund_due'
      ? `We are refunding ${formatMoney(order.totalCents)} to your ${formatCard(order.card)}.`
      : 'You will not be charged for it.';
  return [order.cancelReason, billing].filter(Boolean);
}

const STATUS_MAILS = {
  placed: { predicate: 'is placed', buildParagraphs: describePlacedOrder },
  shipped: { predicate: 'has shipped', buildParagraphs: describeShippedOrder },
  delivered: { predicate: 'was delivered', buildParagraphs: describeDeliveredOrder },
  cancelled: { predicate: 'was canceled', buildParagraphs: describeCancelledOrder },
};

/** Mails the buyer about the current status of `order`, if their `notifyOrders` preference is on. */
async function queueOrderStatusMail(tx, order) {
  const buyer = await tx.one(
    'SELECT email FROM users WHERE id = $1 AND notify_orders AND removed_at IS NULL',
    [order.userId],
  );
  if (!buyer) return;
  const { predicate, buildParagraphs } = STATUS_MAILS[order.status];
  await queueMail(tx, {
    to: buyer.email,
    subject: `Your Keyway order ${order.number} ${predicate}`,
    heading: `Order ${order.number} ${predicate}`,
    paragraphs: buildParagraphs(order),
    rows: [...buildReferenceRows(order), ...buildPriceRows(order)],
    action: { label: 'View order', path: `/orders/${order.id}` },
  });
}

/** Mails an active user regardless of their preferences, because `mail` needs their action. */
async function queueActionMail(tx, userId, mail) {
  const user = await tx.one('SELECT email FROM users WHERE id = $1 AND removed_at IS NULL', [
    userId,
  ]);
  if (user) await queueMail(tx, { ...mail, to: user.email });
}

/** For a payment that failed after the checkout request had already returned. */
const queuePaymentFailedMail = (tx, order) =>
  queueActionMail(tx, order.userId, {
    subject: `Payment for Keyway order ${order.number} did not go through`,
    heading: `Order ${order.number} is not placed yet`,
    paragraphs: [order.payment.failureMessage, 'Nothing is lost: your items are still saved.'],
    action: { label: 'View order', path: `/orders/${order.id}` },
  });

module.exports = {
  buildPriceRows,
  buildReferenceRows,
  queueActionMail,
  queueOrderStatusMail,
  queuePaymentFailedMail,
};
