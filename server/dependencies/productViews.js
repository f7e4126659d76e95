const FLUSH_INTERVAL_MS = 1000;
const MAX_VIEWS_PER_USER = 20;

/** Prepends each user's SKUs to their stored ones. Rows are locked in user id order. */
function saveViews(db, skusByUserId) {
  const rows = [...skusByUserId].map(([userId, skus]) => ({ user_id: userId, skus }));
  return db.run(
    `INSERT INTO recent_views AS v
     SELECT * FROM jsonb_to_recordset($1) AS (user_id uuid, skus text[]) ORDER BY user_id
     ON CONFLICT (user_id) DO UPDATE SET skus = (
       excluded.skus || ARRAY(SELECT sku FROM unnest(v.skus) sku WHERE sku <> ALL(excluded.skus))
     )[1:${MAX_VIEWS_PER_USER}]`,
    [JSON.stringify(rows)],
  );
}

/**
 * Buffers product views in memory and writes them in one statement per interval, so the product
 * page makes no write. A crash loses one interval of views, which only affects Home's suggestions.
 */
module.exports = function createViewRecorder({ db, log }) {
  let skusByUserId = new Map();
  let lastWrite = Promise.resolve();

  function recordView(userId, sku) {
    const otherSkus = (skusByUserId.get(userId) ?? []).filter((viewedSku) => viewedSku !== sku);
    skusByUserId.set(userId, [sku, ...otherSkus].slice(0, MAX_VIEWS_PER_USER));
  }

  /** Writes the buffer after any write in progress. Never rejects. */
  function flushViews() {
    if (skusByUserId.size > 0) {
      const batch = skusByUserId;
      skusByUserId = new Map();
      lastWrite = lastWrite
        .then(() => saveViews(db, batch))
        .catch((error) => log.error(`Failed to save product views: ${error.message}`));
    }
    return lastWrite;
  }

  /** The SKUs that `userId` viewed, most recent first, including this process's buffered ones. */
  async function getViewedSkus(userId) {
    const bufferedSkus = skusByUserId.get(userId) ?? [];
    await lastWrite;
    const stored = await db.one('SELECT skus FROM recent_views WHERE user_id = $1', [userId]);
    return [...new Set([...bufferedSkus, ...(stored?.skus ?? [])])].slice(0, MAX_VIEWS_PER_USER);
  }

  const timer = setInterval(flushViews, FLUSH_INTERVAL_MS).unref();

  function close() {
    clearInterval(timer);
    return flushViews();
  }

  return { recordView, getViewedSkus, close };
};
