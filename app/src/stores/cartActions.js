// What screens do to the cart, each with its toast.
import { formatCount, plural } from '@keyway/rules/format';
import { changeCart } from './cart';
import { showError, showToast } from './toast';

/** Resolves to the outcomes, or to null if the device could not store the changes. */
const tryChanges = (changes) =>
  changeCart(changes).catch((error) => {
    showError(error);
    return null;
  });

function describeAdds(added, skipped) {
  if (added.length === 0)
    return skipped.length === 1 ? skipped[0].message : `Nothing was added. ${skipped[0].message}`;
  if (added.length === 1 && skipped.length === 0) {
    const [{ addedQty, notice, product }] = added;
    return [addedQty > 0 && `Added ${formatCount(addedQty)} × ${product.name}.`, notice]
      .filter(Boolean)
      .join(' ');
  }
  const adjusted = added.filter(({ notice }) => notice).length;
  return [
    `Added ${plural(added.length, 'item')} to the cart.`,
    adjusted > 0 &&
      `${plural(adjusted, 'quantity was', 'quantities were')} rounded to whole packs.`,
    skipped.length > 0 && `${formatCount(skipped.length)} could not be added.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * Adds items of `{ product, qty, id? }`, and offers to undo that. An item that brings its own change
 * id is added once, however often this is called. Resolves as `tryChanges` does.
 */
export async function addToCart(items) {
  const outcomes = await tryChanges(
    items.map(({ product, qty, id }) => ({ op: 'add', product, qty, id })),
  );
  if (!outcomes?.length) return outcomes;

  const results = outcomes.map((outcome, index) => ({ ...outcome, product: items[index].product }));
  const added = results.filter(({ status }) => status === 'applied');
  const skipped = results.filter(({ status }) => status === 'refused');
  const undo = () =>
    tryChanges(added.map(({ product, ...undone }) => ({ op: 'undo', product, undone })));
  showToast(
    describeAdds(added, skipped),
    added.length > 0 ? { action: { title: 'Undo', onPress: undo } } : { tone: 'error' },
  );
  return outcomes;
}

export const setLineQty = ({ product, quoteId }, qty) =>
  tryChanges([{ op: 'set', product, quoteId, qty }]);

export async function removeLines(lines) {
  if (
    !(await tryChanges(lines.map(({ product, quoteId }) => ({ op: 'remove', product, quoteId }))))
  )
    return;
  // A quoted line comes back from its quote, and a discontinued one not at all.
  const restorable = lines.every(({ product, quoteId }) => !quoteId && !product.discontinued);
  const restore = () => tryChanges(lines.map(({ product, qty }) => ({ op: 'add', product, qty })));
  showToast(
    `Removed ${lines.length === 1 ? lines[0].product.name : plural(lines.length, 'item')}.`,
    {
      action: restorable ? { title: 'Undo', onPress: restore } : undefined,
    },
  );
}
