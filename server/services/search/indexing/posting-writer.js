const { RoaringBitmap32 } = require('roaring-wasm');
const { decodeBitmap, encodeBitmap } = require('../storage/format');

const KEYS_PER_STATEMENT = 500;

function addToBitmap(bitmapsByKey, key, productIds) {
  if (!bitmapsByKey.has(key)) bitmapsByKey.set(key, new RoaringBitmap32());
  bitmapsByKey.get(key).addMany(productIds);
}

/** Buffers changes to the postings of one segment. Removals are applied before additions. */
class PostingWriter {
  #tx;
  #segment;
  #additions = new Map();
  #removals = new Map();

  constructor(tx, segment) {
    this.#tx = tx;
    this.#segment = segment;
  }

  get bufferedKeyCount() {
    return this.#additions.size + this.#removals.size;
  }

  addIds(key, productIds) {
    addToBitmap(this.#additions, key, productIds);
  }

  removeIds(key, productIds) {
    addToBitmap(this.#removals, key, productIds);
  }

  async flushChanges() {
    // Sorted keys put the rows of one key range on adjacent pages.
    const keys = [...new Set([...this.#additions.keys(), ...this.#removals.keys()])].sort();
    for (let start = 0; start < keys.length; start += KEYS_PER_STATEMENT) {
      await this.#writePostings(keys.slice(start, start + KEYS_PER_STATEMENT));
    }
    for (const bitmapsByKey of [this.#additions, this.#removals]) {
      for (const bitmap of bitmapsByKey.values()) bitmap.dispose();
      bitmapsByKey.clear();
    }
  }

  async #readStoredBitmaps(keys) {
    // The lateral join forces index lookups: statistics are stale while an import fills the table.
    const rows = await this.#tx.all(
      `SELECT stored.key, stored.bitmap FROM unnest($1::text[]) AS requested (key),
       LATERAL (SELECT key, bitmap FROM search_postings
                WHERE key = requested.key AND segment = $2 LIMIT 1) stored`,
      [keys, this.#segment],
    );
    return new Map(rows.map((row) => [row.key, row.bitmap]));
  }

  async #writePostings(keys) {
    const storedBitmaps = await this.#readStoredBitmaps(keys);
    const productCounts = [];
    const byteOffsets = [];
    const buffers = [];
    let byteOffset = 0;
    for (const key of keys) {
      const bitmap = decodeBitmap(storedBitmaps.get(key) ?? Buffer.alloc(0));
      if (this.#removals.has(key)) bitmap.andNotInPlace(this.#removals.get(key));
      if (this.#additions.has(key)) bitmap.orInPlace(this.#additions.get(key));
      const buffer = encodeBitmap(bitmap);
      productCounts.push(bitmap.size);
      byteOffsets.push(byteOffset);
      buffers.push(buffer);
      byteOffset += buffer.length;
      bitmap.dispose();
    }
    // pg sends one Buffer as binary, but an array of them as hexadecimal text.
    await this.#tx.run(
      `INSERT INTO search_postings (key, segment, product_count, bitmap)
       SELECT key, $1, product_count, substring($2::bytea FROM byte_offset + 1 FOR byte_count)
       FROM unnest($3::text[], $4::int[], $5::int[], $6::int[])
         AS posting (key, product_count, byte_offset, byte_count)
       ON CONFLICT (key, segment)
         DO UPDATE SET product_count = excluded.product_count, bitmap = excluded.bitmap`,
      [
        this.#segment,
        Buffer.concat(buffers),
        keys,
        productCounts,
        byteOffsets,
        buffers.map((buffer) => buffer.length),
      ],
    );
    const emptyKeys = keys.filter((key, index) => productCounts[index] === 0);
    if (emptyKeys.length > 0) {
      await this.#tx.run('DELETE FROM search_postings WHERE key = ANY($1) AND segment = $2', [
        emptyKeys,
        this.#segment,
      ]);
    }
  }
}

module.exports = { PostingWriter };
