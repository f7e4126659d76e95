const assert = require('node:assert/strict');
const { before, describe, test } = require('node:test');
const { PDFiumLibrary } = require('@hyzyla/pdfium');
const { listOrders, placeOrder } = require('./support/orders');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

const getIds = (orders) => orders.map((order) => order.id);

describe('GET /orders', () => {
  test('pages through every order, newest first', async () => {
    const buyer = await keyway.addUser();
    const product = await keyway.addProduct();
    const orders = [];
    for (let index = 0; index < 21; index += 1) orders.unshift(await placeOrder(buyer, [product]));

    const firstPage = (await buyer.get('/orders').expect(200)).body.data;
    const lastPage = (await buyer.get(`/orders?cursor=${firstPage.nextCursor}`)).body.data;
    assert.deepEqual(getIds([...firstPage.items, ...lastPage.items]), getIds(orders));
    assert.equal(lastPage.nextCursor, null);
  });

  test('returns 400 for a malformed cursor', async () => {
    const buyer = await keyway.addUser();
    await buyer.get('/orders?cursor=99999999999999999999').expect(400);
  });

  test("does not expose another account's order", async () => {
    const order = await placeOrder(await keyway.addUser(), [await keyway.addProduct()]);
    const otherAdmin = await keyway.addUser({ role: 'admin' });
    assert.deepEqual(await listOrders(otherAdmin, { q: order.number }), []);
    await otherAdmin.get(`/orders/${order.id}`).expect(404);
    await otherAdmin.get(`/orders/${order.id}/pdf`).expect(404);
  });
});

describe('GET /orders?q=', () => {
  let buyer;
  let expectedOrder;

  before(async () => {
    buyer = await keyway.addUser({ role: 'admin' });
    const product = await keyway.addProduct({
      sku: 'WA-3805',
      name: 'Wedge Anchor, Zinc',
      mfrPartNo: 'KBZ-12',
    });
    await buyer.put('/part-numbers/CRIB-9', { sku: product.sku }).expect(200);
    expectedOrder = await placeOrder(buyer, [product], { poNumber: 'PO-7731', jobName: 'Boiler' });
    await placeOrder(buyer, [await keyway.addProduct()]);
  });

  const queriesByField = {
    'PO number without its dash': 'po7731',
    'job name': 'BOILER',
    'partial SKU': 'wa-38',
    'product name in any word order': 'anchor wedge',
    'manufacturer part number': 'kbz12',
    'own part number': 'crib-9',
  };
  for (const [field, q] of Object.entries(queriesByField)) {
    test(`matches the ${field}`, async () => {
      assert.deepEqual(getIds(await listOrders(buyer, { q })), [expectedOrder.id]);
    });
  }

  test('matches the order number with a leading #', async () => {
    const orders = await listOrders(buyer, { q: `#${expectedOrder.number}` });
    assert.deepEqual(getIds(orders), [expectedOrder.id]);
  });

  test('treats LIKE metacharacters as literals', async () => {
    for (const q of ['%', '_', '\\']) assert.deepEqual(await listOrders(buyer, { q }), []);
  });
});

describe('GET /orders/:id/pdf', () => {
  async function getPageTexts(user, order) {
    const response = await user.get(`/orders/${order.id}/pdf`).expect('Content-Type', /pdf/);
    const library = await PDFiumLibrary.init();
    const document = await library.loadDocument(response.body);
    return [...document.pages()].map((page) => page.getText());
  }

  test('contains the PO number, own part number and total', async () => {
    const admin = await keyway.addUser({ role: 'admin' });
    const { sku } = await keyway.addProduct({ listPrice: 4308, featuredDiscountPct: 20 });
    await admin.put('/part-numbers/CRIB-9', { sku }).expect(200);
    const order = await placeOrder(admin, [{ sku, qty: 36 }], { poNumber: 'PO-7731' });
    const [text] = await getPageTexts(admin, order);
    assert.match(text, /PO-7731.+Your no\. CRIB-9.+Total \$1,240\.56/s);
  });

  test('lists every line of an order that spans several pages', async () => {
    const buyer = await keyway.addUser();
    const products = await Promise.all(Array.from({ length: 40 }, () => keyway.addProduct()));
    const pageTexts = await getPageTexts(buyer, await placeOrder(buyer, products));
    assert.ok(pageTexts.length > 1);
    assert.equal(pageTexts.join('').match(/SKU /g).length, 40);
  });
});
