const { before } = require('node:test');
const { publishSearchIndex } = require('../../services/search/update-index');
const { importProducts } = require('./catalog');
const { getData } = require('./get-data');

/** Makes the products that `keyway.addProduct` wrote searchable. */
const indexProducts = (keyway) => publishSearchIndex(keyway.db);

const getSkus = (items) => items.map((item) => item.sku);

/** Returns the SKUs on the first page of GET /products, without partial matches. */
async function searchSkus(user, parameters) {
  const { items } = await getData(user, '/products', parameters);
  return getSkus(items.filter((item) => item.matchType !== 'partial'));
}

/** Returns the items of all pages. `onPage` is awaited between two pages. */
async function readAllPages(user, path, parameters, onPage = () => {}) {
  let page = await getData(user, path, parameters);
  const items = [...page.items];
  while (page.nextCursor) {
    await onPage(page);
    page = await getData(user, path, { ...parameters, cursor: page.nextCursor });
    items.push(...page.items);
  }
  return items;
}

/** Imports `rows` before the tests of the enclosing suite. Returns a buyer, filled in by then. */
function useCatalogBuyer(keyway, rows) {
  const buyer = {};
  before(async () => {
    await importProducts(keyway, rows);
    Object.assign(buyer, await keyway.addUser());
  });
  return buyer;
}

module.exports = { getSkus, indexProducts, readAllPages, searchSkus, useCatalogBuyer };
