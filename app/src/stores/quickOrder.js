import { formatCount } from '@keyway/rules/format';
import { MAX_QUICK_ORDER_ROWS } from '@keyway/rules/limits';
import { MAX_LIST_CHARS, parsePartList } from '@keyway/rules/quick-order/parse';
import { filterByCartCapacity, moveToCart, recoverOutbox, saveDraft } from './cartOutbox';
import { registerSyncTask } from './syncTasks';
import { createUserStore } from './userStore';

const MIN_ROW_COUNT = 5;
const MAX_STORED_ROWS = 1000;

export const isBlankRow = ({ number, qtyText }) => number.trim() === '' && qtyText.trim() === '';

const getNextRowId = (rows) => Math.max(0, ...rows.map(({ id }) => id)) + 1;

/** Appends blank rows, so that there is one to type in until the row limit is reached. */
function padRows(rows) {
  const needsBlankRow =
    rows.length < MIN_ROW_COUNT || (rows.length < MAX_QUICK_ORDER_ROWS && !isBlankRow(rows.at(-1)));
  if (!needsBlankRow) return rows;
  return padRows([...rows, { id: getNextRowId(rows), number: '', qtyText: '' }]);
}

/** `rows` are those of `parsePartList` with an `id`. Rows past the limit wait for a free position. */
export const useQuickOrder = createUserStore('quick-order', {
  rows: padRows([]),
  pastedText: '',
  outbox: [],
});

const saveRows = (rows) => saveDraft(useQuickOrder, { rows: padRows(rows) });

/** `changes` holds `number`, `qtyText` or both. An edit discards the parser's other readings. */
export function updateRow(rowId, changes) {
  const rows = useQuickOrder.getState().rows.map((row) => {
    const { id, number, qtyText } = row;
    return id === rowId ? { id, number, qtyText, ...changes } : row;
  });
  return saveRows(rows);
}

export function removeRow(rowId) {
  return saveRows(useQuickOrder.getState().rows.filter(({ id }) => id !== rowId));
}

export const clearRows = () => saveRows([]);

export function setPastedText(text) {
  // One character past the limit is kept, so that `appendPartList` refuses the text.
  return saveDraft(useQuickOrder, { pastedText: text.slice(0, MAX_LIST_CHARS + 1) });
}

/** Parses `text` and appends its rows. Throws an Error with a user-facing message if it cannot. */
export function appendPartList(text) {
  const tooLongMessage = `This list is too long. Quick order holds up to ${formatCount(MAX_STORED_ROWS)} rows.`;
  if (text.includes('\0')) throw new Error('This is not a CSV file. Save it as "CSV UTF-8".');
  if (text.length > MAX_LIST_CHARS) throw new Error(tooLongMessage);

  const { rows } = useQuickOrder.getState();
  const firstId = getNextRowId(rows);
  const newRows = parsePartList(text).map((row, index) => ({ ...row, id: firstId + index }));
  if (newRows.length === 0) throw new Error('There are no part numbers in this list.');

  const allRows = [...rows.filter((row) => !isBlankRow(row)), ...newRows];
  if (allRows.length > MAX_STORED_ROWS) throw new Error(tooLongMessage);
  saveRows(allRows);
}

/**
 * Moves the matched rows to the cart. `resultsByRowId` and `totalsBySku` come from `useRowResults`.
 * Resolves to `{ movedCount, excessCount }`, or to null if the device is out of storage.
 */
export async function addValidRows({ resultsByRowId, totalsBySku }) {
  const { rows } = useQuickOrder.getState();
  const getMatchedSku = ({ id }) => {
    const result = resultsByRowId.get(id);
    return result?.status === 'matched' ? result.sku : null;
  };
  // Reading the SKUs from the current rows makes a second press a no-op.
  const skus = new Set(rows.filter((row) => !isBlankRow(row)).map(getMatchedSku));
  const items = [...totalsBySku.values()].filter(({ product }) => skus.has(product.sku));
  const movedItems = filterByCartCapacity(items);
  const movedSkus = new Set(movedItems.map(({ product }) => product.sku));
  const remainingRows = rows.filter(
    (row) => !isBlankRow(row) && !movedSkus.has(getMatchedSku(row)),
  );

  if (!(await moveToCart(useQuickOrder, movedItems, { rows: padRows(remainingRows) }))) return null;
  return { movedCount: movedItems.length, excessCount: items.length - movedItems.length };
}

registerSyncTask(() => recoverOutbox(useQuickOrder));
