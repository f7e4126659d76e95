const { formatCount, formatDate, formatMoney, formatUnit } = require('@keyway/rules/format');
const {
  DELIVERY_TITLES,
  ORDER_STATUS_TITLES,
  TAX_NOTE,
  formatAddressLines,
  formatDeliveryFee,
  formatOrderDelivery,
  formatPayMethod,
  formatTracking,
} = require('@keyway/rules/order-format');
const pdf = require('../../utils/pdf');

const COLUMNS = [
  { title: 'Item' },
  { title: 'Quantity', width: 84, align: 'right' },
  { title: 'Unit price', width: 72, align: 'right' },
  { title: 'Amount', width: 88, align: 'right' },
];

function buildLineCells({ name, sku, ownPartNo, quoteId, qty, backorderedQty, ...line }) {
  const details = [`SKU ${sku}`];
  if (ownPartNo) details.push(`Your no. ${ownPartNo}`);
  if (quoteId) details.push('Quoted price');
  const backorder = backorderedQty > 0 ? `${formatCount(backorderedQty)} backordered` : null;
  return [
    { text: name, detail: details.join(' · ') },
    { text: formatCount(qty), detail: backorder },
    { text: formatMoney(line.unitPriceCents), detail: formatUnit(line.uom) },
    formatMoney(qty * line.unitPriceCents),
  ];
}

function describeDelivery(order) {
  const lines = [DELIVERY_TITLES[order.deliveryOption]];
  if (order.status === 'placed') lines.push(formatOrderDelivery(order));
  if (order.trackingNumber) lines.push(formatTracking(order));
  return lines.join('\n');
}

function renderOrderPdf(settings, order) {
  const title = `Order ${order.number}`;
  const date = formatDate(order.placedAt ?? order.createdAt, settings.warehouseTimeZone);
  return pdf.renderPdf({ title: `Keyway order ${order.number}` }, (doc) => {
    pdf.drawLetterhead(doc, { title, subtitle: `${date} · ${ORDER_STATUS_TITLES[order.status]}` });
    pdf.drawFacts(doc, [
      ['Ordered by', `${order.companyName}\n${order.buyerName}`],
      ['Ship to', [order.address.label, ...formatAddressLines(order.address)].join('\n')],
      ['Delivery', describeDelivery(order)],
    ]);
    pdf.drawFacts(doc, [
      ['PO number', order.poNumber ?? 'None'],
      ['Job', order.jobName ?? 'None'],
      ['Payment', formatPayMethod(order)],
    ]);
    pdf.drawTable(doc, COLUMNS, order.lines.map(buildLineCells));
    pdf.drawTotals(doc, [
      ['Subtotal', formatMoney(order.subtotalCents)],
      ['Delivery', formatDeliveryFee(order.deliveryFeeCents)],
      ['Total', formatMoney(order.totalCents)],
    ]);
    if (order.savingsCents > 0) {
      pdf.drawNote(doc, `You saved ${formatMoney(order.savingsCents)} off list price.`);
    }
    pdf.drawNote(doc, `This is not an invoice. ${TAX_NOTE}`);
    pdf.drawPageNumbers(doc);
  });
}

module.exports = { renderOrderPdf };
