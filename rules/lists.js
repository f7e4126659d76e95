// Permissions and changes of saved lists. The server runs this to store a change, and the app runs
// it to show a queued change before the server has it.
const { LINE_OPS, applyLineChange } = require('./lines');
const { applied, refused } = require('./outcome');

const LIST_OPS = ['create', 'update', 'delete', ...LINE_OPS];

/** `list` must belong to the account of `user`. An admin cannot view a member's personal list. */
const canViewList = (user, list) => list.shared || list.ownerId === user.id;

const canEditList = (user, list) =>
  list.ownerId === user.id || (list.shared && user.role === 'admin');

function createList(listsById, { listId, name, shared }, user) {
  if (listsById.has(listId)) return refused('list_exists', 'This list already exists.');
  listsById.set(listId, {
    id: listId,
    accountId: user.accountId,
    ownerId: user.id,
    ownerName: user.name,
    name,
    shared: shared ?? false,
    items: [],
  });
  return applied();
}

/**
 * Applies `change`, `{ op, listId, name?, shared?, sku?, qty? }`, to the Map `listsById` on behalf of
 * `user`, and returns its outcome. A changed list is replaced in the Map, never mutated.
 */
function applyListChange(listsById, change, { user, product }) {
  if (change.op === 'create') return createList(listsById, change, user);

  const list = listsById.get(change.listId);
  if (!list || !canViewList(user, list)) {
    return refused('not_found', 'This list was deleted or is no longer shared.');
  }
  if (!canEditList(user, list)) {
    return refused('forbidden', 'Only the owner or an admin can change a shared list.');
  }

  if (change.op === 'delete') {
    listsById.delete(list.id);
    return applied();
  }
  if (change.op === 'update') {
    const name = change.name ?? list.name;
    const shared = change.shared ?? list.shared;
    listsById.set(list.id, { ...list, name, shared });
    return applied();
  }
  const { lines, outcome } = applyLineChange(list.items, change, product);
  if (outcome.status === 'applied') listsById.set(list.id, { ...list, items: lines });
  return outcome;
}

module.exports = { LIST_OPS, canViewList, canEditList, applyListChange };
