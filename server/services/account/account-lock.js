/** Serializes changes to one account's members and addresses until the transaction ends. */
const lockAccount = (tx, accountId) =>
  tx.run('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [accountId]);

module.exports = { lockAccount };
