const assert = require('node:assert/strict');
const { test } = require('node:test');
const { TEST_CARDS } = require('../../dev/card-gateway');
const { addCard } = require('./support/cards');
const {
  addLimitedBuyer,
  buildOrderBody,
  placeOrder,
  postOrder,
  requestApproval,
} = require('./support/orders');
const { addQuote, backdateQuoteExpiry } = require('./support/quotes');
const { useKeywayWithGateway } = require('./support/use-card-gateway');

const { keyway } = useKeywayWithGateway();

/** Puts 100 units of a $40.00 product into the cart of `buyer` at a quoted $20.00. */
async function addQuotedLine(buyer, productFields) {
  const { sku } = await keyway.addProduct({ listPrice: 4000, ...productFields });
  const quote = await addQuote(keyway, buyer, { status: 'converted', lines: [{ sku, qty: 100 }] });
  return { sku, quoteId: quote.id };
}

test('a quoted price applies to the first order and not to a repeat order', async () => {
  const buyer = await keyway.addUser();
  await addQuotedLine(buyer);
  const quotedOrder = await placeOrder(buyer, []);
  const repeatOrder = await placeOrder(buyer, quotedOrder.lines);
  assert.equal(quotedOrder.lines[0].unitPriceCents, 2000);
  assert.equal(repeatOrder.lines[0].unitPriceCents, 4000);
});

test('checkout rejects a quote that expired after conversion', async () => {
  const buyer = await keyway.addUser();
  const { quoteId } = await addQuotedLine(buyer);
  const body = await buildOrderBody(buyer);
  await backdateQuoteExpiry(keyway, quoteId);
  assert.equal((await postOrder(buyer, body).expect(409)).body.code, 'quote_expired');
});

test('a declined card releases the quote for a retry', async () => {
  const buyer = await keyway.addUser();
  await addQuotedLine(buyer);
  const body = await buildOrderBody(buyer, await addCard(keyway, buyer, TEST_CARDS.decline));
  await postOrder(buyer, body).expect(402);
  await postOrder(buyer, { ...body, payMethod: 'terms' }).expect(201);
});

test('a quoted line and a regular line of one SKU share its stock', async () => {
  const buyer = await keyway.addUser();
  const { sku } = await addQuotedLine(buyer, { stockQty: 103 });
  const order = await placeOrder(buyer, [{ sku, qty: 5 }], { backorderSkus: [sku] });
  assert.deepEqual(
    order.lines.map((line) => line.backorderedQty),
    [0, 2],
  );
});

test('approval rejects a quote that another member ordered meanwhile', async () => {
  const { admin, buyer } = await addLimitedBuyer(keyway, { orderLimitCents: 0 });
  const { quoteId } = await addQuotedLine(buyer);
  const approval = await requestApproval(buyer, []);
  await admin.post(`/quotes/${quoteId}/convert`).expect(200);
  await placeOrder(admin, []);
  const body = { expectedTotalCents: approval.totalCents };
  const response = await admin.post(`/approvals/${approval.id}/approve`, body).expect(409);
  assert.equal(response.body.code, 'quote_ordered');
});

test('approval rejects a quote that expired after the request', async () => {
  const { admin, buyer } = await addLimitedBuyer(keyway, { orderLimitCents: 0 });
  const { quoteId } = await addQuotedLine(buyer);
  const approval = await requestApproval(buyer, []);
  await backdateQuoteExpiry(keyway, quoteId);
  const body = { expectedTotalCents: approval.totalCents };
  const response = await admin.post(`/approvals/${approval.id}/approve`, body).expect(409);
  assert.equal(response.body.code, 'quote_expired');
});

test('restoring a request does not double a quoted line that is in the cart again', async () => {
  const { buyer } = await addLimitedBuyer(keyway, { orderLimitCents: 0 });
  const { quoteId } = await addQuotedLine(buyer);
  const approval = await requestApproval(buyer, []);
  await buyer.post(`/approvals/${approval.id}/withdraw`).expect(200);
  await buyer.post(`/quotes/${quoteId}/convert`).expect(200);
  await buyer.post(`/approvals/${approval.id}/restore`).expect(200);
  const { lines } = await buyer.getCart();
  assert.deepEqual(
    lines.map((line) => [line.qty, line.unitPriceCents]),
    [[100, 2000]],
  );
});
