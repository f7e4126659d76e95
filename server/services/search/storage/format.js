// The storage format that the index writer and its readers share.
const { RoaringBitmap32 } = require('roaring-wasm');

/** Increase this when the tokenizer, the keys or the storage format change. It forces a rebuild. */
const INDEX_FORMAT_VERSION = 3;

/** Product ids are partitioned into segments, so an update rewrites at most 32 kB of a posting. */
const SEGMENT_SIZE = 2 ** 18;

/** The arrays in search_columns, indexed by a product's offset in its segment. */
const COLUMN_TYPES = {
  categoryId: Uint32Array,
  brandId: Uint32Array,
  priceCents: Uint32Array,
  nameWordCount: Uint8Array,
  lineHash: Uint16Array,
};

const getSegment = (productId) => Math.floor(productId / SEGMENT_SIZE);

const toBuffer = (array) => Buffer.from(array.buffer, array.byteOffset, array.byteLength);

/** Copies `buffer` into a typed array for column `name`, of at least `minLength` elements. */
function decodeColumn(name, buffer, minLength = 0) {
  const ArrayType = COLUMN_TYPES[name];
  const values = new ArrayType(Math.max(minLength, buffer.length / ArrayType.BYTES_PER_ELEMENT));
  buffer.copy(toBuffer(values));
  return values;
}

function encodeBitmap(bitmap) {
  bitmap.runOptimize();
  return toBuffer(bitmap.serialize('portable'));
}

/** The result lives in WebAssembly memory, and the caller disposes it. */
const decodeBitmap = (buffer) => RoaringBitmap32.deserialize(buffer, 'portable');

/** Returns the inclusive bounds of the strings that start with `prefix`, in collation "C". */
const toPrefixRange = (prefix) => [prefix, `${prefix}\u{10ffff}`];

module.exports = {
  COLUMN_TYPES,
  INDEX_FORMAT_VERSION,
  SEGMENT_SIZE,
  decodeBitmap,
  decodeColumn,
  encodeBitmap,
  getSegment,
  toBuffer,
  toPrefixRange,
};
