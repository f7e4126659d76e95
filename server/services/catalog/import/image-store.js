const { createHash, randomUUID } = require('node:crypto');
const { existsSync } = require('node:fs');
const fs = require('node:fs/promises');
const path = require('node:path');
const { LRUCache } = require('lru-cache');
const sharp = require('sharp');
const { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } = require('@keyway/rules/limits');
const { CellError } = require('./cell-parsers');

const RENDITIONS = [
  { suffix: '.webp', maxPixels: 1000 },
  { suffix: '-thumb.webp', maxPixels: 256 },
];

async function readImageFile(filePath) {
  const stats = await fs.stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new CellError('is not a file, relative to the catalog file');
  if (stats.size > MAX_PHOTO_BYTES) throw new CellError('is larger than 15 MB');
  return fs.readFile(filePath).catch((error) => {
    throw new CellError(`cannot be read (${error.code})`);
  });
}

/**
 * Only decoded pixels reach media storage, so a path to any other kind of file leaks nothing.
 * Decoding from a Buffer also leaves an SVG no base directory from which to include files.
 */
async function encodeRendition(content, maxPixels) {
  try {
    return await sharp(content, { autoOrient: true, limitInputPixels: MAX_PHOTO_PIXELS })
      .resize(maxPixels, maxPixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .webp({ quality: 85, effort: 2 })
      .toBuffer();
  } catch {
    throw new CellError('is not an image of up to 50 megapixels');
  }
}

async function writeFileAtomically(filePath, content) {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(temporaryPath, content);
  await fs.rename(temporaryPath, filePath);
}

/**
 * Returns `storeImage(relativePath)`, which copies an image from `sourceDirectory` into media
 * storage and resolves to its key. The key is a content hash, so each distinct file is stored once.
 */
function createImageStore({ sourceDirectory, mediaDirectory, isDryRun }) {
  async function convertImage(relativePath) {
    const filePath = path.resolve(sourceDirectory, relativePath.replaceAll('\\', '/'));
    const content = await readImageFile(filePath);
    const key = createHash('sha256').update(content).digest('hex').slice(0, 24);
    for (const { suffix, maxPixels } of RENDITIONS) {
      const outputPath = path.join(mediaDirectory, 'products', `${key}${suffix}`);
      if (existsSync(outputPath)) continue;
      const rendition = await encodeRendition(content, maxPixels);
      if (!isDryRun) await writeFileAtomically(outputPath, rendition);
    }
    return key;
  }

  const conversions = new LRUCache({ max: 50_000, memoMethod: convertImage });
  return (relativePath) => conversions.memo(relativePath);
}

module.exports = { createImageStore };
