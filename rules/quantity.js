const { formatCount } = require('./format');
const { MAX_QTY } = require('./limits');

const QTY_MESSAGE = `Enter a whole number from 1 to ${formatCount(MAX_QTY)}.`;

const isQty = (value) => Number.isInteger(value) && value >= 1 && value <= MAX_QTY;

/** The quantity that a person typed ("12", "1,200"), or null when it is not one. */
function parseQty(text) {
  const typed = text.trim();
  if (!/^(\d+|[1-9],\d{3})$/.test(typed)) return null;
  const qty = Number(typed.replace(',', ''));
  return isQty(qty) ? qty : null;
}

/** The most of `qty` that makes whole packs. */
const wholePacks = (qty, packQty) => qty - (qty % packQty);

/** Rounds up to whole packs, stopping under the limit. `notice` says why the quantity changed. */
function roundToPack(wanted, packQty) {
  const most = wholePacks(MAX_QTY, packQty);
  if (wanted > most) {
    return {
      qty: most,
      notice: `Stopped at ${formatCount(most)}, the most that one line can hold.`,
    };
  }
  const qty = Math.ceil(wanted / packQty) * packQty;
  if (qty === wanted) return { qty };
  return { qty, notice: `Rounded up to ${formatCount(qty)}: sold in ${formatCount(packQty)}s.` };
}

module.exports = { QTY_MESSAGE, isQty, parseQty, wholePacks, roundToPack };
