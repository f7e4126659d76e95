const { customerPriceCents } = require('@keyway/rules/price');
const { OUT_OF_STOCK_KEY } = require('../storage/keys');
const { analyzeProduct } = require('./analyze-product');
const { ColumnWriter } = require('./column-writer');
const { ModelWriter } = require('./model-writer');
const { PostingWriter } = require('./posting-writer');
const { VocabularyWriter } = require('./vocabulary-writer');

/** These bound the writer's memory on a catalog with many distinct terms or models. */
const MAX_BUFFERED_KEYS = 200_000;
const MAX_BUFFERED_MODELS = 20_000;

/** Applies product changes to every index structure of one segment. */
class SegmentWriter {
  #categories;
  #brands;
  #postings;
  #columns;
  #models;
  #words;
  #phrases;

  constructor(tx, segment, { categories, brands }) {
    this.#categories = categories;
    this.#brands = brands;
    this.#postings = new PostingWriter(tx, segment);
    this.#columns = new ColumnWriter(tx, segment);
    this.#models = new ModelWriter(tx);
    this.#words = new VocabularyWriter(tx, 'word');
    this.#phrases = new VocabularyWriter(tx, 'phrase');
  }

  /**
   * Indexes one product. `document` and `oldDocument` are JSON text. `oldDocument` is null for a
   * new product, and both are null if only the price can have changed.
   */
  indexProduct({ id, listPriceCents, featuredDiscountPct, document, oldDocument, isOutOfStock }) {
    this.#columns.setValue(
      'priceCents',
      id,
      customerPriceCents(listPriceCents, featuredDiscountPct),
    );
    if (isOutOfStock) this.setAvailability(id, false);
    if (!document) return;

    const oldKeys = oldDocument ? this.#removeDocument(id, JSON.parse(oldDocument)) : [];
    const newKeys = this.#addDocument(id, JSON.parse(document));
    this.#replacePostingKeys(id, new Set(oldKeys), newKeys);
  }

  setAvailability(productId, isInStock) {
    if (isInStock) this.#postings.removeProduct(OUT_OF_STOCK_KEY, productId);
    else this.#postings.addProduct(OUT_OF_STOCK_KEY, productId);
  }

  async flushFullBuffers() {
    if (this.#postings.bufferedKeyCount > MAX_BUFFERED_KEYS) await this.flushChanges();
    else if (this.#models.bufferedRowCount > MAX_BUFFERED_MODELS) await this.#models.flushChanges();
  }

  async flushChanges() {
    for (const writer of [
      this.#postings,
      this.#columns,
      this.#models,
      this.#words,
      this.#phrases,
    ]) {
      await writer.flushChanges();
    }
  }

  #replacePostingKeys(productId, oldKeys, newKeys) {
    if (oldKeys.size === 0) {
      for (const key of newKeys) this.#postings.addProduct(key, productId);
      return;
    }
    for (const key of new Set(newKeys)) {
      const wasIndexed = oldKeys.delete(key);
      if (!wasIndexed) this.#postings.addProduct(key, productId);
    }
    for (const key of oldKeys) this.#postings.removeProduct(key, productId);
  }

  #analyzeDocument(document) {
    const brandId = this.#brands.registerBrand(document.mfrName);
    const analysis = analyzeProduct(document, this.#categories.get(document.categoryId), brandId);
    return { brandId, analysis };
  }

  /** Adds `document` to everything but the postings, and returns its posting keys. */
  #addDocument(productId, document) {
    const { brandId, analysis } = this.#analyzeDocument(document);
    this.#columns.setValue('categoryId', productId, document.categoryId);
    this.#columns.setValue('brandId', productId, brandId);
    this.#columns.setValue('nameWordCount', productId, analysis.nameWordCount);
    this.#columns.setValue('lineHash', productId, analysis.lineHash);
    if (document.discontinued) return [];
    this.#words.adjustCounts(analysis.words, 1);
    this.#phrases.adjustCounts(analysis.phrases, 1);
    this.#models.addProduct(productId, brandId, document);
    return analysis.postingKeys;
  }

  /** The inverse of `#addDocument`. */
  #removeDocument(productId, document) {
    if (document.discontinued) return [];
    const { brandId, analysis } = this.#analyzeDocument(document);
    this.#words.adjustCounts(analysis.words, -1);
    this.#phrases.adjustCounts(analysis.phrases, -1);
    this.#models.removeProduct(productId, brandId, document);
    return analysis.postingKeys;
  }
}

module.exports = { SegmentWriter };
