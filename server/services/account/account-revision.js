/**
 * Runs `work(tx)` in a transaction that first increments the revision of the account `accountId`.
 * That invalidates the ETags of the account's carts and label caches, and locks the account's row,
 * which serializes these transactions.
 */
function reviseAccount(db, accountId, work) {
  return db.transaction(async (tx) => {
    await tx.run('UPDATE accounts SET revision = revision + 1 WHERE id = $1', [accountId]);
    return work(tx);
  });
}

module.exports = { reviseAccount };
