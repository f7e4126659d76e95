const { binLabelForm } = require('@keyway/rules/forms/bin-label');
const { partKey } = require('@keyway/rules/part-number');
const { parseQty } = require('@keyway/rules/quantity');
const { normalizeQtyText } = require('@keyway/rules/quick-order/parse');
const { readRecords } = require('../../utils/table/read-records');
const { reviseAccount } = require('../account/account-revision');
const {
  buildImportReport,
  listValidValues,
  resolveDuplicates,
  validatePartRecords,
} = require('../part-records');
const { MAX_LABELS_PER_ACCOUNT, generateCodes, upsertBinLabels } = require('./labels');

const TABLE_FORMAT = {
  columns: {
    code: ['Code', 'Label code', 'Label', 'Bin label', 'Bin code', 'Barcode'],
    sku: ['SKU', 'Keyway SKU', 'Part number', 'Part no', 'Part', 'Item number', 'Item'],
    defaultQty: [
      'Quantity',
      'Default quantity',
      'Default qty',
      'Reorder quantity',
      'Reorder qty',
      'Qty',
    ],
    location: ['Location', 'Bin location', 'Bin', 'Shelf'],
  },
  requiredFields: ['sku', 'defaultQty'],
  maxRows: MAX_LABELS_PER_ACCOUNT,
};

const getBinKey = ({ sku, location = '' }) => JSON.stringify([sku, location]);

const getLabelKey = (label) => (label.code ? partKey(label.code) : getBinKey(label));

function parseRecordQty(record) {
  const defaultQty = parseQty(normalizeQtyText(record.values.defaultQty));
  return { ...record, values: { ...record.values, defaultQty } };
}

/**
 * Fills in what the file omits. A row without a code takes that of the label with the same SKU and
 * location, so a second import adds nothing. Without a location column, locations are unchanged.
 */
function mergeExistingLabels(records, existingLabels) {
  const labelsByKey = new Map();
  for (const label of existingLabels) {
    labelsByKey.set(partKey(label.code), label).set(getBinKey(label), label);
  }
  return records.map((record) => {
    if (record.error) return record;
    const { values } = record;
    const existing = labelsByKey.get(getLabelKey(values));
    const code = existing?.code ?? values.code;
    const location = values.location ?? existing?.location;
    return { ...record, values: { ...values, code, location } };
  });
}

async function assignMissingCodes(tx, accountId, labels) {
  const givenKeys = new Set(labels.filter(({ code }) => code).map(getLabelKey));
  const newCodes = await generateCodes(tx, accountId, labels.length - givenKeys.size, givenKeys);
  return labels.map((label) => (label.code ? label : { ...label, code: newCodes.shift() }));
}

/** Adds or updates labels from `source`, a CSV or XLSX path or Buffer. Returns an import report. */
async function importBinLabels(db, accountId, source) {
  const fileRecords = (await readRecords(source, TABLE_FORMAT)).map(parseRecordQty);
  const validatedRecords = await validatePartRecords(db, accountId, binLabelForm, fileRecords);

  return reviseAccount(db, accountId, async (tx) => {
    const existingLabels = await tx.all(
      'SELECT code, sku, location FROM bin_labels WHERE account_id = $1',
      [accountId],
    );
    const mergedRecords = mergeExistingLabels(validatedRecords, existingLabels);
    const records = resolveDuplicates(mergedRecords, 'label', getLabelKey);
    const labels = await assignMissingCodes(tx, accountId, listValidValues(records));
    await upsertBinLabels(tx, accountId, labels);
    return buildImportReport(records);
  });
}

module.exports = { importBinLabels };
