const { createWriteStream } = require('node:fs');
const { mkdir } = require('node:fs/promises');
const path = require('node:path');
const { pipeline } = require('node:stream/promises');
const { stringify } = require('csv-stringify/sync');
const { SPEC_NAMES } = require('./families');
const { generateDemoProducts } = require('./generate-products');
const { writeImages } = require('./images');

const ROWS_PER_CHUNK = 500;
const PRODUCT_FIELDS = [
  'sku',
  'name',
  'listPrice',
  'mfrName',
  'mfrPartNo',
  'categoryPath',
  'featuredDiscountPct',
  'uom',
  'packQty',
  'stockQty',
  'isRepairPart',
  'gtin',
  'discontinued',
  'replacementSku',
  'compatibleModels',
  'imageUrls',
];
const HEADER = [...PRODUCT_FIELDS, ...SPEC_NAMES.map((name) => `spec:${name}`)];
const SPEC_COLUMN_INDEXES = new Map(
  SPEC_NAMES.map((name) => [name, HEADER.indexOf(`spec:${name}`)]),
);

function toCsvRow(product) {
  const cells = {
    ...product,
    listPrice: product.listPrice.toFixed(2),
    categoryPath: product.categoryPath.join(' > '),
    isRepairPart: String(product.isRepairPart),
    discontinued: String(product.discontinued),
    compatibleModels: product.compatibleModels.join('|'),
    imageUrls: product.imageUrls.join('|'),
  };
  const row = new Array(HEADER.length).fill(null);
  PRODUCT_FIELDS.forEach((field, index) => {
    row[index] = cells[field];
  });
  for (const [name, value] of Object.entries(product.specs)) {
    row[SPEC_COLUMN_INDEXES.get(name)] = value;
  }
  return row;
}

/**
 * Writes `catalog.csv` with `count` products, and the images that it references, into
 * `outputDirectory`. Resolves to the CSV's path.
 */
async function writeDemoCatalog(outputDirectory, { count, seed } = {}) {
  const products = generateDemoProducts({ count, seed });
  const imagePaths = new Set();

  function* generateCsvChunks() {
    let rows = [HEADER];
    for (const product of products) {
      product.imageUrls.forEach((imagePath) => imagePaths.add(imagePath));
      rows.push(toCsvRow(product));
      if (rows.length === ROWS_PER_CHUNK) {
        yield stringify(rows);
        rows = [];
      }
    }
    yield stringify(rows);
  }

  const csvPath = path.join(outputDirectory, 'catalog.csv');
  await mkdir(outputDirectory, { recursive: true });
  await pipeline(generateCsvChunks, createWriteStream(csvPath));
  await writeImages(outputDirectory, imagePaths);
  return csvPath;
}

module.exports = { writeDemoCatalog, generateDemoProducts };
