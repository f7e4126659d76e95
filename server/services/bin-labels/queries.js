const { partKey } = require('@keyway/rules/part-number');
const { notFound } = require('../../utils/app-error');
const {
  PAGE_SIZE,
  buildFilterPatterns,
  buildFilterSql,
  buildPage,
} = require('../../utils/filtered-page');
const { productRowSql, toProductRow } = require('../product-rows');

const LABEL_COLUMNS = `l.code, l.account_id, l.sku, l.default_qty, l.location,
  (SELECT ${productRowSql('$1')} FROM products p WHERE p.sku = l.sku) AS product`;

const SEARCHED_COLUMNS = `code, location, sku,
  (SELECT name FROM products p WHERE p.sku = bin_labels.sku),
  (SELECT number FROM own_part_numbers own WHERE own.account_id = $1 AND own.sku = bin_labels.sku)`;

function toBinLabel({ code, accountId, sku, defaultQty, location, product }) {
  return { code, accountId, sku, defaultQty, location, product: toProductRow(product) };
}

/** Returns a Map from `partKey(code)` to label, for those of `codes` that the account has. */
async function findBinLabels(db, accountId, codes) {
  // One index lookup per code. With `= ANY`, the planner may read every label of the account.
  const rows = await db.all(
    `SELECT ${LABEL_COLUMNS} FROM unnest($2::text[]) AS requested_key
     CROSS JOIN LATERAL (
       SELECT * FROM bin_labels WHERE account_id = $1 AND code_key = requested_key LIMIT 1
     ) l
     ORDER BY location_key, code_key`,
    [accountId, codes.map(partKey)],
  );
  return new Map(rows.map((row) => [partKey(row.code), toBinLabel(row)]));
}

async function getBinLabel(db, accountId, code) {
  const [label] = (await findBinLabels(db, accountId, [code])).values();
  if (!label) throw notFound('That label');
  return label;
}

/** Returns a page of labels in location order. `q` filters by words, and `sku` by product. */
async function listBinLabels(db, accountId, { q, sku, cursor, pageSize = PAGE_SIZE }) {
  const offset = Number(cursor ?? 0);
  const rows = await db.all(
    `SELECT ${LABEL_COLUMNS}, l.total FROM (
       SELECT *, count(*) OVER () AS total FROM bin_labels
       WHERE account_id = $1 AND ($2::text IS NULL OR sku = $2)
         AND (cardinality($3::text[]) = 0 OR ${buildFilterSql(SEARCHED_COLUMNS, '$3')})
       ORDER BY location_key, code_key OFFSET $4 LIMIT $5
     ) l
     ORDER BY location_key, code_key`,
    [accountId, sku, buildFilterPatterns(q), offset, pageSize],
  );
  return buildPage(rows.map(toBinLabel), offset, rows[0]?.total ?? 0);
}

/** Returns a string that changes whenever the account's labels or their products may have. */
async function getLabelsVersion(db, accountId) {
  const { version } = await db.one(
    `SELECT concat_ws('.', id, revision, (SELECT version FROM catalog_state)) AS version
     FROM accounts WHERE id = $1`,
    [accountId],
  );
  return version;
}

module.exports = { findBinLabels, getBinLabel, listBinLabels, getLabelsVersion };
