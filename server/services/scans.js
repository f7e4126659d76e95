const { partKey, toSingleMatch } = require('@keyway/rules/part-number');
const { extractGtin } = require('@keyway/rules/scan-code');
const { findBinLabels } = require('./bin-labels/queries');
const { lookUpPartNumbers } = require('./part-lookup');

const MAX_UNDELIVERED_ORDERS = 200;
const MAX_ON_ORDER_PARTS = 3000;

/**
 * Resolves each of `codes` as a bin label, then as a part number, then by the GTIN that it encodes.
 * Returns one `{ code, status, label, product, candidates }` per code; see `lookUpPartNumbers`.
 */
async function lookUpScannedCodes(db, accountId, codes) {
  const labelsByKey = await findBinLabels(db, accountId, codes);
  const otherCodes = codes.filter((code) => !labelsByKey.has(partKey(code)));
  const numbers = [...otherCodes, ...otherCodes.map(extractGtin).filter(Boolean)];
  const lookups = await lookUpPartNumbers(db, accountId, numbers);
  const lookupsByNumber = new Map(lookups.map(({ number, ...lookup }) => [number, lookup]));

  return codes.map((code) => {
    if (labelsByKey.has(partKey(code))) {
      const { product, ...label } = labelsByKey.get(partKey(code));
      return { code, label, ...toSingleMatch(product) };
    }
    const lookup = lookupsByNumber.get(code);
    const gtinLookup = lookupsByNumber.get(extractGtin(code));
    const useGtin = lookup.status === 'not_found' && gtinLookup !== undefined;
    return { code, label: null, ...(useGtin ? gtinLookup : lookup) };
  });
}

/** Returns `{ sku, qty, orderNumber }` for each part on an undelivered order, newest order first. */
function listPartsOnOrder(db, accountId) {
  return db.all(
    `SELECT line.sku, sum(line.qty) AS qty, max(recent.number) AS order_number
     FROM (
       SELECT id, number FROM orders WHERE account_id = $1 AND status IN ('placed', 'shipped')
       ORDER BY placed_at DESC LIMIT ${MAX_UNDELIVERED_ORDERS}
     ) recent
     JOIN order_lines line ON line.order_id = recent.id
     GROUP BY line.sku ORDER BY order_number DESC, line.sku LIMIT ${MAX_ON_ORDER_PARTS}`,
    [accountId],
  );
}

module.exports = { lookUpScannedCodes, listPartsOnOrder };
