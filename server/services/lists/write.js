// Every write loads the lists under a lock, changes them with rules/lists and stores the difference.
const { randomUUID } = require('node:crypto');
const { applyListChange, canViewList } = require('@keyway/rules/lists');
const { conflict, forbidden, notFound } = require('../../utils/app-error');
const { applyOnce } = require('../applied-changes');
const { lockCart } = require('../cart');
const { buildLines, saveLines } = require('../lines');
const { productRowsBySku } = require('../product-rows');
const { loadLists } = require('./read');

const ITEMS_TABLE = { table: 'saved_list_items', parentColumn: 'list_id' };

/** Locks the account's lists of `listIds`, in id order, and returns them in a Map by id. */
async function lockLists(tx, accountId, listIds) {
  await tx.run(
    'SELECT FROM saved_lists WHERE account_id = $1 AND id = ANY($2) ORDER BY id FOR UPDATE',
    [accountId, listIds],
  );
  const lists = await loadLists(tx, accountId, listIds);
  return new Map(lists.map((list) => [list.id, list]));
}

/** Inserts or updates `list`, whose stored items are `previousItems`. Returns the stored list. */
async function saveList(tx, list, previousItems) {
  const saved = await tx.one(
    `INSERT INTO saved_lists AS l (id, account_id, owner_id, name, shared) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO UPDATE SET owner_id = $3, name = $4, shared = $5, updated_at = now()
       WHERE l.account_id = $2
     RETURNING updated_at`,
    [list.id, list.accountId, list.ownerId, list.name, list.shared],
  );
  if (!saved) throw conflict('list_exists', 'This list already exists.');
  await saveLines(tx, ITEMS_TABLE, list.id, previousItems, list.items);
  return { ...list, ...saved };
}

const deleteListRow = (tx, listId) => tx.run('DELETE FROM saved_lists WHERE id = $1', [listId]);

/** Applies a `create`, `update` or `delete` change for a REST route, where a refusal is an error. */
function applyOrThrow(listsById, change, user) {
  const { code, message } = applyListChange(listsById, change, { user });
  if (code === 'forbidden') throw forbidden(message);
  if (code) throw notFound('That list');
}

function createList(db, user, { name, shared, items = [] }) {
  const listId = randomUUID();
  const listsById = new Map();
  applyOrThrow(listsById, { op: 'create', listId, name, shared }, user);
  return db.transaction(async (tx) => {
    const lines = await buildLines(tx, user.accountId, items, 'items');
    return saveList(tx, { ...listsById.get(listId), items: lines }, []);
  });
}

/** Updates the given fields. `items`, if given, replaces every item. */
function updateList(db, user, listId, { name, shared, items }) {
  return db.transaction(async (tx) => {
    const listsById = await lockLists(tx, user.accountId, [listId]);
    applyOrThrow(listsById, { op: 'update', listId, name, shared }, user);
    const list = listsById.get(listId);
    const lines = items ? await buildLines(tx, user.accountId, items, 'items') : list.items;
    return saveList(tx, { ...list, items: lines }, list.items);
  });
}

function deleteList(db, user, listId) {
  return db.transaction(async (tx) => {
    const listsById = await lockLists(tx, user.accountId, [listId]);
    applyOrThrow(listsById, { op: 'delete', listId }, user);
    await deleteListRow(tx, listId);
  });
}

/**
 * Applies a device's queued `changes` in order, each once. Returns their `outcomes`, and the `lists`
 * that they name and that `user` can still view.
 */
function changeLists(db, user, changes) {
  const listIds = changes.map(({ listId }) => listId);
  const skus = changes.map(({ sku }) => sku).filter(Boolean);
  return db.transaction(async (tx) => {
    await lockCart(tx, user.id);
    const previousListsById = await lockLists(tx, user.accountId, listIds);
    const productsBySku = await productRowsBySku(tx, user.accountId, skus);

    const listsById = new Map(previousListsById);
    const outcomes = await applyOnce(tx, user.id, changes, (change) =>
      applyListChange(listsById, change, { user, product: productsBySku.get(change.sku) }),
    );

    for (const listId of previousListsById.keys()) {
      if (!listsById.has(listId)) await deleteListRow(tx, listId);
    }
    const lists = [];
    for (const list of listsById.values()) {
      const previousList = previousListsById.get(list.id);
      const isChanged = list !== previousList;
      lists.push(isChanged ? await saveList(tx, list, previousList?.items ?? []) : list);
    }
    return { lists: lists.filter((list) => canViewList(user, list)), outcomes };
  });
}

module.exports = { createList, updateList, deleteList, changeLists };
