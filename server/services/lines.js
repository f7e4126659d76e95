// Builds and stores the `{ sku, qty, product }` lines of saved lists and quotes.
const { roundToPack } = require('@keyway/rules/quantity');
const { invalid } = require('../utils/app-error');
const { productRowsBySku } = require('./product-rows');

/**
 * Turns `requestedLines` into one line per SKU, summed and then rounded to whole packs. A rounded
 * line has a `notice`. An unknown SKU is a 400 on the request field `fieldName`.
 */
async function buildLines(db, accountId, requestedLines, fieldName) {
  const qtyBySku = new Map();
  for (const { sku, qty } of requestedLines) qtyBySku.set(sku, (qtyBySku.get(sku) ?? 0) + qty);
  const productsBySku = await productRowsBySku(db, accountId, [...qtyBySku.keys()]);

  return [...qtyBySku].map(([sku, requestedQty]) => {
    const product = productsBySku.get(sku);
    if (!product) throw invalid(fieldName, `${sku} is not in the catalog.`);
    return { sku, ...roundToPack(requestedQty, product.packQty), product };
  });
}

/**
 * Writes the difference between `previousLines` and `lines` to the rows of `table` whose
 * `parentColumn` is `parentId`. `table` and `parentColumn` must be constants.
 */
async function saveLines(tx, { table, parentColumn }, parentId, previousLines, lines) {
  const previousQtyBySku = new Map(previousLines.map(({ sku, qty }) => [sku, qty]));
  const keptSkus = new Set(lines.map(({ sku }) => sku));
  const removedSkus = [...previousQtyBySku.keys()].filter((sku) => !keptSkus.has(sku));
  const changedLines = lines.filter(({ sku, qty }) => previousQtyBySku.get(sku) !== qty);
  if (removedSkus.length === 0 && changedLines.length === 0) return;

  await tx.run(
    `WITH removed AS (DELETE FROM ${table} WHERE ${parentColumn} = $1 AND sku = ANY($2))
     INSERT INTO ${table} (${parentColumn}, sku, qty) SELECT $1, * FROM unnest($3::text[], $4::int[])
     ON CONFLICT (${parentColumn}, sku) DO UPDATE SET qty = excluded.qty`,
    [parentId, removedSkus, changedLines.map(({ sku }) => sku), changedLines.map(({ qty }) => qty)],
  );
}

module.exports = { buildLines, saveLines };
