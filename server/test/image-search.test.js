const assert = require('node:assert/strict');
const { existsSync } = require('node:fs');
const path = require('node:path');
const { before, describe, test } = require('node:test');
const sharp = require('sharp');
const { MAX_PHOTO_BYTES } = require('@keyway/rules/limits');
const deleteExpiredPhotosJob = require('../jobs/delete-expired-photos');
const { MAX_PENDING_PHOTOS } = require('../services/vision/engine');
const {
  createPhoto,
  drawBarcode,
  drawNameplate,
  drawPart,
  importProductsWithImages,
  postPhoto,
  searchByPhoto,
} = require('./support/photos');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

const WASHER_ROWS = Array.from({ length: 30 }, (_, index) => ({
  sku: `WASHER${index}`,
  name: `Flat Washer, ${index + 3} mm`,
  categoryPath: 'Fasteners > Washers',
  shapeName: 'washer',
}));
const REPAIR_PART_ROWS = Array.from({ length: 25 }, (_, index) => ({
  sku: `SEAL${index}`,
  name: `Pump Seal ${index}`,
  isRepairPart: true,
  compatibleModels: 'HCP-740',
}));
const CATALOG_ROWS = [
  ...WASHER_ROWS,
  ...REPAIR_PART_ROWS,
  { sku: 'MALLET', name: 'Rubber Mallet', categoryPath: 'Tools > Mallets', shapeName: 'mallet' },
  { sku: 'BRACKET', name: 'Corner Bracket', categoryPath: 'Brackets', shapeName: 'bracket' },
  { sku: 'VALVE', name: 'Ball Valve', gtin: '884912129741', mfrPartNo: 'BV-4473' },
  { sku: 'OLD77', name: 'Old Relay', discontinued: true, replacementSku: 'NEW77' },
  { sku: 'NEW77', name: 'New Relay' },
];

const createBlankImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

const summarizeMatch = ({ sku, matchedBy }) => ({ sku, matchedBy });

describe('POST /image-search', () => {
  let buyer;
  before(async () => {
    buyer = await keyway.addUser();
    await importProductsWithImages(keyway, CATALOG_ROWS);
  });

  const searchForSubject = async (subject, options) =>
    searchByPhoto(buyer, await createPhoto(subject, options));

  async function getStoredQuery(queryId) {
    const query = await keyway.db.one('SELECT * FROM image_queries WHERE id = $1', [queryId]);
    return { ...query, photoPath: path.join(keyway.env.MEDIA_DIR, 'photos', query.photoKey) };
  }

  async function storePhoto({ ageInDays }) {
    const { id } = await searchByPhoto(buyer, await drawPart('mallet'));
    await keyway.db.run(
      'UPDATE image_queries SET created_at = now() - make_interval(days => $2) WHERE id = $1',
      [id, ageInDays],
    );
    return getStoredQuery(id);
  }

  test('matches a rotated part on another background by appearance', async () => {
    const result = await searchForSubject(drawPart('mallet'), { angle: 115 });
    assert.deepEqual(summarizeMatch(result.items[0]), { sku: 'MALLET', matchedBy: 'appearance' });
    assert.equal(result.isWeakMatch, false);
  });

  test('matches a part that lies on a white sheet on a dark surface', async () => {
    const sheet = sharp(await drawPart('bracket'))
      .flatten({ background: 'white' })
      .toBuffer();
    const { items } = await searchForSubject(sheet, { angle: 20, surfaceColor: '#3f4b45' });
    assert.equal(items[0].sku, 'BRACKET');
  });

  test('returns the category of the best match', async () => {
    const { likelyCategory } = await searchForSubject(drawPart('washer'));
    assert.equal(likelyCategory.name, 'Washers');
  });

  test('limits the number of products that share one image', async () => {
    const { items } = await searchForSubject(drawPart('washer'));
    assert.equal(items.filter((item) => item.sku.startsWith('WASHER')).length, 6);
  });

  test('flags the results for an unknown shape as weak', async () => {
    const { isWeakMatch } = await searchForSubject(drawPart('wedge'));
    assert.equal(isWeakMatch, true);
  });

  test('returns no items for a blank one-pixel image', async () => {
    const { items } = await searchByPhoto(buyer, await createBlankImage(1, 1).png().toBuffer());
    assert.deepEqual(items, []);
  });

  test('matches a diagonal UPC by GTIN', async () => {
    const { items } = await searchForSubject(drawBarcode('upca', '884912129741'), { angle: 42 });
    assert.deepEqual(summarizeMatch(items[0]), { sku: 'VALVE', matchedBy: 'barcode' });
  });

  test('reports a barcode that matches no product', async () => {
    const { barcodes } = await searchForSubject(drawBarcode('qrcode', 'UNKNOWN-1'));
    assert.deepEqual(barcodes, ['UNKNOWN-1']);
  });

  test('ignores NUL characters in a barcode', async () => {
    const { items } = await searchForSubject(drawBarcode('qrcode', 'VAL\0VE'));
    assert.equal(items[0].sku, 'VALVE');
  });

  test("does not resolve another account's bin label", async () => {
    const otherUser = await keyway.addUser({ role: 'admin' });
    await otherUser
      .post('/bin-labels', { code: 'BL-77', sku: 'VALVE', defaultQty: 1, location: 'A' })
      .expect(201);
    const photo = await createPhoto(drawBarcode('qrcode', 'BL-77'));
    const hasValve = ({ items }) => items.some((item) => item.sku === 'VALVE');
    assert.equal(hasValve(await searchByPhoto(otherUser, photo)), true);
    assert.equal(hasValve(await searchByPhoto(buyer, photo)), false);
  });

  test('lists the replacement after a discontinued match', async () => {
    const { items } = await searchForSubject(drawBarcode('code128', 'OLD77'));
    assert.deepEqual(items.slice(0, 2).map(summarizeMatch), [
      { sku: 'OLD77', matchedBy: 'barcode' },
      { sku: 'NEW77', matchedBy: 'replacement' },
    ]);
  });

  for (const angle of [0, 90, 200]) {
    test(`matches a printed part number at ${angle} degrees`, async () => {
      const { items } = await searchForSubject(drawNameplate(['BALL VALVE', 'PART BV-4473']), {
        angle,
      });
      assert.deepEqual(summarizeMatch(items[0]), { sku: 'VALVE', matchedBy: 'part_number' });
    });
  }

  test('returns 20 repair parts for the model on a light-on-dark nameplate', async () => {
    const nameplate = drawNameplate(['HYDRELL PUMPS', 'MODEL HCP-740', '230V 60HZ'], {
      textColor: 'white',
      plateColor: '#16324f',
    });
    const { items } = await searchForSubject(nameplate, { angle: -6 });
    assert.deepEqual(
      items.map((item) => item.matchedBy),
      Array(20).fill('model_number'),
    );
  });

  test('records the user and the result SKUs', async () => {
    const { id, items } = await searchForSubject(drawPart('mallet'));
    const query = await getStoredQuery(id);
    assert.equal(query.userId, buyer.id);
    assert.deepEqual(
      query.resultSkus,
      items.map((item) => item.sku),
    );
  });

  test('stores the photo without its metadata', async () => {
    const photo = await createBlankImage(60, 40)
      .withExif({ IFD0: { Artist: 'Private' } })
      .jpeg()
      .toBuffer();
    const { photoPath } = await getStoredQuery((await searchByPhoto(buyer, photo)).id);
    assert.equal((await sharp(photoPath).metadata()).exif, undefined);
  });

  test('applies the EXIF orientation', async () => {
    const photo = await createBlankImage(60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { photoPath } = await getStoredQuery((await searchByPhoto(buyer, photo)).id);
    assert.equal((await sharp(photoPath).metadata()).width, 40);
  });

  test('does not serve a stored photo', async () => {
    const { photoKey } = await storePhoto({ ageInDays: 0 });
    const response = await fetch(`${keyway.url}/media/photos/${photoKey}`);
    assert.equal(response.status, 404);
  });

  test('deletes a photo only after 30 days', async () => {
    const expiredQuery = await storePhoto({ ageInDays: 31 });
    const recentQuery = await storePhoto({ ageInDays: 29 });
    await deleteExpiredPhotosJob.run(keyway.dependencies);
    assert.equal(existsSync(expiredQuery.photoPath), false);
    assert.equal(existsSync(recentQuery.photoPath), true);
  });

  const VALID_ENCODINGS = {
    'a grayscale PNG': (image) => image.toColorspace('b-w').png(),
    'a 16-bit PNG': (image) => image.toColorspace('rgb16').png(),
    'a CMYK JPEG': (image) => image.flatten({ background: 'white' }).toColorspace('cmyk').jpeg(),
    'a WebP': (image) => image.webp(),
  };
  for (const [description, encodeImage] of Object.entries(VALID_ENCODINGS)) {
    test(`accepts ${description}`, async () => {
      const photo = await encodeImage(sharp(await drawPart('mallet'))).toBuffer();
      assert.equal((await searchByPhoto(buyer, photo)).items[0].sku, 'MALLET');
    });
  }

  const INVALID_UPLOADS = {
    'a text file': async () => Buffer.from('sku,qty'),
    'an empty file': async () => Buffer.alloc(0),
    'an SVG': async () =>
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'a truncated JPEG': async () => (await createPhoto(drawPart('mallet'))).subarray(0, 3000),
  };
  for (const [description, createUpload] of Object.entries(INVALID_UPLOADS)) {
    test(`rejects ${description} with 400`, async () => {
      const { body } = await postPhoto(buyer, await createUpload()).expect(400);
      assert.match(body.message, /not a photo/);
    });
  }

  test('rejects a request without a file with 400', async () => {
    const { body } = await buyer.post('/image-search', { photo: 'text' }).expect(400);
    assert.equal(body.message, 'Attach one photo.');
  });

  test('rejects a file over the byte limit with 413', async () => {
    const { body } = await postPhoto(buyer, Buffer.alloc(MAX_PHOTO_BYTES + 1)).expect(413);
    assert.match(body.message, /15 MB/);
  });

  test('rejects an image over the pixel limit with 413', async () => {
    const { body } = await postPhoto(
      buyer,
      await createBlankImage(10_000, 5001)
        .extractChannel(0)
        .png({ compressionLevel: 1 })
        .toBuffer(),
    ).expect(413);
    assert.match(body.message, /50 megapixels/);
  });

  test('rejects photos beyond the queue limit as busy', async () => {
    const photo = await createBlankImage(8, 8).png().toBuffer();
    const { analyzePhoto } = keyway.dependencies.vision;
    const acceptedAnalyses = Array.from({ length: MAX_PENDING_PHOTOS }, () => analyzePhoto(photo));
    await assert.rejects(analyzePhoto(photo), { status: 429, code: 'busy' });
    await Promise.all(acceptedAnalyses);
  });
});
