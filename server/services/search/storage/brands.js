/** The brand id of a product without a manufacturer. */
const NO_BRAND_ID = 0;

/** Maps manufacturer names, ignoring case, to the dense integer ids that the index stores. */
class BrandRegistry {
  #names = [null];
  #idsByKey = new Map();
  #storedCount;

  /** `names` is in order of id, starting at 1. */
  constructor(names) {
    for (const name of names) this.registerBrand(name);
    this.#storedCount = names.length;
  }

  get idCount() {
    return this.#names.length;
  }

  getName(id) {
    return this.#names[id];
  }

  /** Returns the id of `name`, or undefined. */
  findId(name) {
    return this.#idsByKey.get(name.toLowerCase());
  }

  /** Returns the id of `name`, and assigns one if it is new. */
  registerBrand(name) {
    if (!name) return NO_BRAND_ID;
    const existingId = this.findId(name);
    if (existingId) return existingId;
    const id = this.#names.length;
    this.#names.push(name);
    this.#idsByKey.set(name.toLowerCase(), id);
    return id;
  }

  async saveNewBrands(tx) {
    await tx.run(
      `INSERT INTO search_brands (id, name)
       SELECT $1 + ordinal, name FROM unnest($2::text[]) WITH ORDINALITY AS brand (name, ordinal)`,
      [this.#storedCount, this.#names.slice(this.#storedCount + 1)],
    );
    this.#storedCount = this.#names.length - 1;
  }
}

async function loadBrands(db) {
  const rows = await db.all('SELECT name FROM search_brands ORDER BY id');
  return new BrandRegistry(rows.map((row) => row.name));
}

module.exports = { NO_BRAND_ID, loadBrands };
