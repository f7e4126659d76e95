const { formatCount } = require('@keyway/rules/format');
const { partKey } = require('@keyway/rules/part-number');
const { conflict, notFound } = require('../../utils/app-error');
const { reviseAccount } = require('../account/account-revision');
const { requireProduct } = require('../part-lookup');
const { findBinLabels, getBinLabel } = require('./queries');

const MAX_LABELS_PER_ACCOUNT = 10_000;

/** Returns `count` new codes, none of which the account uses or `reservedKeys` contains. */
async function generateCodes(tx, accountId, count, reservedKeys = new Set()) {
  const codes = [];
  while (codes.length < count) {
    const rows = await tx.all(
      `SELECT 'BL-' || nextval('bin_label_numbers') AS code FROM generate_series(1, $1)`,
      [count - codes.length],
    );
    const candidates = rows.map(({ code }) => code);
    const existingLabels = await findBinLabels(tx, accountId, candidates);
    for (const code of candidates) {
      const key = partKey(code);
      if (!existingLabels.has(key) && !reservedKeys.has(key)) codes.push(code);
    }
  }
  return codes;
}

/** Inserts or replaces `labels` by code. Call it inside `reviseAccount`. */
async function upsertBinLabels(tx, accountId, labels) {
  const records = labels.map((label) => ({ ...label, key: partKey(label.code) }));
  await tx.run(
    `INSERT INTO bin_labels (account_id, code_key, code, sku, default_qty, location, request_id)
     SELECT $1, key, code, sku, "defaultQty", coalesce(location, ''), "requestId"
     FROM json_to_recordset($2)
       AS (key text, code text, sku text, "defaultQty" int, location text, "requestId" uuid)
     ON CONFLICT (account_id, code_key) DO UPDATE
       SET sku = excluded.sku, default_qty = excluded.default_qty, location = excluded.location`,
    [accountId, JSON.stringify(records)],
  );
  const { count } = await tx.one('SELECT count(*) FROM bin_labels WHERE account_id = $1', [
    accountId,
  ]);
  if (count > MAX_LABELS_PER_ACCOUNT) {
    const limit = formatCount(MAX_LABELS_PER_ACCOUNT);
    throw conflict('too_many_labels', `An account can have up to ${limit} bin labels.`);
  }
}

async function assertCodeIsUnused(tx, accountId, code) {
  const [label] = (await findBinLabels(tx, accountId, [code])).values();
  if (!label) return;
  const message = `${label.code} is already the label of ${label.product.name}.`;
  throw conflict('code_taken', message, { errors: [{ field: 'code', message }] });
}

/** Returns `requestedCode` if it is unused, or a generated code if it is empty. */
async function allocateCode(tx, accountId, requestedCode) {
  const [code] = requestedCode ? [requestedCode] : await generateCodes(tx, accountId, 1);
  await assertCodeIsUnused(tx, accountId, code);
  return code;
}

/** Returns the code of the label that `requestId` created, unless `code` names another. */
async function findRetriedCode(tx, accountId, { requestId, code }) {
  const label = await tx.one(
    'SELECT code FROM bin_labels WHERE account_id = $1 AND request_id = $2 AND code_key = coalesce($3, code_key)',
    [accountId, requestId, code ? partKey(code) : null],
  );
  return label?.code;
}

/**
 * `fields` is `{ code?, sku, defaultQty, location?, requestId? }`. `sku` may be any unambiguous part
 * number. A retry with the same `requestId` updates the label that the first request created.
 */
function createBinLabel(db, accountId, fields) {
  return reviseAccount(db, accountId, async (tx) => {
    const { sku } = await requireProduct(tx, accountId, fields.sku);
    const retriedCode = await findRetriedCode(tx, accountId, fields);
    const code = retriedCode ?? (await allocateCode(tx, accountId, fields.code));
    await upsertBinLabels(tx, accountId, [{ ...fields, code, sku }]);
    return getBinLabel(tx, accountId, code);
  });
}

/** `changes` holds any of `sku`, `defaultQty` and `location`. A printed code never changes. */
function updateBinLabel(db, accountId, code, changes) {
  return reviseAccount(db, accountId, async (tx) => {
    const label = { ...(await getBinLabel(tx, accountId, code)), ...changes };
    const { sku } = await requireProduct(tx, accountId, label.sku);
    await upsertBinLabels(tx, accountId, [{ ...label, sku }]);
    return getBinLabel(tx, accountId, code);
  });
}

function deleteBinLabel(db, accountId, code) {
  return reviseAccount(db, accountId, async (tx) => {
    const rowCount = await tx.run(
      'DELETE FROM bin_labels WHERE account_id = $1 AND code_key = $2',
      [accountId, partKey(code)],
    );
    if (rowCount === 0) throw notFound('That label');
  });
}

module.exports = {
  MAX_LABELS_PER_ACCOUNT,
  generateCodes,
  upsertBinLabels,
  createBinLabel,
  updateBinLabel,
  deleteBinLabel,
};
