const { langPath } = require('@tesseract.js-data/eng');
const { OEM, PSM, createWorker } = require('tesseract.js');
const { toPipeline } = require('./raster');

/** A line that reads below this confidence (0 to 100) is read again upside down. */
const UPRIGHT_CONFIDENCE = 75;
/** Bounds the work for one photo: recognition time is proportional to the width of a line. */
const MAX_TOTAL_WIDTH = 5000;

async function startTesseract() {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath,
    cacheMethod: 'none',
    // A failed job rejects its promise. Without a handler, tesseract.js also throws uncatchably.
    errorHandler: () => {},
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    tessedit_do_invert: '0',
    debug_file: '/dev/null',
  });
  return worker;
}

/** Recognizes text on Tesseract's own worker thread, which starts with the first line. */
function createTextReader() {
  let workerPromise;

  async function recognizeLine(lineImage, angle) {
    workerPromise ??= startTesseract();
    const worker = await workerPromise;
    const png = await toPipeline(lineImage).rotate(angle).png().toBuffer();
    const { data } = await worker.recognize(png);
    return { text: data.text.trim(), confidence: data.confidence, angle };
  }

  /** Returns the texts of as many of the rasters `lineImages` as `MAX_TOTAL_WIDTH` allows. */
  async function readLines(lineImages) {
    const texts = [];
    let remainingWidth = MAX_TOTAL_WIDTH;
    let likelyAngle = 0;
    for (const lineImage of lineImages) {
      if (lineImage.width > remainingWidth) continue;
      let result = await recognizeLine(lineImage, likelyAngle);
      remainingWidth -= lineImage.width;
      if (result.confidence < UPRIGHT_CONFIDENCE) {
        const flippedResult = await recognizeLine(lineImage, 180 - likelyAngle);
        remainingWidth -= lineImage.width;
        if (flippedResult.confidence > result.confidence) result = flippedResult;
      }
      if (result.confidence >= UPRIGHT_CONFIDENCE) likelyAngle = result.angle;
      texts.push(result.text);
    }
    return texts;
  }

  async function close() {
    const worker = await workerPromise;
    await worker?.terminate();
  }

  return { readLines, close };
}

module.exports = { createTextReader };
