const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { getData } = require('./support/get-data');
const { getSkus, useCatalogBuyer } = require('./support/search');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

describe('GET /suggestions', () => {
  const buyer = useCatalogBuyer(keyway, [
    { sku: 'V100', name: 'Ball Valve, 1/2"', categoryPath: 'Plumbing > Valves' },
    { sku: 'V200', name: 'Ball Valve, 3/4"', categoryPath: 'Plumbing > Valves' },
    { sku: 'B100', name: 'Ball Bearing, 17 mm', mfrName: 'Rotalis', categoryPath: 'Bearings' },
    { sku: 'S100', name: 'Socket Head Screw, 8 mm' },
    { sku: 'S200', name: 'Flat Head Socket Screw, 6 mm' },
  ]);
  const getSuggestions = (q) => getData(buyer, '/suggestions', { q });

  const phraseCases = [
    ['completes a phrase', 'Ball V', 'ball valve'],
    ['puts the most frequent phrase first', 'bal', 'ball valve'],
    ['completes a brand', 'rota', 'rotalis'],
    ['offers only phrases that occur with the leading size', '17mm ba', '17mm ball bearing'],
    ['offers a spelling correction', 'ball vavle', 'ball valve'],
  ];
  for (const [title, q, expectedPhrase] of phraseCases) {
    test(title, async () => {
      assert.equal((await getSuggestions(q)).phrases[0], expectedPhrase);
    });
  }

  test('omits a phrase whose words the leading size has only in another order', async () => {
    assert.deepEqual((await getSuggestions('8mm sock')).phrases, ['8mm socket head screw']);
  });

  test('suggests a category by the start of its name', async () => {
    const [{ path, count }] = (await getSuggestions('plu')).categories;
    assert.deepEqual({ path, count }, { path: ['Plumbing'], count: 2 });
  });

  test('suggests the products of the completed phrase', async () => {
    assert.deepEqual(getSkus((await getSuggestions('ball be')).products), ['B100']);
  });

  test('suggests a product by the start of its SKU', async () => {
    assert.deepEqual(getSkus((await getSuggestions('v20')).products), ['V200']);
  });
});

describe('recent searches', () => {
  async function addUserWithSearches(queries) {
    const user = await keyway.addUser();
    for (const q of queries) await user.post('/suggestions/recent', { q }).expect(200);
    return user;
  }
  const getRecent = async (user, q) => (await getData(user, '/suggestions', { q })).recent;

  test('are listed newest first, without duplicates', async () => {
    const user = await addUserWithSearches(['nut', 'valve', 'NUT']);
    assert.deepEqual(await getRecent(user), ['NUT', 'valve']);
  });

  test('are filtered by q', async () => {
    const user = await addUserWithSearches(['hex nut', 'valve']);
    assert.deepEqual(await getRecent(user, 'Nu'), ['hex nut']);
  });

  test('are limited to the latest 10', async () => {
    const user = await addUserWithSearches([...'abcdefghijk']);
    assert.deepEqual(await getRecent(user), [...'kjihgfedcb']);
  });

  test('are not visible to another member of the account', async () => {
    const { account } = await addUserWithSearches(['nut']);
    assert.deepEqual(await getRecent(await keyway.addUser({ account })), []);
  });

  test('DELETE with q removes one', async () => {
    const user = await addUserWithSearches(['nut', 'valve']);
    await user.delete('/suggestions/recent?q=nut').expect(200);
    assert.deepEqual(await getRecent(user), ['valve']);
  });

  test('DELETE without q removes all', async () => {
    const user = await addUserWithSearches(['nut', 'valve']);
    await user.delete('/suggestions/recent').expect(200);
    assert.deepEqual(await getRecent(user), []);
  });
});
