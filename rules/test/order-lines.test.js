const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');
const { allocateStock } = require('../order-lines');

const createLine = (qty, stockQty, quoteId = null) => ({
  sku: 'A100',
  qty,
  quoteId,
  product: { stockQty },
});

test('allocateStock allocates the smaller of demand and stock', () => {
  const quantities = fc.array(fc.integer({ min: 1, max: 9999 }), { maxLength: 5 });
  const property = fc.property(quantities, fc.nat(20_000), (lineQtys, stockQty) => {
    const lines = allocateStock(lineQtys.map((qty) => createLine(qty, stockQty)));
    const demandQty = lineQtys.reduce((sum, qty) => sum + qty, 0);
    const allocatedQty = lines.reduce((sum, line) => sum + line.qty - line.backorderedQty, 0);
    assert.equal(allocatedQty, Math.min(demandQty, stockQty));
  });
  fc.assert(property, { seed: 1 });
});

test('allocateStock serves a quoted line before an earlier regular line', () => {
  const lines = allocateStock([createLine(5, 10), createLine(8, 10, 'quote-id')]);
  assert.deepEqual(
    lines.map((line) => line.backorderedQty),
    [3, 0],
  );
});
