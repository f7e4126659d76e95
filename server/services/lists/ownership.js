/** Makes `toUserId` the owner of every shared list of `fromUserId`. Personal lists stay private. */
function transferSharedLists(tx, fromUserId, toUserId) {
  return tx.run(
    `UPDATE saved_lists SET owner_id = $2, updated_at = now()
     WHERE id IN (SELECT id FROM saved_lists WHERE owner_id = $1 AND shared ORDER BY id FOR UPDATE)`,
    [fromUserId, toUserId],
  );
}

module.exports = { transferSharedLists };
