// Parsing is over half the work of reading a CSV file, so a large file is parsed in worker threads.
const fs = require('node:fs');
const { CsvError } = require('csv-parse');
const { Piscina } = require('piscina');
const { formatCount } = require('@keyway/rules/format');
const { invalid } = require('../app-error');
const { mapAhead } = require('../map-ahead');
const { CSV_OPTIONS } = require('./raw-rows');

/** Below this size, starting the threads takes longer than they save. */
const MIN_THREADED_BYTES = 4 * 1024 * 1024;
/** Larger than the sample in which the header is found, so the first chunk contains the header. */
const CHUNK_BYTES = 128 * 1024;
const THREAD_COUNT = 2;
const MAX_PENDING_CHUNKS = 4 * THREAD_COUNT;

/** `source` is a file path or a Buffer. */
async function isLargeFile(source) {
  return !Buffer.isBuffer(source) && (await fs.promises.stat(source)).size >= MIN_THREADED_BYTES;
}

/** A final "\r" is not a complete line break, because "\n" can follow it. */
function findLastLineEnd(text) {
  return text.lastIndexOf('\n') + 1 || text.slice(0, -1).lastIndexOf('\r') + 1;
}

/** Yields `{ text, options }` for each run of whole lines. `options` are those of csv-parse. */
async function* readChunks(filePath, { encoding, ...fileOptions }) {
  let options = { ...CSV_OPTIONS, ...fileOptions };
  let partialLine = '';
  const stream = fs.createReadStream(filePath, { encoding, highWaterMark: CHUNK_BYTES });
  for await (const newText of stream) {
    const text = partialLine + newText;
    const endIndex = findLastLineEnd(text);
    partialLine = text.slice(endIndex);
    if (partialLine.length > options.max_record_size) {
      throw invalid(
        'file',
        `A line is longer than ${formatCount(options.max_record_size)} characters.`,
      );
    }
    yield { text: text.slice(0, endIndex), options };
    options = { ...options, bom: false, from_line: 1 };
  }
  yield { text: partialLine, options };
}

function createCsvError({ code, message, records }, precedingRowCount) {
  return new CsvError(code, message, {}, { records: precedingRowCount + records });
}

/**
 * Yields the rows of each chunk. A chunk that ends inside a quoted cell is parsed again together
 * with the next, whose own result is discarded because it began in the middle of a row.
 */
async function* parseChunks(chunks, parseChunk) {
  let rowCount = 0;
  let openChunk = null;
  for await (const nextChunk of mapAhead(chunks, parseChunk, MAX_PENDING_CHUNKS)) {
    const chunk = openChunk
      ? await parseChunk({ text: openChunk.text + nextChunk.text, options: openChunk.options })
      : nextChunk;
    openChunk = chunk.csvError?.code === 'CSV_QUOTE_NOT_CLOSED' ? chunk : null;
    if (openChunk) continue;
    if (chunk.csvError) throw createCsvError(chunk.csvError, rowCount);
    const rows = JSON.parse(chunk.rowsJson);
    rowCount += rows.length;
    yield rows;
  }
  if (openChunk) throw createCsvError(openChunk.csvError, rowCount);
}

/** Yields the same rows as `readCsvBatches`. */
async function* readCsvBatchesInThreads(filePath, options) {
  const workerPool = new Piscina({
    filename: require.resolve('./csv-worker'),
    minThreads: THREAD_COUNT,
    maxThreads: THREAD_COUNT,
    // Chunks wait in the threads, which then keep working while the main thread is busy.
    concurrentTasksPerWorker: MAX_PENDING_CHUNKS / THREAD_COUNT,
    resourceLimits: { maxYoungGenerationSizeMb: 16, maxOldGenerationSizeMb: 256 },
  });
  const parseChunk = async (chunk) => ({ ...chunk, ...(await workerPool.run(chunk)) });
  try {
    yield* parseChunks(readChunks(filePath, options), parseChunk);
  } finally {
    await workerPool.destroy();
  }
}

module.exports = { CHUNK_BYTES, MIN_THREADED_BYTES, isLargeFile, readCsvBatchesInThreads };
