const { partKey } = require('@keyway/rules/part-number');
const { MAX_SEARCH_CHARS } = require('@keyway/rules/limits');

const RECORDS_SQL = `json_to_recordset($1)
  AS entry ("brandId" int, "modelKey" text, "productId" int, model text)`;

function toModelRows(productId, brandId, document) {
  if (!document.isRepairPart) return [];
  return document.compatibleModels
    .filter((model) => model.length <= MAX_SEARCH_CHARS)
    .map((model) => ({ brandId, modelKey: partKey(model), productId, model }));
}

/** Buffers changes to search_repair_models. Removals are applied before additions. */
class ModelWriter {
  #tx;
  #additions = [];
  #removals = [];

  constructor(tx) {
    this.#tx = tx;
  }

  get bufferedRowCount() {
    return this.#additions.length + this.#removals.length;
  }

  addProduct(productId, brandId, document) {
    this.#additions.push(...toModelRows(productId, brandId, document));
  }

  removeProduct(productId, brandId, document) {
    this.#removals.push(...toModelRows(productId, brandId, document));
  }

  async flushChanges() {
    if (this.#removals.length > 0) {
      await this.#tx.run(
        `DELETE FROM search_repair_models USING ${RECORDS_SQL}
         WHERE brand_id = "brandId" AND model_key = "modelKey" AND product_id = "productId"`,
        [JSON.stringify(this.#removals)],
      );
    }
    if (this.#additions.length > 0) {
      await this.#tx.run(
        `INSERT INTO search_repair_models (brand_id, model_key, product_id, model)
         SELECT * FROM ${RECORDS_SQL} ON CONFLICT DO NOTHING`,
        [JSON.stringify(this.#additions)],
      );
    }
    this.#additions = [];
    this.#removals = [];
  }
}

module.exports = { ModelWriter };
