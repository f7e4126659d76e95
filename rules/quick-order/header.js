// Recognizes a heading row. Headings are compared in lower case, by their letters only.
const NUMBER_SUFFIX = '(numbers?|num|nr|no|code|id)?';

/** In order of preference, for a table that has several of them. */
const PART_HEADINGS = [
  `(keyway)?skus?${NUMBER_SUFFIX}`,
  `(keyway|supplier|vendor|catalog|cat)(part|item)?${NUMBER_SUFFIX}`,
  `(our|your|my|own|customer)?parts?${NUMBER_SUFFIX}`,
  `(mfr|mfg|manufacturers?)(part|item)${NUMBER_SUFFIX}|mpn|upc|ean|gtin|barcode`,
  `(item|product|material|article)s?${NUMBER_SUFFIX}|code`,
].map((source) => new RegExp(`^(?!(supplier|vendor|cat)$)(${source})$`));

const QTY_HEADING =
  /^(re)?(order)?(qty|qnty|quantity|quantities)(toorder|ordered|needed|required|ea)?$/;
const WEAK_QTY_HEADING = /^(count|units|pcs|pieces|needed)$/;

const toHeadingKey = (cell) => cell.toLowerCase().replace(/[^a-z0-9]/g, '');

function findColumnIndexes(keys, patterns) {
  for (const pattern of patterns) {
    const indexes = keys.flatMap((key, index) => (pattern.test(key) ? index : []));
    if (indexes.length > 0) return indexes;
  }
  return [];
}

/** Whether `cell` holds both headings, as in "Part number Qty". */
function isSpaceSeparatedHeader(cell) {
  const words = cell.split(' ');
  const lastKey = toHeadingKey(words.pop());
  const firstKey = toHeadingKey(words.join(''));
  return QTY_HEADING.test(lastKey) && PART_HEADINGS.some((pattern) => pattern.test(firstKey));
}

/** Returns `{ partIndex, qtyIndexes, columnCount }` if `cells` is a heading row, and null otherwise. */
function parseHeader(cells) {
  const keys = cells.map(toHeadingKey);
  const columnCount = keys.findLastIndex(Boolean) + 1;
  if (columnCount === 1 && isSpaceSeparatedHeader(cells[0])) {
    return { partIndex: 0, qtyIndexes: [], columnCount };
  }
  // A data row such as "A100, 2 ea, Parts" starts with a part number or holds a quantity.
  if (/\d/.test(keys[0]) || keys.some((key) => /^\d/.test(key))) return null;

  const qtyIndexes = findColumnIndexes(keys, [QTY_HEADING, WEAK_QTY_HEADING]);
  const [partIndex] = findColumnIndexes(keys, PART_HEADINGS);
  if (partIndex !== undefined) return { partIndex, qtyIndexes, columnCount };

  const otherIndex = keys.findIndex((key, index) => key !== '' && !qtyIndexes.includes(index));
  if (qtyIndexes.length === 0 || otherIndex < 0) return null;
  return { partIndex: otherIndex, qtyIndexes, columnCount };
}

module.exports = { parseHeader };
