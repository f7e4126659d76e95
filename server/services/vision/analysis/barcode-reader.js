const fs = require('node:fs');
const { prepareZXingModule, readBarcodes } = require('zxing-wasm/reader');
const { shrinkToFit, toPipeline, toRaster } = require('./raster');

const MAX_BARCODE_COUNT = 8;
const RETRY_IMAGE_SIZE = 1000;

// Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: fs.readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
  },
});

async function readBarcodeTexts(pipeline) {
  const rgbaImage = await toRaster(pipeline.toColorspace('srgb').ensureAlpha());
  const barcodes = await readBarcodes(rgbaImage, {
    maxNumberOfSymbols: MAX_BARCODE_COUNT,
    textMode: 'Plain',
  });
  return [...new Set(barcodes.map((barcode) => barcode.text))];
}

/** Returns the distinct texts of the barcodes in the raster `grayImage`. */
async function findBarcodeTexts(grayImage) {
  const texts = await readBarcodeTexts(toPipeline(grayImage));
  if (texts.length > 0) return texts;

  // ZXing scans linear barcodes only along rows and columns, so it misses diagonal ones.
  const pipeline = shrinkToFit(toPipeline(grayImage), RETRY_IMAGE_SIZE);
  return readBarcodeTexts(pipeline.rotate(45, { background: 'white' }));
}

module.exports = { findBarcodeTexts };
