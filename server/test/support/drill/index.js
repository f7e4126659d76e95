// The fault drill: concurrent buyers order from two server processes while faults are injected.
const { setTimeout: sleep } = require('node:timers/promises');
const { createRandom } = require('../../../../dev/catalog/random');
const { cancelOrder } = require('../../../services/orders/status');
const { startCluster } = require('../cluster');
const { waitUntil } = require('../wait-until');
const { createBuyer } = require('./buyer');
const { createDrillClient } = require('./client');
const { runFaultRound } = require('./faults');
const { findViolations, listDistinctMessages } = require('./invariants');

const BUYER_COUNT = 50;
const ACCOUNT_COUNT = 10;
const PRODUCT_COUNT = 100;
const ORDERS_PER_CANCELLATION = 10;
const ORDERS_PER_FAULT_ROUND = 500;
const GATEWAY_TIMEOUT_MS = 1500;
const RECOVERY_TIMEOUT_MS = 120_000;

const createMany = (count, createItem) =>
  Promise.all(Array.from({ length: count }, (_, index) => createItem(index)));

/** Every fifth product runs out of stock early, so that buyers compete for its last units. */
const addProducts = (cluster) =>
  createMany(PRODUCT_COUNT, (index) =>
    cluster.addProduct({
      sku: `DRILL${index}`,
      listPrice: 100 + 37 * index,
      stockQty: index % 5 === 0 ? 20 : 1_000_000,
    }),
  );

async function addBuyers(cluster, { client, products, seed }) {
  const accounts = await createMany(ACCOUNT_COUNT, () => cluster.addAccount());
  return createMany(BUYER_COUNT, (index) =>
    createBuyer(cluster, {
      account: accounts[index % ACCOUNT_COUNT],
      client,
      skus: products.map((product) => product.sku),
      random: createRandom(`${seed}:buyer:${index}`),
    }),
  );
}

/** Places at least `minOrderCount` orders, cancels some, and ends with a fault round. */
async function runWorkload(cluster, { buyers, minOrderCount, seed }) {
  const orders = [];
  const roundCount = Math.ceil(minOrderCount / ORDERS_PER_FAULT_ROUND);
  let isRunning = true;

  async function runBuyer(buyer) {
    while (isRunning) {
      const order = await buyer.placeOrder();
      const isCancelled = order.number % ORDERS_PER_CANCELLATION === 0;
      if (isCancelled) await cancelOrder(cluster.db, order.number);
      orders.push({ ...order, status: isCancelled ? 'cancelled' : 'placed' });
    }
  }

  async function runFaults() {
    const random = createRandom(`${seed}:faults`);
    for (let round = 1; isRunning && round <= roundCount; round += 1) {
      const targetOrderCount = Math.min(round * ORDERS_PER_FAULT_ROUND, minOrderCount);
      while (isRunning && orders.length < targetOrderCount) await sleep(50);
      if (isRunning) await runFaultRound(cluster, random);
    }
  }

  const tasks = [runFaults(), ...buyers.map(runBuyer)];
  try {
    await Promise.race(tasks);
  } finally {
    isRunning = false;
    await Promise.allSettled(tasks);
  }
  await Promise.all(tasks);
  return { orders, roundCount };
}

/** Waits until no job is left to run and every payment is settled. */
function waitForRecovery({ db }) {
  async function isRecovered() {
    const pendingWork = await db.one(
      `SELECT FROM graphile_worker.jobs WHERE attempts < max_attempts
       UNION ALL SELECT FROM payment_attempts WHERE status IN ('open', 'refund_due') LIMIT 1`,
    );
    return pendingWork === undefined;
  }
  return waitUntil(isRecovered, 'jobs and payments to complete', RECOVERY_TIMEOUT_MS);
}

function countSideEffects({ gateway, inbox }) {
  const messageCount = listDistinctMessages(inbox).length;
  return {
    chargeCount: gateway.listCharges().filter((charge) => charge.status === 'succeeded').length,
    refundCount: gateway.listRefunds().length,
    messageCount,
    redeliveryCount: inbox.messages.length - messageCount,
  };
}

/**
 * Returns the drill's measurements and its `violations`, grouped by invariant. `seed` determines the
 * sequence of faults and the buyers' choices, but not how they interleave.
 */
async function runDrill({ minOrderCount, seed }) {
  const cluster = await startCluster({ CARD_GATEWAY_TIMEOUT_MS: String(GATEWAY_TIMEOUT_MS) });
  try {
    const client = createDrillClient(cluster);
    const products = await addProducts(cluster);
    const buyers = await addBuyers(cluster, { client, products, seed });

    const startedAt = Date.now();
    const { orders, roundCount } = await runWorkload(cluster, { buyers, minOrderCount, seed });
    const workloadEndedAt = Date.now();
    await waitForRecovery(cluster);

    const { countsByStatus } = client;
    return {
      orders,
      roundCount,
      countsByStatus,
      workloadMs: workloadEndedAt - startedAt,
      recoveryMs: Date.now() - workloadEndedAt,
      ...countSideEffects(cluster),
      violations: await findViolations(cluster, { orders, products, countsByStatus }),
    };
  } finally {
    await cluster.stop();
  }
}

module.exports = { runDrill };
