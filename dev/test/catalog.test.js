const assert = require('node:assert/strict');
const { mkdtemp, readFile, rm } = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { after, before, describe, test } = require('node:test');
const { parse } = require('csv-parse/sync');
const sharp = require('sharp');
const { generateDemoProducts, writeDemoCatalog } = require('../catalog');
const { FAMILIES } = require('../catalog/families');
const { FIXED_PRODUCTS } = require('../catalog/fixed-products');
const { FINISHES } = require('../catalog/graphics/finishes');
const { listFinishNames } = require('../catalog/images');
const { createProductLine } = require('../catalog/product-lines');

const listProducts = (options) => [...generateDemoProducts(options)];
const countDistinct = (items, getKey) => new Set(items.map(getKey)).size;

function hasValidCheckDigit(gtin) {
  const weightedDigits = [...gtin]
    .reverse()
    .map((digit, index) => digit * (index % 2 === 0 ? 1 : 3));
  return weightedDigits.reduce((sum, value) => sum + value) % 10 === 0;
}

describe('generateDemoProducts', () => {
  const products = listProducts();

  test('yields 20,000 products by default', () => {
    assert.equal(products.length, 20_000);
  });

  test('yields a prefix of the same sequence for a smaller count', () => {
    assert.deepEqual(listProducts({ count: 300 }), products.slice(0, 300));
  });

  test('yields a different sequence for a different seed', () => {
    assert.notDeepEqual(listProducts({ count: 50, seed: 2 }), products.slice(0, 50));
  });

  test('starts with the fixed products for any seed', () => {
    assert.deepEqual(listProducts({ count: FIXED_PRODUCTS.length, seed: 9 }), FIXED_PRODUCTS);
  });

  test('rejects an invalid count', () => {
    for (const count of [0, 100.5, NaN, '100']) {
      assert.throws(() => generateDemoProducts({ count }), /count must be an integer/);
    }
  });

  for (const fields of [['sku'], ['gtin'], ['mfrName', 'name'], ['mfrName', 'mfrPartNo']]) {
    test(`keeps (${fields.join(', ')}) unique`, () => {
      const getKey = (product) => fields.map((field) => product[field]).join('|');
      assert.equal(countDistinct(products, getKey), products.length);
    });
  }

  test('gives every GTIN a valid check digit', () => {
    assert.ok(products.every(({ gtin }) => hasValidCheckDigit(gtin)));
  });

  test('gives every product a positive price', () => {
    assert.ok(products.every(({ listPrice }) => listPrice >= 0.01));
  });

  test('gives every product four category levels', () => {
    assert.ok(products.every(({ categoryPath }) => categoryPath.length === 4));
  });

  test('covers every family in the first 200 products', () => {
    const categoryCount = countDistinct(products.slice(0, 200), ({ categoryPath }) =>
      categoryPath.join(),
    );
    assert.equal(categoryCount, FAMILIES.length);
  });

  test('features products in at least 10 departments', () => {
    const featured = products.filter(({ featuredDiscountPct }) => featuredDiscountPct > 0);
    assert.ok(countDistinct(featured, ({ categoryPath }) => categoryPath[0]) >= 10);
  });

  test('discontinues products both with and without a replacement', () => {
    const discontinued = products.filter((product) => product.discontinued);
    assert.ok(discontinued.some(({ replacementSku }) => replacementSku !== null));
    assert.ok(discontinued.some(({ replacementSku }) => replacementSku === null));
  });

  test('points every replacementSku at an active product', () => {
    const activeSkus = new Set(
      products.filter(({ discontinued }) => !discontinued).map(({ sku }) => sku),
    );
    const replaced = products.filter(({ replacementSku }) => replacementSku !== null);
    assert.ok(replaced.every(({ replacementSku }) => activeSkus.has(replacementSku)));
  });

  test('lists compatible models for repair parts of at least 10 manufacturers', () => {
    const repairParts = products.filter(
      ({ isRepairPart, compatibleModels }) => isRepairPart && compatibleModels.length > 0,
    );
    assert.ok(countDistinct(repairParts, ({ mfrName }) => mfrName) >= 10);
  });
});

test('createProductLine gives each line of a family a distinct brand and series', () => {
  const lines = Array.from({ length: 1000 }, (_, index) => createProductLine(FAMILIES[0], index));
  assert.equal(
    countDistinct(lines, ({ brand, series }) => `${brand}|${series}`),
    lines.length,
  );
});

test('every family draws each of its finishes without NaN or undefined values', () => {
  for (const family of FAMILIES) {
    for (const finishName of listFinishNames(family)) {
      const markup = String(family.draw(FINISHES[finishName]));
      assert.doesNotMatch(markup, /NaN|undefined/, `${family.name} in ${finishName}`);
    }
  }
});

describe('writeDemoCatalog', () => {
  const count = 10;
  const expectedProducts = listProducts({ count });
  let outputDirectory;
  let rows;

  before(async () => {
    outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'keyway-demo-catalog-'));
    const csvPath = await writeDemoCatalog(outputDirectory, { count });
    rows = parse(await readFile(csvPath), { columns: true });
  });

  after(() => rm(outputDirectory, { recursive: true }));

  test('preserves quotes and commas in names', () => {
    assert.deepEqual(
      rows.map(({ name }) => name),
      expectedProducts.map(({ name }) => name),
    );
  });

  test('writes prices in dollars', () => {
    assert.equal(rows.find(({ sku }) => sku === 'F400').listPrice, '40.00');
  });

  test('writes each spec to its own column', () => {
    const row = rows.find(({ sku }) => sku === 'C300');
    assert.equal(row['spec:Thread Size'], '3/8"-16');
    assert.equal(row['spec:Material'], '18-8 Stainless Steel');
    assert.equal(row['spec:Voltage'], '');
  });

  test('renders every referenced image', async () => {
    for (const { imageUrls } of rows) {
      const { channels } = await sharp(path.join(outputDirectory, imageUrls)).stats();
      assert.ok(channels[2].mean < 245, `${imageUrls} is blank`);
    }
  });
});
