const { randomUUID } = require('node:crypto');
const { applyListChange, canViewList } = require('@keyway/rules/lists');
const { AppError, notFound } = require('../../../server/utils/app-error');
const { applyChangesOnce } = require('../cart');

const getVisibleLists = (state, user) => state.lists.filter((list) => canViewList(user, list));

function getList(state, user, listId) {
  const list = getVisibleLists(state, user).find(({ id }) => id === listId);
  if (!list) throw notFound('That list');
  return list;
}

function applyChange(state, user, change) {
  const listsById = new Map(state.lists.map((list) => [list.id, list]));
  const product = state.products.get(change.sku);
  const outcome = applyListChange(listsById, change, { user, product });
  state.lists = [...listsById.values()].map((list) => ({
    updatedAt: new Date().toISOString(),
    ...list,
  }));
  return outcome;
}

function applyOrThrow(state, user, change) {
  const { code, message } = applyChange(state, user, change);
  if (code) throw new AppError(code === 'forbidden' ? 403 : 404, code, message);
}

/** Applies a `create` or `update` change, then replaces the list's items with `items` if given. */
function saveList(state, user, { items, ...change }) {
  const { listId } = change;
  applyOrThrow(state, user, change);
  if (items) {
    getList(state, user, listId).items = [];
    for (const item of items) applyOrThrow(state, user, { ...item, op: 'add', listId });
  }
  return getList(state, user, listId);
}

const omitProducts = (list) => ({
  ...list,
  items: list.items.map(({ sku, qty }) => ({ sku, qty })),
});

module.exports = {
  'GET /lists': ({ state, user }) => ({
    items: getVisibleLists(state, user).map(omitProducts),
    nextCursor: null,
  }),

  'GET /lists/:id': ({ state, user, params }) => getList(state, user, params.id),

  'POST /lists': ({ state, user, body }) =>
    saveList(state, user, { ...body, op: 'create', listId: randomUUID() }),

  'PATCH /lists/:id': ({ state, user, params, body }) =>
    saveList(state, user, { ...body, op: 'update', listId: params.id }),

  'DELETE /lists/:id': ({ state, user, params }) => {
    applyOrThrow(state, user, { op: 'delete', listId: params.id });
    return null;
  },

  'PUT /lists': ({ state, user, body: { changes } }) => {
    const outcomes = applyChangesOnce(state, changes, (change) => applyChange(state, user, change));
    const listIds = changes.map(({ listId }) => listId);
    return {
      lists: getVisibleLists(state, user).filter(({ id }) => listIds.includes(id)),
      outcomes,
    };
  },
};
