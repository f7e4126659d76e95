// The fields of a catalog file, and how the file's headings map to them.
const { MAX_QTY } = require('@keyway/rules/limits');
const { invalid } = require('../../../utils/app-error');
const { toHeadingKey } = require('../../../utils/table/open-table');
const { findColumnIndex } = require('../../../utils/table/read-records');
const parsers = require('./cell-parsers');

const SPEC_HEADING = /^spec ?: ?(.{1,80})$/i;

/** `column` is the field's column in `staged_products`. */
const FIELDS = [
  { name: 'sku', column: 'sku', parse: parsers.parseSku },
  { name: 'name', column: 'name', parse: parsers.createTextParser(500) },
  { name: 'listPrice', column: 'list_price_cents', parse: parsers.parsePrice },
  { name: 'mfrName', column: 'mfr_name', parse: parsers.createTextParser(120) },
  { name: 'mfrPartNo', column: 'mfr_part_no', parse: parsers.parsePartNumber },
  { name: 'categoryPath', column: 'category_path', parse: parsers.parseCategoryPath },
  { name: 'featuredDiscountPct', column: 'featured_discount_pct', parse: parsers.parseDiscount },
  { name: 'uom', column: 'uom', parse: parsers.createTextParser(40) },
  { name: 'packQty', column: 'pack_qty', parse: parsers.createIntegerParser(1, MAX_QTY) },
  { name: 'stockQty', column: 'stock_qty', parse: parsers.createIntegerParser(0, 1_000_000_000) },
  { name: 'isRepairPart', column: 'is_repair_part', parse: parsers.parseBoolean },
  { name: 'gtin', column: 'gtin', parse: parsers.parseGtin },
  { name: 'discontinued', column: 'discontinued', parse: parsers.parseBoolean },
  { name: 'replacementSku', column: 'replacement_sku', parse: parsers.parsePartNumber },
  {
    name: 'compatibleModels',
    column: 'compatible_models',
    parse: parsers.createListParser(2000, 120),
  },
  { name: 'imageUrls', column: 'image_keys', parse: parsers.createListParser(20, 1000) },
];

const parseSpecValue = parsers.createTextParser(500);

/** Returns the field that a `--map` or `--default` option names. */
function getField(name) {
  // A spec filter is written as Name:Value, so a name cannot contain a colon.
  const specName = SPEC_HEADING.exec(name)?.[1].replace(/ ?: ?/g, ' ').trim();
  if (specName) return { name: `spec:${specName}`, specName, parse: parseSpecValue };

  const field = FIELDS.find((candidate) => toHeadingKey(candidate.name) === toHeadingKey(name));
  if (!field) {
    const fieldNames = FIELDS.map((candidate) => candidate.name).join(', ');
    throw invalid('field', `Unknown field "${name}". The fields are ${fieldNames} and spec:Name.`);
  }
  return field;
}

/** Returns the heading of the SKU column under `mapping` (`{ field: heading }`). */
function getSkuHeading(mapping) {
  const skuEntry = Object.entries(mapping).find(([name]) => getField(name).name === 'sku');
  return skuEntry?.[1] ?? 'sku';
}

/** An exact match takes precedence, because "Item" and "Item #" have the same heading key. */
function findMappedColumnIndex(headings, heading) {
  const exactIndex = headings.indexOf(heading);
  const isUnique = exactIndex >= 0 && exactIndex === headings.lastIndexOf(heading);
  return isUnique ? exactIndex : findColumnIndex(headings, [heading]);
}

/** Returns each field that the file supplies with its column `index`, in column order. */
function resolveColumns(headings, mapping) {
  const columnsByName = new Map();
  const hasField = (field) => columnsByName.has(field.name.toLowerCase());
  const addColumn = (field, index) =>
    columnsByName.set(field.name.toLowerCase(), { ...field, index });

  for (const [name, heading] of Object.entries(mapping)) {
    const index = findMappedColumnIndex(headings, heading);
    if (index < 0) {
      throw invalid(
        'map',
        `No column is named "${heading}". The file has: ${headings.join(', ')}.`,
      );
    }
    addColumn(getField(name), index);
  }
  for (const field of FIELDS) {
    const index = hasField(field) ? -1 : findColumnIndex(headings, [field.name]);
    if (index >= 0) addColumn(field, index);
  }
  for (const [index, heading] of headings.entries()) {
    if (!SPEC_HEADING.test(heading)) continue;
    const field = getField(heading);
    if (hasField(field)) throw invalid('file', `The file has two columns named "${heading}".`);
    addColumn(field, index);
  }

  if (columnsByName.size < 2) {
    throw invalid(
      'file',
      `Only the SKU column was recognized among: ${headings.join(', ')}. Name the others with --map field=Heading.`,
    );
  }
  return [...columnsByName.values()].sort((a, b) => a.index - b.index);
}

module.exports = { findMappedColumnIndex, getField, getSkuHeading, resolveColumns };
