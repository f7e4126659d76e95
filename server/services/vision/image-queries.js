const { randomUUID } = require('node:crypto');
const fs = require('node:fs/promises');
const path = require('node:path');
const { PHOTO_RETENTION_DAYS } = require('@keyway/rules/photo');

const DELETE_BATCH_SIZE = 500;

/** No route serves this directory. */
const getPhotoPath = (settings, photoKey) => path.join(settings.mediaDir, 'photos', photoKey);

/** Stores the ImageQuery and its `jpeg`, and returns its id. */
async function recordImageQuery({ db, settings }, { userId, jpeg, resultSkus }) {
  const photoKey = `${randomUUID()}.jpg`;
  // The row is written first: a file without a row would never be deleted.
  const { id } = await db.one(
    'INSERT INTO image_queries (user_id, photo_key, result_skus) VALUES ($1, $2, $3) RETURNING id',
    [userId, photoKey, resultSkus],
  );
  const photoPath = getPhotoPath(settings, photoKey);
  await fs.mkdir(path.dirname(photoPath), { recursive: true });
  await fs.writeFile(photoPath, jpeg, { mode: 0o600 });
  return id;
}

async function deleteExpiredPhotos({ db, settings }) {
  let queries;
  do {
    queries = await db.all(
      `SELECT id, photo_key FROM image_queries
       WHERE photo_key IS NOT NULL AND created_at < now() - make_interval(days => $1)
       LIMIT ${DELETE_BATCH_SIZE}`,
      [PHOTO_RETENTION_DAYS],
    );
    for (const { photoKey } of queries) {
      await fs.rm(getPhotoPath(settings, photoKey), { force: true });
    }
    const queryIds = queries.map((query) => query.id);
    await db.run('UPDATE image_queries SET photo_key = NULL WHERE id = ANY($1)', [queryIds]);
  } while (queries.length === DELETE_BATCH_SIZE);
}

module.exports = { recordImageQuery, deleteExpiredPhotos };
