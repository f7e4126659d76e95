// Row validation shared by the bin label and own part number importers.
const { isDeepStrictEqual } = require('node:util');
const { describeFailedLookup, lookUpPartNumbers } = require('./part-lookup');

const LOOKUP_BATCH_SIZE = 1000;

function findFormError(form, values) {
  return Object.entries(form)
    .map(([name, field]) => field(values[name]))
    .find(Boolean);
}

/**
 * Validates `records` (from `readRecords`) against `form`, and replaces each `values.sku` with the
 * SKU of the product that it names. Returns new records; those that fail have an `error`.
 */
async function validatePartRecords(db, accountId, form, records) {
  const validatedRecords = records.map(({ line, values, error }) => ({
    line,
    values: { ...values },
    error: error ?? findFormError(form, values),
  }));
  const validRecords = validatedRecords.filter(({ error }) => !error);
  for (let start = 0; start < validRecords.length; start += LOOKUP_BATCH_SIZE) {
    const batch = validRecords.slice(start, start + LOOKUP_BATCH_SIZE);
    const numbers = batch.map(({ values }) => values.sku);
    const lookups = await lookUpPartNumbers(db, accountId, numbers);
    lookups.forEach((lookup, index) => {
      if (lookup.product) batch[index].values.sku = lookup.product.sku;
      else batch[index].error = describeFailedLookup(lookup);
    });
  }
  return validatedRecords;
}

/**
 * Among valid `records` with the same `getKey(values)`, keeps only the first if all are equal, and
 * gives each an `error` if they differ. `subject` names the key in that error.
 */
function resolveDuplicates(records, subject, getKey) {
  const groups = new Map();
  for (const record of records.filter(({ error }) => !error)) {
    const key = getKey(record.values);
    const group = groups.get(key) ?? { first: record, different: null };
    if (!isDeepStrictEqual(record.values, group.first.values)) group.different ??= record;
    groups.set(key, group);
  }
  return records.flatMap((record) => {
    if (record.error) return record;
    const { first, different } = groups.get(getKey(record.values));
    if (!different) return record === first ? record : [];
    const other = isDeepStrictEqual(record.values, first.values) ? different : first;
    return {
      ...record,
      error: `Line ${other.line} has the same ${subject}. Keep only one of them.`,
    };
  });
}

const listValidValues = (records) => records.flatMap(({ values, error }) => (error ? [] : values));

/** Returns `{ importedCount, rejectedRows: [{ line, message }] }`. */
function buildImportReport(records) {
  const rejectedRows = records.flatMap(({ line, error }) =>
    error ? { line, message: error } : [],
  );
  return { importedCount: records.length - rejectedRows.length, rejectedRows };
}

module.exports = { validatePartRecords, resolveDuplicates, listValidValues, buildImportReport };
