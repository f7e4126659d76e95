/**
 * Who a session belongs to, read afresh so that a removal or a new role counts at once. The same
 * round trip counts the request against the rate limit and reads `cartTag`, which changes whenever
 * the cart would read differently. An unchanged cart poll therefore costs this one query.
 */
const admitCaller = (db, sessionId) =>
  db.one(
    `WITH caller AS (
       SELECT u.id, u.account_id, u.role, u.name, u.email,
              md5(concat_ws('.', u.id, c.revision, a.revision, (SELECT version FROM catalog_state),
                            u.default_address_id, a.default_address_id)) AS cart_tag
       FROM sessions s
       JOIN users u ON u.id = s.user_id AND u.removed_at IS NULL
       JOIN accounts a ON a.id = u.account_id
       JOIN carts c ON c.user_id = u.id
       WHERE s.id = $1
     ), counted AS (
       INSERT INTO request_counts AS r SELECT id, now() + interval '1 minute', 1 FROM caller
       ON CONFLICT (user_id) DO UPDATE SET
         requests = CASE WHEN r.window_ends_at > now() THEN r.requests + 1 ELSE 1 END,
         window_ends_at = CASE WHEN r.window_ends_at > now() THEN r.window_ends_at
                               ELSE excluded.window_ends_at END
       RETURNING requests
     )
     SELECT caller.*, counted.requests FROM caller, counted`,
    [sessionId],
  );

module.exports = { admitCaller };
