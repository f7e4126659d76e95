// An account's own number for a product. A product has at most one, and a number names one product.
const { formatCount } = require('@keyway/rules/format');
const { ownPartNumberForm } = require('@keyway/rules/forms/own-part-number');
const { partKey } = require('@keyway/rules/part-number');
const { conflict, notFound } = require('../utils/app-error');
const {
  PAGE_SIZE,
  buildFilterPatterns,
  buildFilterSql,
  buildPage,
} = require('../utils/filtered-page');
const { readRecords } = require('../utils/table/read-records');
const { reviseAccount } = require('./account/account-revision');
const { lookUpPartNumbers, requireProduct } = require('./part-lookup');
const {
  buildImportReport,
  listValidValues,
  resolveDuplicates,
  validatePartRecords,
} = require('./part-records');
const { productRowSql, toProductRow } = require('./product-rows');

const MAX_NUMBERS_PER_ACCOUNT = 50_000;

const SEARCHED_COLUMNS =
  'number, sku, (SELECT name FROM products p WHERE p.sku = own_part_numbers.sku)';

const TABLE_FORMAT = {
  columns: {
    number: [
      ...['Your', 'Our', 'Own', 'My', 'Customer', 'Internal'].flatMap((owner) =>
        ['part number', 'part no', 'part', 'number', 'no'].map((noun) => `${owner} ${noun}`),
      ),
      ...['Part number', 'Part no', 'Part', 'Number'],
    ],
    sku: ['SKU', 'Keyway SKU', 'Keyway part number', 'Supplier part number', 'Vendor part number'],
  },
  requiredFields: ['number', 'sku'],
  maxRows: MAX_NUMBERS_PER_ACCOUNT,
};

/** Returns a page of `{ number, sku, product }` in number order. `q` filters by words. */
async function listOwnPartNumbers(db, accountId, { q, cursor }) {
  const offset = Number(cursor ?? 0);
  const rows = await db.all(
    `SELECT number, sku, total,
            (SELECT ${productRowSql('$1')} FROM products p WHERE p.sku = page.sku) AS product
     FROM (
       SELECT *, count(*) OVER () AS total FROM own_part_numbers
       WHERE account_id = $1
         AND (cardinality($2::text[]) = 0 OR ${buildFilterSql(SEARCHED_COLUMNS, '$2')})
       ORDER BY number_key OFFSET $3 LIMIT ${PAGE_SIZE}
     ) page
     ORDER BY number_key`,
    [accountId, buildFilterPatterns(q), offset],
  );
  const items = rows.map(({ number, sku, product }) => ({
    number,
    sku,
    product: toProductRow(product),
  }));
  return buildPage(items, offset, rows[0]?.total ?? 0);
}

/** Stores `pairs` of `{ number, sku }`, replacing any row that has one of those numbers or SKUs. */
async function replaceNumbers(tx, accountId, pairs) {
  const numbers = pairs.map(({ number }) => number);
  const values = [accountId, pairs.map(({ sku }) => sku), numbers.map(partKey)];
  await tx.run(
    `WITH by_sku AS (
       DELETE FROM own_part_numbers WHERE account_id = $1 AND sku IN (SELECT unnest($2::text[]))
     )
     DELETE FROM own_part_numbers WHERE account_id = $1 AND number_key IN (SELECT unnest($3::text[]))`,
    values,
  );
  await tx.run(
    `INSERT INTO own_part_numbers (account_id, sku, number_key, number)
     SELECT $1, * FROM unnest($2::text[], $3::text[], $4::text[])`,
    [...values, numbers],
  );
  const { count } = await tx.one('SELECT count(*) FROM own_part_numbers WHERE account_id = $1', [
    accountId,
  ]);
  if (count > MAX_NUMBERS_PER_ACCOUNT) {
    const limit = formatCount(MAX_NUMBERS_PER_ACCOUNT);
    throw conflict('too_many_numbers', `An account can have up to ${limit} part numbers.`);
  }
}

async function assertNumberIsUnused(tx, accountId, number, sku) {
  const other = await tx.one(
    'SELECT number, sku FROM own_part_numbers WHERE account_id = $1 AND number_key = $2 AND sku <> $3',
    [accountId, partKey(number), sku],
  );
  if (!other) return;
  const message = `${other.number} is already your number for SKU ${other.sku}. To move it, delete it from Your part numbers first.`;
  throw conflict('number_taken', message, { errors: [{ field: 'number', message }] });
}

/**
 * Gives the product `sku` the own number `number`. In the result, `isShadowed` is true if `number`
 * is also another product's SKU, which lookups prefer.
 */
function setOwnPartNumber(db, accountId, number, sku) {
  return reviseAccount(db, accountId, async (tx) => {
    const product = await requireProduct(tx, accountId, sku);
    await assertNumberIsUnused(tx, accountId, number, product.sku);
    await replaceNumbers(tx, accountId, [{ number, sku: product.sku }]);
    const [lookup] = await lookUpPartNumbers(tx, accountId, [number]);
    return {
      number,
      sku: product.sku,
      product: { ...product, ownPartNo: number },
      isShadowed: lookup.product?.sku !== product.sku,
    };
  });
}

function deleteOwnPartNumber(db, accountId, number) {
  return reviseAccount(db, accountId, async (tx) => {
    const rowCount = await tx.run(
      'DELETE FROM own_part_numbers WHERE account_id = $1 AND number_key = $2',
      [accountId, partKey(number)],
    );
    if (rowCount === 0) throw notFound('That part number');
  });
}

/** Adds or replaces numbers from `source`, a CSV or XLSX path or Buffer. Returns an import report. */
async function importOwnPartNumbers(db, accountId, source) {
  let records = await readRecords(source, TABLE_FORMAT);
  records = await validatePartRecords(db, accountId, ownPartNumberForm, records);
  records = resolveDuplicates(records, 'part number', ({ number }) => partKey(number));
  records = resolveDuplicates(records, 'SKU', ({ sku }) => sku);
  await reviseAccount(db, accountId, (tx) =>
    replaceNumbers(tx, accountId, listValidValues(records)),
  );
  return buildImportReport(records);
}

module.exports = {
  listOwnPartNumbers,
  setOwnPartNumber,
  deleteOwnPartNumber,
  importOwnPartNumbers,
};
