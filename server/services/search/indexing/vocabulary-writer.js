/** Buffers changes to the product counts of one `kind` of search_vocabulary entry. */
class VocabularyWriter {
  #tx;
  #kind;
  #deltas = new Map();

  constructor(tx, kind) {
    this.#tx = tx;
    this.#kind = kind;
  }

  /** Both arguments are Maps from text to a number of products. */
  adjustCounts(addedCounts, removedCounts) {
    const addDelta = (text, delta) => this.#deltas.set(text, (this.#deltas.get(text) ?? 0) + delta);
    for (const [text, count] of addedCounts) addDelta(text, count);
    for (const [text, count] of removedCounts) addDelta(text, -count);
  }

  async flushChanges() {
    const changes = [...this.#deltas].filter(([, delta]) => delta !== 0);
    this.#deltas.clear();
    if (changes.length === 0) return;
    await this.#tx.run(
      `INSERT INTO search_vocabulary AS entry (kind, text, product_count)
       SELECT $1, * FROM unnest($2::text[], $3::int[])
       ON CONFLICT (kind, text)
         DO UPDATE SET product_count = entry.product_count + excluded.product_count`,
      [this.#kind, changes.map(([text]) => text), changes.map(([, delta]) => delta)],
    );
    await this.#tx.run('DELETE FROM search_vocabulary WHERE product_count = 0');
  }
}

module.exports = { VocabularyWriter };
