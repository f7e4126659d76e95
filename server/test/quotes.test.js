const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { beforeEach, describe, test } = require('node:test');
const { buildOrderBody, placeOrder, postOrder } = require('./support/orders');
const { addQuote, backdateQuoteExpiry } = require('./support/quotes');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

let buyer;
beforeEach(async () => {
  buyer = await keyway.addUser();
});

const getQuote = async (quoteId) => (await buyer.get(`/quotes/${quoteId}`).expect(200)).body.data;

const getQtyAndPrice = ({ lines }) => lines.map(({ qty, unitPriceCents }) => [qty, unitPriceCents]);

const discontinueProduct = (sku) =>
  keyway.db.run('UPDATE products SET discontinued = true WHERE sku = $1', [sku]);

async function checkOutCart() {
  return (await postOrder(buyer, await buildOrderBody(buyer)).expect(201)).body.data;
}

describe('every action in every status', () => {
  const ACTIONS = {
    update: (id) => buyer.patch(`/quotes/${id}`, { note: 'Changed', status: 'priced' }),
    changeLines: (id) => buyer.put(`/quotes/${id}/lines`, { changes: [] }),
    submit: (id) => buyer.post(`/quotes/${id}/submit`),
    convert: (id) => buyer.post(`/quotes/${id}/convert`),
    copy: (id) => buyer.post(`/quotes/${id}/copy`),
  };
  /** For each status, the allowed actions and the status that each leaves the quote in. */
  const ALLOWED_ACTIONS = {
    draft: { update: 'draft', changeLines: 'draft', submit: 'submitted' },
    submitted: {},
    priced: { convert: 'converted' },
    declined: { copy: 'declined' },
    expired: { copy: 'expired' },
    converted: { convert: 'converted' },
  };

  for (const [status, allowedActions] of Object.entries(ALLOWED_ACTIONS)) {
    for (const [action, sendRequest] of Object.entries(ACTIONS)) {
      const isAllowed = action in allowedActions;
      test(`${action} of a ${status} quote ${isAllowed ? 'succeeds' : 'is a 409'}`, async () => {
        const { id } = await addQuote(keyway, buyer, { status });
        const response = await sendRequest(id);
        assert.ok(isAllowed ? response.ok : response.status === 409, `status ${response.status}`);
        assert.equal((await getQuote(id)).status, allowedActions[action] ?? status);
      });
    }
  }

  for (const [action, sendRequest] of Object.entries(ACTIONS)) {
    test(`${action} of another account's quote is a 404`, async () => {
      const { id } = await addQuote(keyway, await keyway.addUser());
      await sendRequest(id).expect(404);
    });
  }
});

describe('drafts', () => {
  test('a price that the client sends is ignored', async () => {
    const { sku } = await keyway.addProduct();
    const quote = await addQuote(keyway, buyer, { lines: [{ sku, qty: 1, quotedPriceCents: 1 }] });
    assert.equal(quote.lines[0].quotedPriceCents, null);
  });

  test('PATCH of the lines rounds to whole packs and keeps the note', async () => {
    const { sku } = await keyway.addProduct({ listPrice: 153, packQty: 12 });
    const { id } = await addQuote(keyway, buyer, { note: 'For line 3' });
    const { body } = await buyer.patch(`/quotes/${id}`, { lines: [{ sku, qty: 40 }] }).expect(200);
    assert.deepEqual(getQtyAndPrice(body.data), [[48, 153]]);
    assert.equal(body.data.note, 'For line 3');
  });

  test('PATCH with a blank note clears it', async () => {
    const { id } = await addQuote(keyway, buyer, { note: 'For line 3' });
    await buyer.patch(`/quotes/${id}`, { note: '' }).expect(200);
    assert.equal((await getQuote(id)).note, '');
  });

  test('a retried line change is applied once', async () => {
    const { id, lines } = await addQuote(keyway, buyer);
    const changes = [{ id: randomUUID(), op: 'add', sku: lines[0].sku, qty: 5 }];
    await Promise.all([1, 2].map(() => buyer.put(`/quotes/${id}/lines`, { changes }).expect(200)));
    assert.equal((await getQuote(id)).lines[0].qty, 105);
  });

  test('an empty draft cannot be submitted', async () => {
    const { id } = await addQuote(keyway, buyer, { lines: [] });
    const { body } = await buyer.post(`/quotes/${id}/submit`).expect(409);
    assert.equal(body.code, 'quote_empty');
  });

  test('a draft with a discontinued product cannot be submitted', async () => {
    const { id, lines } = await addQuote(keyway, buyer);
    await discontinueProduct(lines[0].sku);
    const { body } = await buyer.post(`/quotes/${id}/submit`).expect(409);
    assert.match(body.message, /Hex Head Cap Screw is no longer available/);
  });

  test('only a draft can be deleted', async () => {
    const draft = await addQuote(keyway, buyer);
    const submitted = await addQuote(keyway, buyer, { status: 'submitted' });
    await buyer.delete(`/quotes/${draft.id}`).expect(200);
    await buyer.get(`/quotes/${draft.id}`).expect(404);
    await buyer.delete(`/quotes/${submitted.id}`).expect(409);
  });

  test('a copy is a draft with the same lines and note and no prices', async () => {
    const { id } = await addQuote(keyway, buyer, { status: 'expired', note: 'For line 3' });
    const { status, note, lines } = (await buyer.post(`/quotes/${id}/copy`).expect(201)).body.data;
    assert.deepEqual(
      [status, note, lines[0].qty, lines[0].quotedPriceCents],
      ['draft', 'For line 3', 100, null],
    );
  });
});

describe('reading', () => {
  test('a priced quote has its total and its saving off list price', async () => {
    const quote = await addQuote(keyway, buyer, { status: 'priced', priceCents: 2500 });
    assert.deepEqual([quote.subtotalCents, quote.savingsCents], [250_000, 150_000]);
  });

  test('prices are hidden until the sales desk releases them', async () => {
    const { id } = await addQuote(keyway, buyer, { status: 'submitted' });
    await keyway.db.run('UPDATE quote_lines SET quoted_price_cents = 1 WHERE quote_id = $1', [id]);
    assert.equal((await getQuote(id)).lines[0].quotedPriceCents, null);
    assert.equal((await buyer.get('/quotes')).body.data.items[0].quotedTotalCents, null);
  });

  test('a priced quote past expiresAt reads as expired with no job', async () => {
    const { id } = await addQuote(keyway, buyer, { status: 'priced' });
    await backdateQuoteExpiry(keyway, id);
    const { items, counts } = (await buyer.get('/quotes?status=expired')).body.data;
    assert.equal((await getQuote(id)).status, 'expired');
    assert.deepEqual([items.length, counts.expired, counts.priced], [1, 1, 0]);
  });

  test('the cursor pages through every quote, newest first', async () => {
    const rows = await keyway.db.all(
      'INSERT INTO quotes (account_id, created_by) SELECT $1, $2 FROM generate_series(1, 40) RETURNING id',
      [buyer.accountId, buyer.id],
    );
    const firstPage = (await buyer.get('/quotes')).body.data;
    const lastPage = (await buyer.get(`/quotes?cursor=${firstPage.nextCursor}`)).body.data;
    const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    assert.deepEqual(ids, rows.map(({ id }) => id).reverse());
  });

  test('an invalid status or cursor is a 400', async () => {
    await buyer.get('/quotes?status=won').expect(400);
    await buyer.get(`/quotes?cursor=${'9'.repeat(30)}`).expect(400);
  });
});

describe('conversion', () => {
  test('two members converting one quote concurrently yield one set of lines', async () => {
    const members = [buyer, await keyway.addUser({ account: buyer.account })];
    const { id } = await addQuote(keyway, buyer, { status: 'priced' });
    const responses = await Promise.all(
      members.map((member) => member.post(`/quotes/${id}/convert`)),
    );
    const carts = await Promise.all(members.map((member) => member.getCart()));
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
    assert.deepEqual(carts.flatMap(getQtyAndPrice), [[100, 2000]]);
  });

  test('a repeated conversion does not double the lines', async () => {
    const { id } = await addQuote(keyway, buyer, { status: 'converted' });
    await buyer.post(`/quotes/${id}/convert`).expect(200);
    assert.deepEqual(getQtyAndPrice(await buyer.getCart()), [[100, 2000]]);
  });

  test('an extra unit is a second line at the current price', async () => {
    const [{ sku }] = (await addQuote(keyway, buyer, { status: 'converted' })).lines;
    await keyway.db.run('UPDATE products SET list_price_cents = 4500 WHERE sku = $1', [sku]);
    assert.deepEqual(getQtyAndPrice(await buyer.addToCart(sku, 1)), [
      [100, 2000],
      [1, 4500],
    ]);
  });

  test('the quoted price applies to one order only', async () => {
    const [{ sku }] = (await addQuote(keyway, buyer, { status: 'converted' })).lines;
    assert.deepEqual(getQtyAndPrice(await checkOutCart()), [[100, 2000]]);
    assert.deepEqual(getQtyAndPrice(await placeOrder(buyer, [{ sku }])), [[1, 4000]]);
  });

  test('an ordered quote cannot be converted again', async () => {
    const { id } = await addQuote(keyway, buyer, { status: 'converted' });
    await checkOutCart();
    const { body } = await buyer.post(`/quotes/${id}/convert`).expect(409);
    assert.equal(body.code, 'quote_ordered');
  });

  test('a quote removed from one cart can be put in another', async () => {
    const colleague = await keyway.addUser({ account: buyer.account });
    const { id, lines } = await addQuote(keyway, buyer, { status: 'converted' });
    await buyer.changeCart({ op: 'remove', sku: lines[0].sku, quoteId: id });
    await colleague.post(`/quotes/${id}/convert`).expect(200);
    assert.deepEqual(getQtyAndPrice(await colleague.getCart()), [[100, 2000]]);
  });

  test('a converted quote past expiresAt cannot be put back', async () => {
    const { id } = await addQuote(keyway, buyer, { status: 'converted' });
    await backdateQuoteExpiry(keyway, id);
    const { body } = await buyer.post(`/quotes/${id}/convert`).expect(409);
    assert.equal(body.code, 'quote_expired');
  });

  test('a discontinued line is skipped and reported', async () => {
    const products = [await keyway.addProduct(), await keyway.addProduct()];
    const lines = products.map(({ sku }) => ({ sku, qty: 1 }));
    const { id } = await addQuote(keyway, buyer, { status: 'priced', lines });
    await discontinueProduct(lines[0].sku);

    const { body } = await buyer.post(`/quotes/${id}/convert`).expect(200);
    assert.deepEqual(body.data.skippedSkus, [lines[0].sku]);
    assert.deepEqual(
      (await buyer.getCart()).lines.map(({ sku }) => sku),
      [lines[1].sku],
    );
  });

  test('a conversion that would exceed 500 cart lines leaves the quote priced', async () => {
    const { id } = await addQuote(keyway, buyer, { status: 'priced' });
    await keyway.db.run(
      `WITH added AS (
         INSERT INTO products (sku, sku_key, name, category_id, list_price_cents)
         SELECT 'FULL' || n, 'FULL' || n, 'Washer', 1, 10 FROM generate_series(1, 500) n RETURNING sku
       )
       INSERT INTO cart_lines (user_id, sku, qty) SELECT $1, sku, 1 FROM added`,
      [buyer.id],
    );
    const { body } = await buyer.post(`/quotes/${id}/convert`).expect(409);
    assert.equal(body.code, 'too_many_lines');
    assert.equal((await getQuote(id)).status, 'priced');
  });
});

describe('draftId', () => {
  const countDrafts = async () => (await buyer.get('/quotes').expect(200)).body.data.counts.draft;

  test('concurrent POST /quotes requests with one draftId create one draft', async () => {
    const body = {
      draftId: randomUUID(),
      lines: [{ sku: (await keyway.addProduct()).sku, qty: 2 }],
    };
    const sendRequest = () => buyer.post('/quotes', body).expect(201);
    await Promise.all([sendRequest(), sendRequest()]);
    assert.equal(await countDrafts(), 1);
  });

  test('a repeated copy with one draftId creates one draft', async () => {
    const quote = await addQuote(keyway, buyer, { status: 'declined' });
    const body = { draftId: randomUUID() };
    await buyer.post(`/quotes/${quote.id}/copy`, body).expect(201);
    await buyer.post(`/quotes/${quote.id}/copy`, body).expect(201);
    assert.equal(await countDrafts(), 1);
  });

  test("the id of another account's quote returns 404", async () => {
    const foreignQuote = await addQuote(keyway, await keyway.addUser());
    await buyer.post('/quotes', { draftId: foreignQuote.id }).expect(404);
  });
});

test('pack rounding cannot raise a short quoted line above its quoted quantity', async () => {
  const { sku } = await keyway.addProduct({ stockQty: 5 });
  const quote = await addQuote(keyway, buyer, { status: 'converted', lines: [{ sku, qty: 10 }] });
  await keyway.db.run('UPDATE products SET pack_qty = 100 WHERE sku = $1', [sku]);
  const cart = await buyer.changeCart({ op: 'set', sku, quoteId: quote.id, qty: 5 });
  assert.equal(cart.lines[0].qty, 10);
});
