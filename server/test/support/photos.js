// Generated images and catalog rows for the photo search tests.
const fs = require('node:fs/promises');
const path = require('node:path');
const bwipjs = require('bwip-js');
const escapeHtml = require('escape-html');
const sharp = require('sharp');
const { importProducts } = require('./catalog');
const { waitUntil } = require('./wait-until');

const PART_SHAPES = {
  washer: '<circle cx="200" cy="200" r="110" fill="none" stroke="#6b7280" stroke-width="90"/>',
  bracket: '<path d="M70 50h70v220h200v70H70z" fill="#1d4ed8"/>',
  mallet:
    '<path d="M182 120h36v250h-36z" fill="#b45309"/><rect x="110" y="40" width="180" height="90" rx="14"/>',
  wedge: '<path d="M40 280h320V150z" fill="#b91c1c"/>',
};

function renderSvg(width, height, content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Returns a transparent PNG of `shapeName`, a key of `PART_SHAPES`. */
const drawPart = (shapeName) => renderSvg(400, 400, PART_SHAPES[shapeName]);

function drawBarcode(format, text) {
  return bwipjs.toBuffer({ bcid: format, text, scale: 3, padding: 12, backgroundcolor: 'FFFFFF' });
}

function drawNameplate(lines, { textColor = '#111111', plateColor = '#d7dade' } = {}) {
  const textElements = lines.map(
    (line, index) => `<text x="36" y="${70 + index * 64}">${escapeHtml(line)}</text>`,
  );
  return renderSvg(
    680,
    50 + lines.length * 64,
    `<rect width="100%" height="100%" rx="14" fill="${plateColor}"/>
     <g font-family="sans-serif" font-size="38" fill="${textColor}">${textElements.join('')}</g>`,
  );
}

/** Returns a JPEG of the image `subject`, rotated by `angle` degrees, on a plain surface. */
async function createPhoto(subject, { angle = 0, surfaceColor = '#d9cdb8' } = {}) {
  const input = await sharp(await subject)
    .rotate(angle, { background: 'transparent' })
    .png()
    .toBuffer();
  return sharp({ create: { width: 1200, height: 900, channels: 3, background: surfaceColor } })
    .composite([{ input }])
    .jpeg()
    .toBuffer();
}

function waitForImageIndex(keyway, timeoutMs) {
  async function isIndexCurrent() {
    const job = await keyway.db.one(
      "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'index-images'",
    );
    return job === undefined;
  }
  return waitUntil(isIndexCurrent, 'the index-images job', timeoutMs);
}

/** Imports catalog `rows`, each with an optional `shapeName` as its image, and waits for the index. */
async function importProductsWithImages(keyway, rows) {
  for (const shapeName of Object.keys(PART_SHAPES)) {
    await fs.writeFile(
      path.join(keyway.tempDirectory, `${shapeName}.png`),
      await drawPart(shapeName),
    );
  }
  await importProducts(
    keyway,
    rows.map(({ shapeName, ...row }) => ({
      ...row,
      imageUrls: shapeName ? `${shapeName}.png` : '',
    })),
  );
  await waitForImageIndex(keyway);
}

const postPhoto = (user, photo) => user.post('/image-search').attach('photo', photo, 'photo.jpg');

async function searchByPhoto(user, photo) {
  const response = await postPhoto(user, photo).expect(200);
  return response.body.data;
}

module.exports = {
  drawPart,
  drawBarcode,
  drawNameplate,
  createPhoto,
  waitForImageIndex,
  importProductsWithImages,
  postPhoto,
  searchByPhoto,
};
