// HTTP adapter for the card gateway protocol. A charge is `{ id?, status, message? }`, where
// `status` is 'succeeded', 'declined', 'voided' (never processed) or 'pending'.

const CHARGE_STATUSES = ['succeeded', 'declined', 'voided', 'pending'];
const CONNECT_ERROR_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN'];

/** The error names only the operation and status, because a response body could echo card data. */
async function readJson(response, operation) {
  const body = await response.json().catch(() => null);
  if (response.ok && body) return body;
  throw new Error(`Card gateway ${operation} failed: unusable HTTP ${response.status} response`);
}

async function readCharge(response, operation) {
  const charge = await readJson(response, operation);
  if (!CHARGE_STATUSES.includes(charge.status)) {
    throw new Error(`Card gateway ${operation} returned unknown status "${charge.status}"`);
  }
  return charge;
}

/** Returns null if CARD_GATEWAY_URL is not set, in which case cards are not offered. */
module.exports = function createGateway({ settings }) {
  const { cardGatewayUrl, cardGatewayKey, cardGatewayTimeoutMs } = settings;
  if (!cardGatewayUrl) return null;

  function sendRequest(path, body, idempotencyKey) {
    const headers = { 'Content-Type': 'application/json' };
    if (cardGatewayKey) headers.Authorization = `Bearer ${cardGatewayKey}`;
    if (idempotencyKey) headers['Idempotency-Key'] = idempotencyKey;
    return fetch(cardGatewayUrl + path, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(cardGatewayTimeoutMs),
    });
  }

  /** Resolves to `{ token, brand }`, or to null if the gateway rejects `card`. */
  async function tokenizeCard(card) {
    const response = await sendRequest('/tokens', card);
    if (response.status !== 422) return readJson(response, 'tokenize');
    await response.body?.cancel();
    return null;
  }

  /** Must be called at most once per `key`. A rejection means that the outcome is unknown. */
  async function createCharge(key, { token, amountCents, reference }) {
    try {
      const body = { token, amountCents, currency: 'USD', reference };
      return await readCharge(await sendRequest('/charges', body, key), 'charge');
    } catch (error) {
      // No connection was opened, so the only request for `key` was never sent.
      if (CONNECT_ERROR_CODES.includes(error.cause?.code)) return { status: 'voided' };
      throw error;
    }
  }

  /**
   * Looks up the charge for `key`. The gateway records a key that it has not seen as 'voided' and
   * never charges it afterwards, so the result holds even if the charge request is still in flight.
   */
  async function lookUpCharge(key) {
    return readCharge(await sendRequest(`/charges/${key}/lookup`, {}), 'lookup');
  }

  /** Resolves to `{ id }`. Safe to repeat with the same `key`. */
  async function refundCharge(key, { chargeId, amountCents }) {
    return readJson(await sendRequest('/refunds', { chargeId, amountCents }, key), 'refund');
  }

  return { tokenizeCard, createCharge, lookUpCharge, refundCharge };
};
