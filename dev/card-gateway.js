// An in-memory server for the card gateway protocol, with test cards and fault injection.
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const { setTimeout: sleep } = require('node:timers/promises');
const express = require('express');

/** Any future expiry date and any security code work. Other card numbers are rejected. */
const TEST_CARDS = {
  success: '4242424242424242',
  otherSuccess: '5555555555554444',
  decline: '4000000000000002',
  timeoutAfterCharge: '4000000000000119',
};

/**
 * Wraps `operation(req)`, which returns `{ status?, body, fault? }`, as an Express handler that
 * applies the next fault in `faultQueue`.
 */
function createHandler(faultQueue, operation) {
  return async (req, res) => {
    const injectedFault = faultQueue.shift();
    if (injectedFault?.type === 'error') return res.status(503).json({});
    if (injectedFault?.type === 'delay') await sleep(injectedFault.delayMs);

    const { status = 200, body, fault = injectedFault } = operation(req);
    if (fault?.type === 'timeout') return undefined;
    if (fault?.type === 'disconnect') return req.socket.destroy();
    return res.status(status).json(body);
  };
}

function createLedger() {
  const chargesByKey = new Map();
  const refundsByKey = new Map();

  // A token is the name of its test card, so saved cards keep working after a restart.
  function tokenizeCard(req) {
    const { number } = req.body;
    const cardName = Object.keys(TEST_CARDS).find((name) => TEST_CARDS[name] === number);
    if (!cardName) return { status: 422, body: {} };
    const brand = number.startsWith('4') ? 'Visa' : 'Mastercard';
    return { body: { token: `token_${cardName}`, brand } };
  }

  function createCharge(req) {
    const key = req.get('Idempotency-Key');
    if (chargesByKey.has(key)) return { body: chargesByKey.get(key) };

    const { token, amountCents, reference } = req.body;
    const outcome =
      token === 'token_decline'
        ? { status: 'declined', message: 'The bank reported insufficient funds.' }
        : { status: 'succeeded' };
    const charge = { id: `charge_${randomUUID()}`, key, amountCents, reference, ...outcome };
    chargesByKey.set(key, charge);
    if (token === 'token_timeoutAfterCharge') return { body: charge, fault: { type: 'timeout' } };
    return { body: charge };
  }

  function lookUpCharge(req) {
    const { key } = req.params;
    if (!chargesByKey.has(key)) chargesByKey.set(key, { key, status: 'voided' });
    return { body: chargesByKey.get(key) };
  }

  function createRefund(req) {
    const key = req.get('Idempotency-Key');
    const { chargeId, amountCents } = req.body;
    if (!refundsByKey.has(key)) {
      refundsByKey.set(key, { id: `refund_${randomUUID()}`, chargeId, amountCents });
    }
    return { body: refundsByKey.get(key) };
  }

  return {
    tokenizeCard,
    createCharge,
    lookUpCharge,
    createRefund,
    listCharges: () => [...chargesByKey.values()],
    listRefunds: () => [...refundsByKey.values()],
  };
}

/**
 * Listens on loopback. If `apiKey` is set, requests must carry it as a bearer token.
 *
 * `injectFault(operation, fault)` affects the next request for `operation` ('tokenize', 'charge',
 * 'lookup' or 'refund'). `fault.type` is one of:
 * - 'error': responds 503 without processing the request.
 * - 'delay': waits `fault.delayMs` before processing it.
 * - 'timeout': processes it and never responds.
 * - 'disconnect': processes it and closes the connection.
 */
async function startCardGateway({ port = 0, apiKey } = {}) {
  const ledger = createLedger();
  const faultQueues = { tokenize: [], charge: [], lookup: [], refund: [] };

  const app = express();
  app.use(express.json(), (req, res, next) => {
    if (apiKey && req.get('Authorization') !== `Bearer ${apiKey}`) return res.status(401).json({});
    return next();
  });
  app.post('/tokens', createHandler(faultQueues.tokenize, ledger.tokenizeCard));
  app.post('/charges', createHandler(faultQueues.charge, ledger.createCharge));
  app.post('/charges/:key/lookup', createHandler(faultQueues.lookup, ledger.lookUpCharge));
  app.post('/refunds', createHandler(faultQueues.refund, ledger.createRefund));

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');

  async function stop() {
    const closed = once(server.close(), 'close');
    server.closeAllConnections();
    await closed;
  }

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    listCharges: ledger.listCharges,
    listRefunds: ledger.listRefunds,
    injectFault: (operation, fault) => faultQueues[operation].push(fault),
    stop,
  };
}

module.exports = { TEST_CARDS, startCardGateway };
