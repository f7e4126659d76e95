const CONDITIONS_BY_COLUMN = {
  account_id: 'account_id = $1',
  user_id: 'user_id IN (SELECT id FROM users WHERE account_id = $1)',
  list_id: 'list_id IN (SELECT id FROM saved_lists WHERE account_id = $1)',
  quote_id: 'quote_id IN (SELECT id FROM quotes WHERE account_id = $1)',
  order_id: 'order_id IN (SELECT id FROM orders WHERE account_id = $1)',
};

// Jobs and timers write these after a request has returned.
const ASYNCHRONOUS_TABLES = ['sign_in_codes', 'recent_views'];

/** Returns the account's rows, as sorted text, from every table that has a column listed above. */
async function readAccountRows(db, accountId) {
  const columns = await db.all(
    `SELECT relname AS table_name, attname AS column_name
     FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
     WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
       AND attname = ANY($1) AND relname <> ALL($2)
     ORDER BY 1, 2`,
    [Object.keys(CONDITIONS_BY_COLUMN), ASYNCHRONOUS_TABLES],
  );
  const selects = ['SELECT t::text AS text FROM accounts t WHERE id = $1'];
  for (const { tableName, columnName } of columns) {
    selects.push(
      `SELECT '${tableName}' || t FROM ${tableName} t WHERE ${CONDITIONS_BY_COLUMN[columnName]}`,
    );
  }
  const rows = await db.all(selects.join(' UNION ALL '), [accountId]);
  return rows.map((row) => row.text).sort();
}

module.exports = { readAccountRows };
