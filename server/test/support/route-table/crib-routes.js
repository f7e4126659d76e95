const { addBinLabel } = require('../crib');
const { SKU, generateCode } = require('./fixtures');

const LABEL_FIELDS = { sku: SKU, defaultQty: 6, location: 'Aisle 1' };

const addLabel = ({ keyway, account, user }) =>
  addBinLabel(keyway, user, { sku: SKU, location: account.marker });

const buildUpload = (csv) => ({
  file: { field: 'file', name: 'table.csv', content: Buffer.from(csv) },
});

module.exports = {
  'GET /bin-labels': { prepare: () => ({ query: { q: 'screw', sku: SKU, cursor: '0' } }) },
  'POST /bin-labels': {
    status: 201,
    prepare: () => ({ body: { ...LABEL_FIELDS, code: generateCode('BL') } }),
  },
  'POST /bin-labels/import': {
    access: 'admin',
    prepare: () =>
      buildUpload(`Code,SKU,Quantity,Location\nBL-1,${SKU},6,Aisle 1\n,${SKU},2,Aisle 2`),
  },
  'GET /bin-labels/:code': {
    outsiderStatus: 404,
    prepare: async (context) => ({ params: await addLabel(context) }),
  },
  'PATCH /bin-labels/:code': {
    outsiderStatus: 404,
    prepare: async (context) => ({ params: await addLabel(context), body: LABEL_FIELDS }),
  },
  'DELETE /bin-labels/:code': {
    outsiderStatus: 404,
    prepare: async (context) => ({ params: await addLabel(context) }),
  },
  'GET /bin-label-sheets': {
    outsiderStatus: 404,
    prepare: async (context) => ({
      query: { code: [(await addLabel(context)).code], q: '', start: '2' },
    }),
  },
  'POST /scan/lookup': {
    prepare: async (context) => ({
      body: { codes: [(await addLabel(context)).code, SKU, '04252614'] },
    }),
  },
  'GET /scan/snapshot': { prepare: () => ({ headers: { 'If-None-Match': 'W/"1"' } }) },
  'GET /scan/on-order': {},
  'POST /quick-order/validate': {
    prepare: () => ({ body: { text: `Part,Qty\n${SKU},2\nZZZ,1` } }),
  },
  'POST /quick-order/lookup': { prepare: () => ({ body: { numbers: [SKU, '145017'] } }) },
  'GET /part-numbers': { prepare: () => ({ query: { q: 'screw', cursor: '0' } }) },
  'POST /part-numbers/import': {
    access: 'admin',
    prepare: () => buildUpload('Your part number,SKU\nOWN-1,A200'),
  },
  'PUT /part-numbers/:number': {
    prepare: () => ({ params: { number: 'OWN-2' }, body: { sku: 'A200' } }),
  },
  'DELETE /part-numbers/:number': {
    outsiderStatus: 404,
    async prepare({ user }) {
      const number = generateCode('OWN');
      await user.put(`/part-numbers/${number}`, { sku: 'A200' }).expect(200);
      return { params: { number } };
    },
  },
};
