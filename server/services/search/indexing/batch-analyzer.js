const { Piscina } = require('piscina');
const { mapAhead } = require('../../../utils/map-ahead');
const { analyzeBatch } = require('./analyze-batch');

const THREAD_COUNT = 2;
const MAX_PENDING_BATCHES = 2 * THREAD_COUNT;
/** Threads are started once the input exceeds this size, which is about 4,000 products. */
const MAX_INLINE_CHARS = 1_000_000;

/** Runs `analyzeBatch` for one index update, in worker threads if the update is large. */
class BatchAnalyzer {
  #categories;
  #inputCharCount = 0;
  #workerPool = null;

  constructor(categories) {
    this.#categories = categories;
  }

  /** Yields the analysis of each of `batches` in order, and reads ahead to keep the threads busy. */
  analyzeBatches(batches) {
    return mapAhead(batches, (rowsJson) => this.#startAnalysis(rowsJson), MAX_PENDING_BATCHES);
  }

  async close() {
    await this.#workerPool?.destroy();
  }

  async #startAnalysis(rowsJson) {
    this.#inputCharCount += rowsJson.length;
    if (this.#inputCharCount <= MAX_INLINE_CHARS) return analyzeBatch(rowsJson, this.#categories);
    this.#workerPool ??= new Piscina({
      filename: require.resolve('./analysis-worker'),
      minThreads: THREAD_COUNT,
      maxThreads: THREAD_COUNT,
      workerData: { categories: this.#categories },
      // With a low heap limit, V8 collects garbage before the heap grows far past its live size.
      resourceLimits: { maxYoungGenerationSizeMb: 16, maxOldGenerationSizeMb: 256 },
    });
    return this.#workerPool.run(rowsJson);
  }
}

module.exports = { BatchAnalyzer };
