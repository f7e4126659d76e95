// Converts the cells of a row to a record whose keys are the columns of `staged_products`.
const { partKey } = require('@keyway/rules/part-number');
const { CellError } = require('./cell-parsers');

const MAX_QUOTED_CHARS = 60;

/** Returns the refusal reason for a CellError, and rethrows any other `error`. */
function describeCellError(error, fieldName, text) {
  if (!(error instanceof CellError)) throw error;
  const quotedText = text.length > MAX_QUOTED_CHARS ? `${text.slice(0, MAX_QUOTED_CHARS)}…` : text;
  return `${fieldName} "${quotedText}" ${error.message}.`;
}

/** Blank cells are omitted. `image_keys` holds file paths until `storeRecordImages` has run. */
function parseCells(cells, columns, { spellings, delimiter }) {
  const record = {};
  for (const { name, index, column, specName, parse } of columns) {
    const text = cells[index];
    if (!text) continue;
    try {
      const value = parse(text, delimiter);
      if (specName) {
        record.specs ??= {};
        record.specs[specName] = value;
      } else {
        record[column] = value;
      }
    } catch (error) {
      record.error ??= describeCellError(error, name, text);
    }
  }
  if (record.error) return { sku: record.sku, error: record.error };

  if (record.sku) record.sku_key = partKey(record.sku);
  if (record.mfr_part_no) record.mfr_part_key = partKey(record.mfr_part_no) || undefined;
  if (record.category_path) record.category_path = spellings.toCanonicalPath(record.category_path);
  return record;
}

/** Replaces the file paths in `record.image_keys` with media keys, or sets `record.error`. */
async function storeRecordImages(record, storeImage) {
  const imageKeys = new Set();
  for (const imagePath of record.image_keys) {
    try {
      imageKeys.add(await storeImage(imagePath));
    } catch (error) {
      record.error ??= describeCellError(error, 'imageUrls', imagePath);
    }
  }
  record.image_keys = [...imageKeys];
}

module.exports = { parseCells, storeRecordImages };
