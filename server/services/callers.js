const { setImmediate: waitForNextTurn } = require('node:timers/promises');

// Reads the user of each session and counts the request against the user's rate limit. `cart_tag`
// changes whenever the cart would read differently, so an unchanged poll needs no other query.
const ADMIT_SQL = `
  WITH caller AS (
    SELECT request.position, member.*
    FROM json_array_elements_text($1) WITH ORDINALITY AS request (session_id, position)
    CROSS JOIN LATERAL (
      SELECT u.id, u.account_id, u.role, u.name, u.email,
             md5(concat_ws('.', u.id, c.revision, a.revision, (SELECT version FROM catalog_state),
                           u.default_address_id, a.default_address_id)) AS cart_tag
      FROM sessions s
      JOIN users u ON u.id = s.user_id AND u.removed_at IS NULL
      JOIN accounts a ON a.id = u.account_id
      JOIN carts c ON c.user_id = u.id
      WHERE s.id = request.session_id::uuid
      -- The limit keeps this an index lookup per request, not a hash join of whole tables.
      LIMIT 1
    ) member
  ), counted AS (
    -- Rows are locked in user id order, so concurrent batches cannot deadlock.
    INSERT INTO request_counts AS r
    SELECT id, now() + interval '1 minute', count(*) FROM caller GROUP BY id ORDER BY id
    ON CONFLICT (user_id) DO UPDATE SET
      requests = excluded.requests + CASE WHEN r.window_ends_at > now() THEN r.requests ELSE 0 END,
      window_ends_at = CASE WHEN r.window_ends_at > now() THEN r.window_ends_at
                            ELSE excluded.window_ends_at END
    RETURNING user_id, requests
  )
  SELECT caller.*,
         requests + 1 - row_number() OVER (PARTITION BY id ORDER BY position DESC) AS request_count
  FROM caller JOIN counted ON user_id = id`;

/**
 * Returns `admitCaller(sessionId)`, which resolves to the session's user with `cartTag` and
 * `requestCount` (this minute's, including this request), or to undefined if the session has ended.
 *
 * The calls of one event loop turn share one query. Nothing is cached, and the query starts after
 * each of its requests arrived, so a removal or a role change applies to the next request.
 */
function createCallerAdmitter(db) {
  let sessionIds = [];
  let pendingCallers;

  async function queryCallers() {
    await waitForNextTurn();
    const batch = sessionIds;
    sessionIds = [];
    const rows = await db.all(ADMIT_SQL, [JSON.stringify(batch)]);
    return new Map(rows.map(({ position, ...caller }) => [position, caller]));
  }

  return async function admitCaller(sessionId) {
    sessionIds.push(sessionId);
    const position = sessionIds.length;
    if (position === 1) pendingCallers = queryCallers();
    return (await pendingCallers).get(position);
  };
}

module.exports = { createCallerAdmitter };
