const { drawPart } = require('../photos');
const { getData } = require('../get-data');
const { SKU } = require('./fixtures');

const REPAIR_PART_QUERY = { manufacturer: 'Acme', q: 'PX-40', cursor: '' };

const getCategoryId = async (user) => (await getData(user, `/products/${SKU}`)).categoryId;

async function prepareSearch({ user }) {
  const query = {
    q: 'hex screw 3/8-16',
    category: await getCategoryId(user),
    brand: ['Acme'],
    spec: ['Length:1"', 'Length:2"'],
    inStock: 'true',
    featured: 'true',
    sort: 'relevance',
    limit: '1',
  };
  const { nextCursor } = await getData(user, '/products', query);
  return { query: { ...query, cursor: nextCursor } };
}

module.exports = {
  'GET /home': {},
  'GET /frequent': {},
  'GET /products': { prepare: prepareSearch },
  'GET /products/:sku': { prepare: () => ({ params: { sku: SKU } }) },
  'GET /products/:sku/sizes': { prepare: () => ({ params: { sku: SKU } }) },
  'POST /products/:sku/views': { prepare: () => ({ params: { sku: SKU } }) },
  'GET /categories': {
    prepare: async ({ user }) => ({
      query: { parentId: await getCategoryId(user), maxLevel: '4' },
    }),
  },
  'GET /categories/:id': {
    prepare: async ({ user }) => ({ params: { id: await getCategoryId(user) } }),
  },
  'GET /suggestions': {
    async prepare({ account, user }) {
      await user.post('/suggestions/recent', { q: `hex screw ${account.marker}` }).expect(200);
      return { query: { q: 'hex scr' } };
    },
  },
  'POST /suggestions/recent': { prepare: () => ({ body: { q: 'hex screw' } }) },
  'DELETE /suggestions/recent': { prepare: () => ({ query: { q: 'hex screw' } }) },
  'GET /repair-parts': { prepare: () => ({ query: REPAIR_PART_QUERY }) },
  'GET /repair-parts/models': { prepare: () => ({ query: REPAIR_PART_QUERY }) },
  'GET /repair-parts/manufacturers': { prepare: () => ({ query: { q: 'acme', cursor: 'A' } }) },
  'POST /image-search': {
    prepare: async () => ({
      file: { field: 'photo', name: 'photo.png', content: await drawPart('washer') },
    }),
  },
};
