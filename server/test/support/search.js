const { publishSearchIndex } = require('../../services/search/update-index');

/** Makes the products that `keyway.addProduct` wrote searchable. */
const indexProducts = (keyway) => publishSearchIndex(keyway.db);

/** Returns the `data` of a successful GET of `path` with the query string `parameters`. */
async function getData(user, path, parameters = {}) {
  const response = await user.get(path).query(parameters).expect(200);
  return response.body.data;
}

const getSkus = (items) => items.map((item) => item.sku);

/** Returns the SKUs of the first page of GET /products. */
async function searchSkus(user, parameters) {
  const { items } = await getData(user, '/products', parameters);
  return getSkus(items);
}

module.exports = { getData, getSkus, indexProducts, searchSkus };
