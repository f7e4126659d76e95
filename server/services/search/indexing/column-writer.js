const { COLUMN_TYPES, SEGMENT_SIZE, decodeColumn, toBuffer } = require('../storage/format');

/** Buffers changes to the columns of one segment. */
class ColumnWriter {
  #tx;
  #segment;
  #changes = new Map(Object.keys(COLUMN_TYPES).map((name) => [name, { offsets: [], values: [] }]));

  constructor(tx, segment) {
    this.#tx = tx;
    this.#segment = segment;
  }

  /** Calls for one column must come in ascending order of `productId`. */
  setValue(name, productId, value) {
    const { offsets, values } = this.#changes.get(name);
    offsets.push(productId % SEGMENT_SIZE);
    values.push(value);
  }

  async flushChanges() {
    for (const [name, changes] of this.#changes) {
      if (changes.offsets.length === 0) continue;
      await this.#writeColumn(name, changes);
      this.#changes.set(name, { offsets: [], values: [] });
    }
  }

  async #writeColumn(name, { offsets, values }) {
    const stored = await this.#tx.one(
      'SELECT data FROM search_columns WHERE segment = $1 AND name = $2',
      [this.#segment, name],
    );
    const storedData = stored?.data ?? Buffer.alloc(0);
    const column = decodeColumn(name, storedData, offsets.at(-1) + 1);
    for (const [index, offset] of offsets.entries()) column[offset] = values[index];
    if (storedData.equals(toBuffer(column))) return;
    await this.#tx.run(
      `INSERT INTO search_columns (segment, name, data) VALUES ($1, $2, $3)
       ON CONFLICT (segment, name) DO UPDATE SET data = excluded.data, revision = excluded.revision`,
      [this.#segment, name, toBuffer(column)],
    );
  }
}

module.exports = { ColumnWriter };
