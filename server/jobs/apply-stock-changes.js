// Finishes the stock updates of a catalog import whose process exited after it had committed.
const { applyStockChanges } = require('../services/catalog/import/write-stock');

module.exports = { run: ({ db }) => applyStockChanges(db) };
