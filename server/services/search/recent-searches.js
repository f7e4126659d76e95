const MAX_RECENT_SEARCHES = 10;

/** Returns the user's recent searches that contain `text`, newest first. */
async function listRecentSearches(db, userId, text = '') {
  const rows = await db.all(
    `SELECT query FROM recent_searches WHERE user_id = $1 AND strpos(lower(query), lower($2)) > 0
     ORDER BY searched_at DESC LIMIT ${MAX_RECENT_SEARCHES}`,
    [userId, text],
  );
  return rows.map((row) => row.query);
}

async function recordSearch(db, userId, query) {
  await db.run(
    `INSERT INTO recent_searches (user_id, query) VALUES ($1, $2)
     ON CONFLICT (user_id, lower(query))
       DO UPDATE SET query = excluded.query, searched_at = excluded.searched_at`,
    [userId, query],
  );
  await db.run(
    `DELETE FROM recent_searches WHERE user_id = $1 AND searched_at <= (
       SELECT searched_at FROM recent_searches WHERE user_id = $1
       ORDER BY searched_at DESC OFFSET ${MAX_RECENT_SEARCHES} LIMIT 1)`,
    [userId],
  );
}

/** Deletes the user's recent search `query`, or all of them if `query` is null. */
async function deleteRecentSearches(db, userId, query) {
  await db.run(
    'DELETE FROM recent_searches WHERE user_id = $1 AND ($2::text IS NULL OR lower(query) = lower($2))',
    [userId, query],
  );
}

module.exports = { deleteRecentSearches, listRecentSearches, recordSearch };
