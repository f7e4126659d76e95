// Formats lines directly: csv-stringify is too slow for millions of rows of mostly empty columns.
const { SPEC_NAMES } = require('./families');

const quoteCell = (text) => `"${text.replaceAll('"', '""')}"`;

const CELL_FORMATTERS = {
  sku: (product) => product.sku,
  name: (product) => quoteCell(product.name),
  listPrice: (product) => product.listPrice.toFixed(2),
  mfrName: (product) => quoteCell(product.mfrName),
  mfrPartNo: (product) => product.mfrPartNo,
  categoryPath: (product) => quoteCell(product.categoryPath.join(' > ')),
  featuredDiscountPct: (product) => product.featuredDiscountPct,
  uom: (product) => product.uom,
  packQty: (product) => product.packQty,
  stockQty: (product) => product.stockQty,
  isRepairPart: (product) => product.isRepairPart,
  gtin: (product) => product.gtin,
  discontinued: (product) => product.discontinued,
  replacementSku: (product) => product.replacementSku ?? '',
  compatibleModels: (product) => product.compatibleModels.join('|'),
  imageUrls: (product) => product.imageUrls.join('|'),
};
const FORMATTERS = Object.values(CELL_FORMATTERS);
const HEADINGS = [...Object.keys(CELL_FORMATTERS), ...SPEC_NAMES.map((name) => `spec:${name}`)];
const CSV_HEADER = `${HEADINGS.join(',')}\n`;

// All products of one variant share a `specs` object.
const specCellCache = new WeakMap();

function formatSpecCells(specs) {
  if (!specCellCache.has(specs)) {
    const cells = SPEC_NAMES.map((name) => (name in specs ? quoteCell(specs[name]) : ''));
    specCellCache.set(specs, cells.join(','));
  }
  return specCellCache.get(specs);
}

function formatCsvLine(product) {
  const cells = FORMATTERS.map((formatCell) => formatCell(product));
  return `${cells.join(',')},${formatSpecCells(product.specs)}\n`;
}

module.exports = { CSV_HEADER, formatCsvLine };
