const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { findPartsForModels } = require('../services/search/repair-parts');
const { getData } = require('./support/get-data');
const { getSkus, readAllPages, useCatalogBuyer } = require('./support/search');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

const manufacturer = 'Hydrell Pumps';
const pumpPart = { mfrName: manufacturer, isRepairPart: true };
const PRODUCTS = [
  {
    ...pumpPart,
    sku: 'R1',
    name: 'Impeller',
    mfrPartNo: '77-4410',
    compatibleModels: 'HCP-510|HCP-620',
  },
  { ...pumpPart, sku: 'R2', name: 'Shaft Seal', compatibleModels: 'HCP-510' },
  { ...pumpPart, sku: 'R3', name: 'Casing', compatibleModels: 'HCP-5100' },
  { ...pumpPart, sku: 'R4', name: 'Gasket', compatibleModels: 'HCP-510', discontinued: true },
  { sku: 'P1', name: 'HCP-510 Impeller Pump', mfrName: manufacturer },
  { sku: 'R5', name: 'Impeller', mfrName: 'Aerlund', isRepairPart: true, compatibleModels: 'AX 9' },
  { sku: 'P2', name: 'Hex Nut', mfrName: 'Norvane' },
  ...Array.from({ length: 100 }, (_, index) => ({
    sku: `K${index}`,
    name: 'Knob',
    mfrName: `Maker ${index}`,
    isRepairPart: true,
  })),
];

describe('repair parts', () => {
  const buyer = useCatalogBuyer(keyway, PRODUCTS);

  describe('GET /repair-parts/manufacturers', () => {
    test('pages through each manufacturer of a repair part once', async () => {
      const items = await readAllPages(buyer, '/repair-parts/manufacturers', {});
      const expectedNames = new Set(
        PRODUCTS.filter((row) => row.isRepairPart).map((row) => row.mfrName),
      );
      assert.deepEqual(
        items.map((item) => item.name),
        [...expectedNames].sort(),
      );
    });

    test('filters by any part of the name', async () => {
      const { items } = await getData(buyer, '/repair-parts/manufacturers', { q: 'PUMP' });
      assert.deepEqual(items, [{ name: manufacturer, partCount: 3 }]);
    });
  });

  describe('GET /repair-parts/models', () => {
    test('suggests the models that start with q', async () => {
      const { items } = await getData(buyer, '/repair-parts/models', { q: 'hcp 5' });
      assert.deepEqual(items, [
        { model: 'HCP-510', manufacturer, partCount: 2 },
        { model: 'HCP-5100', manufacturer, partCount: 1 },
      ]);
    });

    test("lists only the manufacturer's models", async () => {
      const { items } = await getData(buyer, '/repair-parts/models', { manufacturer: 'aerlund' });
      assert.deepEqual(
        items.map((item) => item.model),
        ['AX 9'],
      );
    });
  });

  describe('GET /repair-parts', () => {
    const cases = [
      ['all parts of a manufacturer', { manufacturer }, ['R1', 'R2', 'R3']],
      ['a model', { manufacturer, q: 'HCP-510' }, ['R1', 'R2']],
      ['a model with other spacing and case', { manufacturer, q: 'hc p51-0' }, ['R1', 'R2']],
      ['the start of a model', { manufacturer, q: 'hcp5' }, ['R1', 'R2', 'R3']],
      ['the number of a model', { manufacturer, q: '620' }, ['R1']],
      ['a part number', { manufacturer, q: '774410' }, ['R1']],
      ['a word', { manufacturer, q: 'impeller' }, ['R1']],
      ['a model and a word', { manufacturer, q: 'hcp-510 seal' }, ['R2']],
      ['a model without a manufacturer', { q: 'ax9' }, ['R5']],
      ['nothing for an unknown model', { manufacturer, q: 'HCP-999' }, []],
      ['nothing for an unknown manufacturer', { manufacturer: 'Unknown', q: 'HCP-510' }, []],
    ];
    for (const [subject, parameters, expectedSkus] of cases) {
      test(`matches ${subject}`, async () => {
        const { items } = await getData(buyer, '/repair-parts', parameters);
        assert.deepEqual(getSkus(items).sort(), expectedSkus);
      });
    }

    test('includes the models that a part fits', async () => {
      const { items } = await getData(buyer, '/repair-parts', { q: '77-4410' });
      assert.deepEqual(items[0].compatibleModels, ['HCP-510', 'HCP-620']);
    });
  });

  test('findPartsForModels returns the parts of exact models only', async () => {
    const models = await findPartsForModels(keyway.db, buyer.accountId, ['HCP', 'hcp 510']);
    assert.deepEqual(
      models.map(({ model, items }) => [model, getSkus(items)]),
      [['HCP-510', ['R1', 'R2']]],
    );
  });
});
