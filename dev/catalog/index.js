const { createWriteStream } = require('node:fs');
const { mkdir } = require('node:fs/promises');
const path = require('node:path');
const { pipeline } = require('node:stream/promises');
const { CSV_HEADER, formatCsvLine } = require('./csv');
const { generateDemoProducts } = require('./generate-products');
const { writeImages } = require('./images');

const CHUNK_LENGTH = 256 * 1024;

/**
 * Writes `catalog.csv` with `count` products, and the images that it references, into
 * `outputDirectory`. Resolves to the CSV's path.
 */
async function writeDemoCatalog(outputDirectory, { count, seed } = {}) {
  const products = generateDemoProducts({ count, seed });
  const imagePaths = new Set();

  function* generateCsvChunks() {
    let chunk = CSV_HEADER;
    for (const product of products) {
      product.imageUrls.forEach((imagePath) => imagePaths.add(imagePath));
      chunk += formatCsvLine(product);
      if (chunk.length >= CHUNK_LENGTH) {
        yield chunk;
        chunk = '';
      }
    }
    yield chunk;
  }

  const csvPath = path.join(outputDirectory, 'catalog.csv');
  await mkdir(outputDirectory, { recursive: true });
  await pipeline(generateCsvChunks, createWriteStream(csvPath));
  await writeImages(outputDirectory, imagePaths);
  return csvPath;
}

module.exports = { writeDemoCatalog, generateDemoProducts };
