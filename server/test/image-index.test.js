const assert = require('node:assert/strict');
const { test } = require('node:test');
const { importProductsWithImages } = require('./support/photos');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

test('an import stores one vector for each distinct image', async () => {
  await importProductsWithImages(keyway, [
    { sku: 'W1', name: 'Flat Washer, 1/4"', shapeName: 'washer' },
    { sku: 'W2', name: 'Flat Washer, 1/2"', shapeName: 'washer' },
    { sku: 'M1', name: 'Rubber Mallet', shapeName: 'mallet' },
  ]);
  assert.equal((await keyway.db.all('SELECT FROM image_vectors')).length, 2);
});
