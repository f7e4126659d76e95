// Runs the same tests against the real server and the in-memory stand-in.
const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { before, beforeEach, describe, test } = require('node:test');
const { addCard } = require('../../server/test/support/cards');
const { addQuote } = require('../../server/test/support/quotes');
const { indexProducts } = require('../../server/test/support/search');
const { useKeywayWithGateway } = require('../../server/test/support/use-card-gateway');
const { createApiStandIn } = require('../api-stand-in');
const {
  SEED_BIN_LABEL,
  SEED_PRODUCTS,
  SEED_QUOTE_LINE,
  getAccessToken,
} = require('../api-stand-in/state');
const { TEST_CARDS } = require('../card-gateway');

/** Returns `sendRequest('METHOD /path', body)`, which resolves to the response body plus `status`. */
function createClient(fetchResponse, baseUrl, token) {
  return async function sendRequest(requestLine, body) {
    const [method, path] = requestLine.split(' ');
    const response = await fetchResponse(`${baseUrl}/api${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, ...(await response.json()) };
  };
}

/** `signInBuyer()` resolves to `{ sendRequest, addDeclinedCard }` for a freshly seeded account. */
function defineContractTests(signInBuyer) {
  let sendRequest;
  let addDeclinedCard;
  beforeEach(async () => {
    ({ sendRequest, addDeclinedCard } = await signInBuyer());
  });

  function addToCart(sku, qty, id = randomUUID()) {
    return sendRequest('PUT /cart', { changes: [{ id, op: 'add', sku, qty }] });
  }

  async function orderOneLine(fields) {
    const { data: cart } = await addToCart('A100', 2);
    const cartFields = { cartVersion: cart.version, expectedTotalCents: cart.totalCents };
    return sendRequest('POST /orders', {
      ...cart.checkout,
      ...cartFields,
      payMethod: 'terms',
      ...fields,
    });
  }

  test('GET /me returns the role', async () => {
    assert.equal((await sendRequest('GET /me')).data.role, 'buyer');
  });

  test('an unknown email gets 401', async () => {
    const credentials = { email: 'unknown@example.com', password: 'not-a-password' };
    assert.equal((await sendRequest('POST /auth/login', credentials)).status, 401);
  });

  test('a buyer gets 403 from PATCH /account', async () => {
    assert.equal((await sendRequest('PATCH /account', { companyName: 'Other' })).status, 403);
  });

  test('GET /products matches by name', async () => {
    const { data } = await sendRequest('GET /products?q=wrench');
    assert.deepEqual([data.total, data.items[0].sku], [1, 'C300']);
  });

  test('GET /products/:sku returns the discounted price', async () => {
    const { data } = await sendRequest('GET /products/C300');
    assert.deepEqual([data.listPrice, data.priceCents], [4000, 3000]);
  });

  test('GET /categories returns the top level', async () => {
    const [{ name, level }] = (await sendRequest('GET /categories')).data.items;
    assert.deepEqual([name, level], ['Fasteners', 1]);
  });

  test('a known bin label returns its product and default quantity', async () => {
    const { data } = await sendRequest('GET /bin-labels/BL-1042');
    assert.deepEqual([data.product.sku, data.defaultQty], ['A100', 6]);
  });

  test('an unknown bin label gets 404', async () => {
    assert.equal((await sendRequest('GET /bin-labels/BL-0')).status, 404);
  });

  test('a repeated cart change is applied once', async () => {
    const changeId = randomUUID();
    await addToCart('B200', 40, changeId);
    const { data } = await addToCart('B200', 40, changeId);
    assert.deepEqual([data.lines[0].qty, data.totalCents], [48, 7344]);
  });

  test('a discontinued product is rejected in the change outcome', async () => {
    assert.equal((await addToCart('D400', 1)).data.outcomes[0].code, 'discontinued');
  });

  test('PATCH /lists/:id renames a list and keeps its items', async () => {
    const list = { name: 'Spares', shared: false, items: [{ sku: 'A100', qty: 3 }] };
    const { id } = (await sendRequest('POST /lists', list)).data;
    const { data } = await sendRequest(`PATCH /lists/${id}`, { name: 'Line 2' });
    assert.deepEqual([data.name, data.items[0].qty], ['Line 2', 3]);
  });

  test('a submitted quote gets 409 from PATCH', async () => {
    const { id } = (await sendRequest('POST /quotes', { lines: [{ sku: 'A100', qty: 3 }] })).data;
    await sendRequest(`POST /quotes/${id}/submit`, {});
    assert.equal((await sendRequest(`PATCH /quotes/${id}`, { note: 'Late' })).status, 409);
  });

  test('converting a quote adds its lines at the quoted price', async () => {
    const [{ id }] = (await sendRequest('GET /quotes?status=priced')).data.items;
    await sendRequest(`POST /quotes/${id}/convert`, {});
    const [{ qty, unitPriceCents }] = (await sendRequest('GET /cart')).data.lines;
    assert.deepEqual([qty, unitPriceCents], [100, 2000]);
  });

  test('an order on terms empties the cart', async () => {
    assert.equal((await orderOneLine()).data.status, 'placed');
    assert.deepEqual((await sendRequest('GET /cart')).data.lines, []);
  });

  test('an order with a stale cart version gets 409', async () => {
    assert.equal((await orderOneLine({ cartVersion: 0 })).status, 409);
  });

  test('a declined card gets 402 and leaves the order pending_payment', async () => {
    assert.equal((await orderOneLine(await addDeclinedCard())).status, 402);
    assert.equal((await sendRequest('GET /orders')).data.items[0].status, 'pending_payment');
  });

  test('GET /frequent counts orders', async () => {
    await orderOneLine();
    await orderOneLine();
    const [{ sku, count }] = (await sendRequest('GET /frequent')).data.items;
    assert.deepEqual([sku, count], ['A100', 2]);
  });
}

describe('stand-in', () => {
  defineContractTests(async () => {
    const { state, fetch } = createApiStandIn();
    return {
      sendRequest: createClient(fetch, 'http://keyway.test', getAccessToken(state, state.buyer.id)),
      addDeclinedCard: async () => ({ payMethod: 'card' }),
    };
  });
});

describe('server', () => {
  const { keyway } = useKeywayWithGateway();

  before(async () => {
    for (const product of SEED_PRODUCTS) await keyway.addProduct(product);
    await indexProducts(keyway);
  });

  defineContractTests(async () => {
    const buyer = await keyway.addUser();
    const { quotedPriceCents, ...quoteLine } = SEED_QUOTE_LINE;
    await buyer.post('/bin-labels', SEED_BIN_LABEL).expect(201);
    await addQuote(keyway, buyer, {
      status: 'priced',
      lines: [quoteLine],
      priceCents: quotedPriceCents,
    });
    return {
      sendRequest: createClient(fetch, keyway.url, buyer.token),
      addDeclinedCard: () => addCard(keyway, buyer, TEST_CARDS.decline),
    };
  });
});
