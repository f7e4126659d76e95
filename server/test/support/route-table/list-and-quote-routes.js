const { randomUUID } = require('node:crypto');
const { addList } = require('../lists');
const { addQuote } = require('../quotes');
const { SKU } = require('./fixtures');

const LINES = [{ sku: SKU, qty: 2 }];
const LIST_BODY = { name: 'Spares', shared: true, items: LINES };
const QUOTE_BODY = { note: 'Annual volume', lines: LINES };
const LINE_CHANGES = [
  { op: 'add', sku: 'A200', qty: 1 },
  { op: 'set', sku: 'A200', qty: 5 },
  { op: 'remove', sku: SKU },
];

const assignChangeIds = (changes) => changes.map((change) => ({ ...change, id: randomUUID() }));

const addSharedList = ({ keyway, account, user }) =>
  addList(keyway, user, { ...LIST_BODY, name: account.marker });

const addQuoteInStatus = ({ keyway, account, user }, status) =>
  addQuote(keyway, user, { status, lines: LINES, note: account.marker });

async function prepareListChanges(context) {
  const { id: listId } = await addSharedList(context);
  const changes = [
    { op: 'create', listId: randomUUID(), name: 'New list', shared: false },
    { op: 'update', listId, name: 'Renamed list', shared: true },
    ...LINE_CHANGES.map((change) => ({ ...change, listId })),
    { op: 'delete', listId: (await addSharedList(context)).id },
  ];
  return { body: { changes: assignChangeIds(changes) } };
}

/** The entry for a route that takes the id of a list. */
const createListEntry = (body) => ({
  outsiderStatus: 404,
  prepare: async (context) => ({ params: await addSharedList(context), body }),
});

/** The entry for a route that takes the id of a quote in `quoteStatus`. */
const createQuoteEntry = (quoteStatus, body) => ({
  outsiderStatus: 404,
  prepare: async (context) => ({ params: await addQuoteInStatus(context, quoteStatus), body }),
});

module.exports = {
  'GET /lists': { prepare: () => ({ query: { cursor: '00000000-0000-0000-0000-000000000000' } }) },
  'POST /lists': { status: 201, prepare: () => ({ body: LIST_BODY }) },
  'PUT /lists': { prepare: prepareListChanges },
  'GET /lists/:id': createListEntry(),
  'PATCH /lists/:id': createListEntry(LIST_BODY),
  'DELETE /lists/:id': createListEntry(),
  'GET /quotes': { prepare: () => ({ query: { status: 'draft', cursor: '999999' } }) },
  'POST /quotes': {
    status: 201,
    prepare: () => ({ body: { ...QUOTE_BODY, draftId: randomUUID() } }),
  },
  'GET /quotes/:id': createQuoteEntry('priced'),
  'PATCH /quotes/:id': createQuoteEntry('draft', QUOTE_BODY),
  'DELETE /quotes/:id': createQuoteEntry('draft'),
  'PUT /quotes/:id/lines': {
    outsiderStatus: 404,
    prepare: async (context) => ({
      params: await addQuoteInStatus(context, 'draft'),
      body: { changes: assignChangeIds(LINE_CHANGES) },
    }),
  },
  'POST /quotes/:id/submit': createQuoteEntry('draft'),
  'POST /quotes/:id/convert': createQuoteEntry('priced'),
  'POST /quotes/:id/copy': { ...createQuoteEntry('declined'), status: 201 },
};
