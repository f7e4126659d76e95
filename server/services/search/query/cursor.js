// A cursor holds the last product's `rank` and `id`, and the inputs of ranking that could otherwise
// change between two pages: `stockTransactionId`, `clauseWeights` and `leadingIds`.
const { invalid } = require('../../../utils/app-error');

const CURSOR_FORMAT = /^-?(\d{1,15},){3};(\d{1,4},)*;(\d{1,10},)*$/;

function encodeCursor({ rank, id, stockTransactionId, clauseWeights, leadingIds }) {
  const lists = [[rank, id, stockTransactionId], clauseWeights, leadingIds];
  const sections = lists.map((values) => values.map((value) => `${value},`).join(''));
  return Buffer.from(sections.join(';')).toString('base64url');
}

const parseSection = (section) => section.split(',').slice(0, -1).map(Number);

/** The inverse of `encodeCursor`. Throws a 400 error if `cursor` is malformed. */
function decodeCursor(cursor) {
  const text = Buffer.from(cursor, 'base64url').toString();
  if (!CURSOR_FORMAT.test(text)) {
    throw invalid('cursor', 'This page link is not valid. Search again.');
  }
  const [position, clauseWeights, leadingIds] = text.split(';').map(parseSection);
  const [rank, id, stockTransactionId] = position;
  return { rank, id, stockTransactionId, clauseWeights, leadingIds };
}

module.exports = { decodeCursor, encodeCursor };
