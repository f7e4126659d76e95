const path = require('node:path');
const { InvalidArgumentError, Option } = require('commander');
const { formatDate, formatMoney, plural } = require('@keyway/rules/format');
const { ORDER_STATUS_TITLES } = require('@keyway/rules/order-format');

function parsePositiveInteger(argument) {
  if (!/^[1-9]\d{0,14}$/.test(argument)) throw new InvalidArgumentError('Expected a whole number.');
  return Number(argument);
}

async function runListOrders({ db, settings }, { status, limit }) {
  const { listOrdersByStatus } = require('../../services/orders/fulfillment');
  const orders = await listOrdersByStatus(db, status, limit);
  if (orders.length === 0) {
    console.log(`No orders have the status ${status}.`);
    return;
  }
  const rowsByNumber = {};
  for (const order of orders) {
    rowsByNumber[order.number] = {
      Date: formatDate(order.orderedAt, settings.warehouseTimeZone),
      Company: order.companyName,
      PO: order.poNumber ?? '',
      Lines: order.lineCount,
      Total: formatMoney(order.totalCents),
      Payment: order.payMethod,
      Due: order.estDelivery ?? '',
      Exported: order.exportedAt !== null,
    };
  }
  console.table(rowsByNumber);
  if (orders.length === limit) console.log(`Showing the newest ${limit}. Use --limit for more.`);
}

async function runExportOrders(dependencies, file, options) {
  const { exportPlacedOrders } = require('../../services/orders/fulfillment');
  const filePath = path.resolve(file);
  const orderCount = await exportPlacedOrders(dependencies, filePath, {
    includeExported: options.all,
  });
  console.log(`Exported ${plural(orderCount, 'order')} to ${filePath}.`);
}

async function runShipOrder({ db }, orderNumber, { carrier, tracking }) {
  const { shipOrder } = require('../../services/orders/status');
  await shipOrder(db, orderNumber, { carrier, trackingNumber: tracking });
  console.log(`Order ${orderNumber} is shipped.`);
}

async function runDeliverOrder({ db }, orderNumber) {
  const { deliverOrder } = require('../../services/orders/status');
  await deliverOrder(db, orderNumber);
  console.log(`Order ${orderNumber} is delivered.`);
}

async function runCancelOrder({ db }, orderNumber, { reason }) {
  const { cancelOrder } = require('../../services/orders/status');
  const order = await cancelOrder(db, orderNumber, { reason });
  console.log(`Order ${orderNumber} is canceled.`);
  if (order.payment?.status === 'refund_due') {
    console.log(`A refund of ${formatMoney(order.totalCents)} is queued for the server to send.`);
  }
}

module.exports = function registerOrderCommands(program, withDependencies) {
  program.commandsGroup('Orders:');
  const addOrderCommand = (name) =>
    program.command(name).argument('<number>', 'the order number', parsePositiveInteger);

  program
    .command('list-orders')
    .description('list the orders of all accounts')
    .addOption(
      new Option('--status <status>', 'the status to list')
        .choices(Object.keys(ORDER_STATUS_TITLES))
        .default('placed'),
    )
    .option('--limit <count>', 'the maximum number of orders', parsePositiveInteger, 100)
    .action(withDependencies(runListOrders));

  program
    .command('export-orders')
    .description('write the placed orders that were not exported before to a CSV file')
    .argument('<file>', 'the output file, which must not exist')
    .option('--all', 'include placed orders that were exported before')
    .action(withDependencies(runExportOrders));

  addOrderCommand('ship-order')
    .description('mark a placed order as shipped, or correct its carrier or tracking number')
    .option('--carrier <name>', 'the carrier, such as UPS')
    .option('--tracking <number>', 'the tracking number')
    .action(withDependencies(runShipOrder));

  addOrderCommand('deliver-order')
    .description('mark a shipped order as delivered')
    .action(withDependencies(runDeliverOrder));

  addOrderCommand('cancel-order')
    .description('cancel an order that has not shipped, return its stock and refund its card')
    .option('--reason <text>', 'a sentence that the buyer will see')
    .action(withDependencies(runCancelOrder));
};
