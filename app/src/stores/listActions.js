// What screens do to lists. `items` are `{ product, qty }`.
import { randomUUID } from 'expo-crypto';
import { plural } from '@keyway/rules/format';
import { changeList } from './lists';
import { showError, showRemovalToast } from './toast';

const toAddChange = ({ product, qty }) => ({ op: 'add', product, qty });

/** Resolves to the new list's `{ id, name }`. */
export async function createList({ name, shared }, items = []) {
  const list = { id: randomUUID(), name: name.trim() };
  await changeList(list, [{ op: 'create', name: list.name, shared }, ...items.map(toAddChange)]);
  return list;
}

/** Sends only the fields that differ from `list`, so another member's change to the other one stays. */
export function updateList(list, { name, shared }) {
  const change = { op: 'update' };
  if (name.trim() !== list.name) change.name = name.trim();
  if (shared !== list.shared) change.shared = shared;
  return changeList(list, [change]);
}

export const deleteList = (list) => changeList(list, [{ op: 'delete' }]);

/** Rejects if the rules refuse any item. The other items are still added. */
export async function addListItems(list, items) {
  const outcomes = await changeList(list, items.map(toAddChange));
  const refusals = outcomes.filter(({ status }) => status === 'refused');
  if (refusals.length > 0) {
    throw new Error(
      `${plural(refusals.length, 'item')} could not be saved. ${refusals[0].message}`,
    );
  }
}

export const setListItemQty = (list, product, qty) =>
  changeList(list, [{ op: 'set', product, qty }]).catch(showError);

export async function removeListItem(list, item) {
  try {
    await changeList(list, [{ op: 'remove', product: item.product }]);
    showRemovalToast(item.product, () => addListItems(list, [item]).catch(showError));
  } catch (error) {
    showError(error);
  }
}
