const { COLUMN_TYPES, SEGMENT_SIZE } = require('./format');

/** Reused, because the process would keep the memory of a temporary buffer for each column. */
const byteBuffer = Buffer.alloc(SEGMENT_SIZE * Uint32Array.BYTES_PER_ELEMENT);

/** Category and brand ids usually fit in 16 bits, which halves the memory of their columns. */
function canNarrowColumn(values) {
  if (values.BYTES_PER_ELEMENT <= 2) return false;
  for (let index = 0; index < values.length; index += 1) {
    if (values[index] >= 2 ** 16) return false;
  }
  return true;
}

async function readColumn(tx, { name, revision }) {
  const { data } = await tx.one(
    "SELECT encode(data, 'base64') AS data FROM search_columns WHERE revision = $1",
    [revision],
  );
  const ArrayType = COLUMN_TYPES[name];
  const valueCount = byteBuffer.write(data, 'base64') / ArrayType.BYTES_PER_ELEMENT;
  const values = new ArrayType(byteBuffer.buffer, 0, valueCount);
  return canNarrowColumn(values) ? new Uint16Array(values) : values.slice();
}

/** Returns the columns by segment. A column with the same revision in `previous` is reused. */
async function loadColumns(tx, previous) {
  const columns = [];
  const columnsByRevision = new Map();
  for (const row of await tx.all('SELECT segment, name, revision FROM search_columns')) {
    const values = previous?.columnsByRevision.get(row.revision) ?? (await readColumn(tx, row));
    columnsByRevision.set(row.revision, values);
    columns[row.segment] = { ...columns[row.segment], [row.name]: values };
  }
  return { columns, columnsByRevision };
}

module.exports = { loadColumns };
