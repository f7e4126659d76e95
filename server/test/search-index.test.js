const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { createSearchIndex } = require('../services/search/search-index');
const { searchProducts } = require('../services/search/search-products');
const { SEGMENT_SIZE } = require('../services/search/storage/format');
const { importProducts } = require('./support/catalog');
const { getData } = require('./support/get-data');
const { placeOrder } = require('./support/orders');
const { getSkus, readAllPages, searchSkus, useCatalogBuyer } = require('./support/search');
const { useKeyway } = require('./support/use-keyway');
const { waitUntil } = require('./support/wait-until');

const keyway = useKeyway();

function setStock(db, sku, qty) {
  return db.run(
    'UPDATE stock SET qty = $2 WHERE product_id = (SELECT id FROM products WHERE sku = $1)',
    [sku, qty],
  );
}

function buildRows(count, skuPrefix, name) {
  return Array.from({ length: count }, (_, index) => ({
    sku: `${skuPrefix}${1000 + index}`,
    name,
    listPrice: `${count - index}.00`,
  }));
}

async function readIndexContents() {
  return {
    postings: await keyway.db.all(
      'SELECT key, segment, product_count FROM search_postings ORDER BY 1, 2',
    ),
    columns: await keyway.db.all(
      'SELECT segment, name, md5(data) FROM search_columns ORDER BY 1, 2',
    ),
    vocabulary: await keyway.db.all('SELECT * FROM search_vocabulary ORDER BY 1, 2'),
    models: await keyway.db.all('SELECT * FROM search_repair_models ORDER BY 1, 2, 3'),
  };
}

describe('the search index', () => {
  const buyer = useCatalogBuyer(keyway, buildRows(1100, 'PX7', 'Grommet'));

  describe('after an import', () => {
    test('matches a renamed product by its new name only', async () => {
      await importProducts(keyway, [{ sku: 'R1', name: 'Mallet' }]);
      await importProducts(keyway, [{ sku: 'R1', name: 'Sledge' }]);
      assert.deepEqual(await searchSkus(buyer, { q: 'sledge' }), ['R1']);
      assert.deepEqual(await searchSkus(buyer, { q: 'mallet' }), []);
    });

    test('omits a discontinued product', async () => {
      await importProducts(keyway, [{ sku: 'D1', name: 'Trowel' }]);
      await importProducts(keyway, [{ sku: 'D1', discontinued: true }]);
      assert.deepEqual(await searchSkus(buyer, { q: 'trowel' }), []);
    });

    test('sorts by the new price', async () => {
      await importProducts(keyway, buildRows(2, 'F', 'Funnel'));
      await importProducts(keyway, [{ sku: 'F1001', listPrice: '9.00' }]);
      assert.deepEqual(await searchSkus(buyer, { q: 'funnel', sort: 'price_asc' }), [
        'F1000',
        'F1001',
      ]);
    });

    test('is current in a second process that cached the previous version', async () => {
      const otherProcess = { searchIndex: await createSearchIndex(keyway.dependencies) };
      await searchProducts(otherProcess, buyer.accountId, { q: 'anvil' });
      await importProducts(keyway, [{ sku: 'A1', name: 'Anvil' }]);
      const { items } = await searchProducts(otherProcess, buyer.accountId, { q: 'anvil' });
      assert.deepEqual(getSkus(items), ['A1']);
    });

    test('contains every product of an import that is analyzed in worker threads', async () => {
      await importProducts(
        keyway,
        buildRows(5000, 'T', 'Rivet, Aluminum Body, Steel Mandrel, Domed'),
      );
      assert.equal((await getData(buyer, '/products', { q: 'rivet' })).total, 5000);
    });

    test('is rebuilt if its stored format version differs', async () => {
      await keyway.db.run(
        'UPDATE search_state SET format_version = 0; DELETE FROM search_postings',
      );
      await keyway.db.run('UPDATE catalog_state SET version = version + 1');
      await buyer.get('/products').expect(503);
      await waitUntil(async () => (await buyer.get('/products')).ok);
      assert.equal((await getData(buyer, '/products', { q: 'grommet' })).total, 1100);
    });
  });

  describe('inStock', () => {
    const searchInStock = (q) => searchSkus(buyer, { q, inStock: true });

    test('excludes a product as soon as an order takes its last unit', async () => {
      await importProducts(keyway, [{ sku: 'W1', name: 'Winch', stockQty: 2 }]);
      assert.deepEqual(await searchInStock('winch'), ['W1']);
      await placeOrder(buyer, [{ sku: 'W1', qty: 2 }]);
      assert.deepEqual(await searchInStock('winch'), []);
    });

    test('includes a product that a stock feed restocks', async () => {
      await importProducts(keyway, [{ sku: 'H1', name: 'Hoist', stockQty: 0 }]);
      await importProducts(keyway, [{ sku: 'H1', stockQty: 4 }]);
      assert.deepEqual(await searchInStock('hoist'), ['H1']);
    });

    test('reflects a transaction that commits after a later one', async () => {
      await importProducts(keyway, buildRows(2, 'J', 'Jack'));
      await keyway.db.transaction(async (tx) => {
        await setStock(tx, 'J1000', 0);
        await setStock(keyway.db, 'J1001', 0);
        assert.deepEqual(await searchInStock('jack'), ['J1000']);
      });
      assert.deepEqual(await searchInStock('jack'), []);
    });
  });

  test('lists a second product line before the rest of the first', async () => {
    const firstLine = buildRows(30, 'YA', 'Shovel').map((row) => ({ ...row, mfrName: 'Norvane' }));
    await importProducts(keyway, [...firstLine, { sku: 'YB', name: 'Shovel', mfrName: 'Harlow' }]);
    assert.deepEqual(await searchSkus(buyer, { q: 'shovel', limit: 2 }), ['YA1000', 'YB']);
  });

  describe('paging', () => {
    test('repeats no product when listed products sell out between pages', async () => {
      const rows = buildRows(12, 'C', 'Caster');
      await importProducts(keyway, rows);
      const sellOutFirstItem = (page) => setStock(keyway.db, page.items[0].sku, 0);
      const items = await readAllPages(
        buyer,
        '/products',
        { q: 'caster', limit: 5 },
        sellOutFirstItem,
      );
      assert.deepEqual(getSkus(items), getSkus(rows));
    });

    test('skips no product when an import changes term frequencies between pages', async () => {
      const rows = buildRows(12, 'L', 'Ladder');
      await importProducts(keyway, rows);
      const importOtherProducts = () => importProducts(keyway, buildRows(200, 'U', 'Spool'));
      const items = await readAllPages(
        buyer,
        '/products',
        { q: 'ladder', limit: 6 },
        importOtherProducts,
      );
      assert.deepEqual(getSkus(items), getSkus(rows));
    });

    test('sorts across a segment boundary', async () => {
      await keyway.db.run("SELECT setval(pg_get_serial_sequence('products', 'id'), $1)", [
        SEGMENT_SIZE - 5,
      ]);
      const rows = buildRows(12, 'V', 'Vise');
      await importProducts(keyway, rows);
      const items = await readAllPages(buyer, '/products', {
        q: 'vise',
        sort: 'price_asc',
        limit: 5,
      });
      assert.deepEqual(getSkus(items), getSkus(rows).reverse());
    });
  });

  describe('with more prefix matches than the limit', () => {
    test('marks the total as a floor', async () => {
      const { total, totalIsFloor } = await getData(buyer, '/products', { q: 'PX7' });
      assert.deepEqual({ total, totalIsFloor }, { total: 1000, totalIsFloor: true });
    });

    test('sorts all of them by price', async () => {
      const [cheapestSku] = await searchSkus(buyer, { q: 'PX7', sort: 'price_asc' });
      assert.equal(cheapestSku, 'PX72099');
    });
  });

  test('has the same contents after incremental updates as after rebuild-search-index', async () => {
    const part = { sku: 'G1', mfrName: 'Hydrell', isRepairPart: true };
    await importProducts(keyway, [
      { ...part, name: 'Gasket, 2"', compatibleModels: 'A-1|B-2', 'spec:Size': '2"' },
    ]);
    await importProducts(keyway, [
      {
        ...part,
        name: 'Seal, 3"',
        compatibleModels: 'B-2|C-3',
        'spec:Size': '3"',
        categoryPath: 'Seals',
      },
    ]);
    const incrementalContents = await readIndexContents();
    assert.equal((await keyway.runAdmin(['rebuild-search-index'])).code, 0);
    assert.deepEqual(await readIndexContents(), incrementalContents);
  });
});
