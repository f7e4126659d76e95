// A cursor holds the last product's `rank` and `id`, and the inputs of ranking that can change
// between two pages: `stockTransactionId` (see availability.js) and `clauseWeights`.
const { invalid } = require('../../../utils/app-error');

const CURSOR_FORMAT = /^-?\d{1,15}(,\d{1,15}){2}(,\d{1,4})*$/;

function encodeCursor({ rank, id, stockTransactionId, clauseWeights }) {
  const values = [rank, id, stockTransactionId, ...clauseWeights];
  return Buffer.from(values.join(',')).toString('base64url');
}

/** The inverse of `encodeCursor`. Throws a 400 error if `cursor` is malformed. */
function decodeCursor(cursor) {
  const text = Buffer.from(cursor, 'base64url').toString();
  if (!CURSOR_FORMAT.test(text))
    throw invalid('cursor', 'This page link is not valid. Search again.');
  const [rank, id, stockTransactionId, ...clauseWeights] = text.split(',').map(Number);
  return { rank, id, stockTransactionId, clauseWeights };
}

module.exports = { decodeCursor, encodeCursor };
