const { notFound } = require('../../../server/utils/app-error');

const CATEGORY = { id: '1', parentId: null, name: 'Fasteners', level: 1, thumbnailUrl: null };

function listProductsOnSale(state) {
  return [...state.products.values()].filter((product) => !product.discontinued);
}

module.exports = {
  'GET /products': ({ state, query: { q = '' } }) => {
    const items = listProductsOnSale(state).filter(({ sku, name }) =>
      `${sku} ${name}`.toLowerCase().includes(q.toLowerCase()),
    );
    return {
      items,
      nextCursor: null,
      total: items.length,
      facets: { categories: [], brands: [], specs: [], inStockCount: items.length },
      interpretation: { corrections: [], correctedQuery: null, droppedWords: [], isNearest: false },
    };
  },

  'GET /products/:sku': ({ state, params }) => {
    const product = state.products.get(params.sku);
    if (!product) throw notFound('That product');
    return {
      ...product,
      specs: {},
      imageUrls: [],
      thumbnailUrls: [],
      categoryPath: [CATEGORY.name],
      breadcrumbs: [{ id: CATEGORY.id, name: CATEGORY.name }],
      isRepairPart: false,
      compatibleModels: [],
      replacement: null,
    };
  },

  'POST /products/:sku/views': ({ params }) => ({ sku: params.sku }),

  'GET /categories': ({ state }) => ({
    items: [{ ...CATEGORY, productCount: listProductsOnSale(state).length }],
    nextCursor: null,
  }),

  'GET /bin-labels/:code': ({ state, params }) => {
    const label = state.binLabels.find(({ code }) => code === params.code);
    if (!label) throw notFound('That label');
    return { ...label, product: state.products.get(label.sku) };
  },
};
