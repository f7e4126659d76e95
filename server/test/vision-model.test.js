// Runs the learned model in VISION_MODEL_DIR. The suite is skipped if none is installed.
const assert = require('node:assert/strict');
const { existsSync } = require('node:fs');
const path = require('node:path');
const { before, describe, test } = require('node:test');
const { readCommandSettings } = require('../config/settings');
const createVision = require('../dependencies/vision');
const { MODEL_FILE_NAME } = require('../services/vision/encoder-config');
const {
  createPhoto,
  drawPart,
  importProductsWithImages,
  searchByPhoto,
  waitForImageIndex,
} = require('./support/photos');
const { useKeyway } = require('./support/use-keyway');

const SHAPE_NAMES = ['washer', 'mallet', 'bracket', 'wedge'];

const { visionModelDir } = readCommandSettings();
const hasModel = existsSync(path.join(visionModelDir, MODEL_FILE_NAME));
const skipReason = hasModel ? false : 'no model is installed: run npm run admin -- fetch-model';

describe('photo search with the learned model', { skip: skipReason }, () => {
  const keyway = useKeyway({ VISION_MODEL_DIR: visionModelDir });
  before(() => {
    const rows = SHAPE_NAMES.map((shapeName) => ({ sku: shapeName, name: shapeName, shapeName }));
    return importProductsWithImages(keyway, rows);
  });

  test('the start-up log names the model', () => {
    const { name } = require(path.join(visionModelDir, 'model.json'));
    assert.ok(keyway.logLines.includes(`Photo search uses ${name}.`));
  });

  for (const shapeName of ['washer', 'mallet']) {
    test(`ranks a rotated ${shapeName} first`, async () => {
      const photo = await createPhoto(drawPart(shapeName), { angle: 35 });
      const { items } = await searchByPhoto(await keyway.addUser(), photo);
      assert.equal(items[0].sku, shapeName);
    });
  }

  test('a start with a new model indexes the existing images', async () => {
    await keyway.db.run("UPDATE image_vectors SET encoder_id = 'previous'");
    const { encoder } = await createVision(keyway.dependencies);
    await waitForImageIndex(keyway);
    const vectors = await keyway.db.all('SELECT id FROM image_vectors WHERE encoder_id = $1', [
      encoder.id,
    ]);
    assert.equal(vectors.length, SHAPE_NAMES.length);
  });
});
