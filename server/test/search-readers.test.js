const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { toTermKey } = require('../services/search/storage/keys');
const { importProducts } = require('./support/catalog');
const { searchSkus, useCatalogBuyer } = require('./support/search');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

const readIndex = (callback) => keyway.dependencies.searchIndex.readIndex(callback);

async function loadTermPosting(reader, term) {
  await reader.loadPostings([toTermKey(term)]);
  return reader.getPosting(toTermKey(term));
}

describe('an index reader', () => {
  const buyer = useCatalogBuyer(keyway, [{ sku: 'G1', name: 'Grommet' }]);

  test('keeps a posting that the cache evicts', () =>
    readIndex(async (reader) => {
      const posting = await loadTermPosting(reader, 'grommet');
      reader.snapshot.postingCache.clear();
      assert.equal(posting.size, 1);
    }));

  test('keeps its sets when another reader replaces the snapshot', () =>
    readIndex(async (reader) => {
      const expectedIds = reader.inStock.toArray();
      await importProducts(keyway, [{ sku: 'A1', name: 'Anvil' }]);
      await searchSkus(buyer, { q: 'anvil' });
      assert.ok(reader.snapshot.inStock.isDisposed);
      assert.deepEqual(reader.inStock.toArray(), expectedIds);
    }));

  test('omits a product that was imported after its snapshot', () =>
    readIndex(async (reader) => {
      await importProducts(keyway, [{ sku: 'M1', name: 'Mallet' }]);
      assert.ok((await loadTermPosting(reader, 'mallet')).isEmpty);
    }));

  test('frees its sets when the callback throws', async () => {
    let posting;
    const reading = readIndex(async (reader) => {
      posting = await loadTermPosting(reader, 'grommet');
      throw new Error('callback failed');
    });
    await assert.rejects(reading, /callback failed/);
    assert.ok(posting.isDisposed);
  });

  test('answers every search of a burst that exceeds the concurrency limit', async () => {
    const searches = Array.from({ length: 30 }, () => searchSkus(buyer, { q: 'grommet' }));
    assert.deepEqual(await Promise.all(searches), Array(30).fill(['G1']));
  });
});
