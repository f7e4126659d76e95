const { OUT_OF_STOCK_KEY } = require('../storage/keys');
const { unpackPostings } = require('./analyze-batch');
const { ColumnWriter } = require('./column-writer');
const { writeModelChanges } = require('./model-writer');
const { PostingWriter } = require('./posting-writer');
const { VocabularyWriter } = require('./vocabulary-writer');

/** Bounds the writer's memory on a catalog with many distinct terms. */
const MAX_BUFFERED_KEYS = 150_000;

/** Applies product changes to every index structure of one segment. */
class SegmentWriter {
  #tx;
  #brands;
  #postings;
  #columns;
  #words;
  #phrases;

  constructor(tx, segment, brands) {
    this.#tx = tx;
    this.#brands = brands;
    this.#postings = new PostingWriter(tx, segment);
    this.#columns = new ColumnWriter(tx, segment);
    this.#words = new VocabularyWriter(tx, 'word');
    this.#phrases = new VocabularyWriter(tx, 'phrase');
  }

  /** Applies a result of `analyzeBatch`. Batches must come in ascending order of product id. */
  async applyBatch({ products, additions, removals }) {
    for (const product of products) this.#setColumnValues(product);
    for (const [key, ids] of unpackPostings(removals.postings)) this.#postings.removeIds(key, ids);
    for (const [key, ids] of unpackPostings(additions.postings)) this.#postings.addIds(key, ids);
    this.#words.adjustCounts(additions.wordCounts, removals.wordCounts);
    this.#phrases.adjustCounts(additions.phraseCounts, removals.phraseCounts);
    await writeModelChanges(this.#tx, this.#brands, additions.models, removals.models);
    if (this.#postings.bufferedKeyCount > MAX_BUFFERED_KEYS) await this.flushChanges();
  }

  applyStockChanges({ soldOutIds, restockedIds }) {
    if (restockedIds) this.#postings.removeIds(OUT_OF_STOCK_KEY, restockedIds);
    if (soldOutIds) this.#postings.addIds(OUT_OF_STOCK_KEY, soldOutIds);
  }

  async flushChanges() {
    for (const writer of [this.#postings, this.#columns, this.#words, this.#phrases]) {
      await writer.flushChanges();
    }
  }

  #setColumnValues({ id, priceCents, categoryId, mfrName, nameWordCount, lineHash }) {
    this.#columns.setValue('priceCents', id, priceCents);
    const isPriceChangeOnly = categoryId === undefined;
    if (isPriceChangeOnly) return;
    this.#columns.setValue('categoryId', id, categoryId);
    this.#columns.setValue('brandId', id, this.#brands.registerBrand(mfrName));
    this.#columns.setValue('nameWordCount', id, nameWordCount);
    this.#columns.setValue('lineHash', id, lineHash);
  }
}

module.exports = { SegmentWriter };
