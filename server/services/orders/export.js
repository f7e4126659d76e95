const { pipeline } = require('node:stream/promises');
const { stringify } = require('csv-stringify/sync');
const { toTimestampRange } = require('../period');

const ORDERS_PER_BATCH = 100;

const HEADINGS_BY_COLUMN = {
  number: 'Order',
  placedDate: 'Date',
  status: 'Status',
  companyName: 'Company',
  buyerName: 'Buyer',
  poNumber: 'PO number',
  jobName: 'Job',
  sku: 'SKU',
  ownPartNo: 'Own part number',
  name: 'Product',
  department: 'Category',
  qty: 'Quantity',
  backorderedQty: 'Backordered',
  uom: 'Unit',
  listPrice: 'List price',
  unitPrice: 'Unit price',
  lineTotal: 'Line total',
  deliveryFee: 'Delivery fee',
  deliveryOption: 'Delivery',
  payMethod: 'Payment',
  shipTo: 'Ship to',
};

const toDollarsSql = (centsSql) => `round((${centsSql}) / 100.0, 2)::text`;

// Only an order's first line has the delivery fee, so that the column can be summed.
const ORDER_LINES_SQL = `
  SELECT o.number, (o.placed_at AT TIME ZONE $2)::date AS placed_date, o.status, a.company_name,
         u.name AS buyer_name, o.po_number, o.job_name, o.pay_method,
         replace(o.delivery_option, '_', ' ') AS delivery_option,
         concat_ws(', ', o.address ->> 'line1', o.address ->> 'line2', o.address ->> 'city',
                   o.address ->> 'region', o.address ->> 'postalCode') AS ship_to,
         l.sku, l.own_part_no, l.name, l.department, l.qty, l.backordered_qty, l.uom,
         ${toDollarsSql('l.list_price_cents')} AS list_price,
         ${toDollarsSql('l.unit_price_cents')} AS unit_price,
         ${toDollarsSql('l.qty::bigint * l.unit_price_cents')} AS line_total,
         CASE WHEN row_number() OVER (PARTITION BY o.number ORDER BY l.position) = 1
              THEN ${toDollarsSql('o.delivery_fee_cents')} END AS delivery_fee
  FROM orders o
  JOIN accounts a ON a.id = o.account_id
  JOIN users u ON u.id = o.user_id
  JOIN order_lines l ON l.order_id = o.id
  WHERE o.id = ANY($1)
  ORDER BY o.number, l.position`;

const CSV_OPTIONS = {
  columns: HEADINGS_BY_COLUMN,
  record_delimiter: 'windows',
  // Quoting keeps a cell whole in spreadsheets that split on semicolons or tabs.
  quoted_match: /[;\t\r\n]/,
  escape_formulas: true,
};

/** Yields one chunk per batch, because each write to a compressed response has a fixed cost. */
async function* generateCsvChunks({ db, settings }, orderIds) {
  yield stringify([], { ...CSV_OPTIONS, header: true, bom: true });
  for (let start = 0; start < orderIds.length; start += ORDERS_PER_BATCH) {
    const batchIds = orderIds.slice(start, start + ORDERS_PER_BATCH);
    const rows = await db.all(ORDER_LINES_SQL, [batchIds, settings.warehouseTimeZone]);
    yield stringify(rows, CSV_OPTIONS);
  }
}

/** Writes one CSV row per line of the orders in `orderIds` to the writable stream `output`. */
function writeOrderLinesCsv(dependencies, orderIds, output) {
  return pipeline(generateCsvChunks(dependencies, orderIds), output);
}

/** Returns the ids of the orders that the spend report counts for `period`, oldest first. */
async function findOrderIdsInPeriod({ db, settings }, accountId, period) {
  const orders = await db.all(
    `SELECT id FROM orders
     WHERE account_id = $1 AND placed_at >= $2 AND placed_at < $3
       AND status IN ('placed', 'shipped', 'delivered')
     ORDER BY number`,
    [accountId, ...toTimestampRange(period, settings.warehouseTimeZone)],
  );
  return orders.map(({ id }) => id);
}

module.exports = { writeOrderLinesCsv, findOrderIdsInPeriod };
