const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { test } = require('node:test');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();
const quantities = (cart) => cart.lines.map(({ qty }) => qty);
const buyerAnd = async (product) => [
  await keyway.addUser(),
  (await keyway.addProduct(product)).sku,
];

test('rounds the unit price first, then multiplies, and ignores a price that the client sends', async () => {
  const [buyer, sku] = await buyerAnd({ listPrice: 4308, featuredDiscountPct: 20 });
  const cart = await buyer.changeCart({ op: 'add', sku, qty: 36, unitPriceCents: 1 });
  assert.equal(cart.lines[0].unitPriceCents, 3446);
  assert.equal(cart.totalCents, 124056);
  assert.equal(cart.savingsCents, 36 * 862);
});

test('rounds up to whole packs with a notice, and stops under 9,999', async () => {
  const [buyer, sku] = await buyerAnd({ listPrice: 153, packQty: 12 });
  const rounded = await buyer.addToCart(sku, 40);
  assert.equal(rounded.subtotalCents, 7344);
  assert.match(rounded.outcomes[0].notice, /Rounded up to 48/);

  await buyer.changeCart({ op: 'set', sku, qty: 9996 });
  const full = await buyer.addToCart(sku, 12);
  assert.deepEqual(quantities(full), [9996]);
  assert.match(full.outcomes[0].notice, /9,996/);
});

test('20 adds at the same moment make one line of 20', async () => {
  const [buyer, sku] = await buyerAnd();
  await Promise.all(Array.from({ length: 20 }, () => buyer.addToCart(sku)));
  assert.deepEqual(quantities(await buyer.getCart()), [20]);
});

test('a replay that starts twice doubles nothing and keeps the order of lines', async () => {
  const buyer = await keyway.addUser();
  const products = await Promise.all(Array.from({ length: 68 }, () => keyway.addProduct()));
  const adds = products.map(({ sku }) => ({
    id: randomUUID().toUpperCase(),
    op: 'add',
    sku,
    qty: 2,
  }));
  await buyer.changeCart(...adds.slice(0, 65));
  const replies = await Promise.all([1, 2].map(() => buyer.changeCart(...adds.slice(65))));

  assert.deepEqual(replies[0].outcomes, replies[1].outcomes);
  const { lines } = await buyer.getCart();
  assert.deepEqual(
    lines.map(({ sku, qty }) => [sku, qty]),
    products.map(({ sku }) => [sku, 2]),
  );
});

test('an undo takes off only what its add added, and only once', async () => {
  const [buyer, sku] = await buyerAnd({ packQty: 5 });
  const id = randomUUID();
  await buyer.changeCart(
    { op: 'add', sku, qty: 10 },
    { id, op: 'add', sku, qty: 1 },
    { op: 'add', sku, qty: 20 },
  );
  assert.deepEqual(quantities(await buyer.changeCart({ op: 'undo', undoes: id })), [30]);
  assert.deepEqual(quantities(await buyer.changeCart({ op: 'undo', undoes: id })), [30]);
});

test('an undo leaves a line that was removed and begun again', async () => {
  const [buyer, sku] = await buyerAnd();
  const id = randomUUID();
  await buyer.changeCart({ id, op: 'add', sku, qty: 3 });
  await buyer.changeCart({ op: 'remove', sku }, { op: 'add', sku, qty: 3 });
  assert.deepEqual(quantities(await buyer.changeCart({ op: 'undo', undoes: id })), [3]);
});

test('a refused change says why, and the rest go through', async () => {
  const [buyer, sku] = await buyerAnd();
  const gone = await keyway.addProduct({ discontinued: true });
  const cart = await buyer.changeCart(
    ...[0, 1.5, 10_000, '2'].map((qty) => ({ op: 'add', sku, qty })),
    { op: 'add', sku: 'NO-SUCH', qty: 1 },
    { op: 'add', sku: gone.sku, qty: 1 },
    { op: 'add', sku, qty: 1, quoteId: randomUUID() },
    { op: 'add', sku, qty: 4 },
  );
  assert.deepEqual(
    cart.outcomes.map(({ code, status }) => code ?? status),
    [...Array(4).fill('invalid_quantity'), 'not_found', 'discontinued', 'quote_locked', 'applied'],
  );
  assert.deepEqual(quantities(cart), [4]);
});

test('a poll is a 304 until the lines, the form, an address or the catalog change', async () => {
  const [buyer, sku] = await buyerAnd();
  for (const change of [
    () => buyer.addToCart(sku),
    () => buyer.patch('/cart/checkout', { poNumber: 'PO-1' }),
    () =>
      keyway.db.run("UPDATE addresses SET postal_code = '99501' WHERE account_id = $1", [
        buyer.accountId,
      ]),
    () => keyway.db.run('UPDATE catalog_state SET version = version + 1'),
  ]) {
    const { etag } = (await buyer.get('/cart')).headers;
    const poll = async () => (await buyer.get('/cart').set('If-None-Match', etag)).status;
    assert.equal(await poll(), 304);
    await change();
    assert.equal(await poll(), 200);
  }
});

test('the checkout form keeps fields sent apart, sets the fee and leaves the version', async () => {
  const [buyer, sku] = await buyerAnd();
  const stranger = await keyway.addAccount();
  const before = await buyer.addToCart(sku);
  assert.equal(before.deliveryFeeCents, 0);

  await buyer
    .patch('/cart/checkout', { poNumber: ' PO-7 ', addressId: stranger.addressId })
    .expect(200);
  await buyer.patch('/cart/checkout', { deliveryOption: 'standard' }).expect(200);
  const cart = await buyer.getCart();
  assert.deepEqual(cart.checkout, {
    poNumber: 'PO-7',
    deliveryOption: 'standard',
    addressId: buyer.account.addressId,
  });
  assert.equal(cart.deliveryFeeCents, 1295);
  assert.equal(cart.version, before.version);
});
