// Reads PyTorch's legacy (pre-zip) checkpoint format as data. Nothing in the file is executed.
// Layout: a header, the pickled state dict, the pickled storage keys, then the raw storages.
const { BufferReader, Parser } = require('pickleparser');

// The magic number, the protocol version and the system information.
const HEADER_BYTE_COUNT = 137;

/** The JavaScript values that replace the Python globals which a state dict refers to. */
const PICKLE_GLOBALS = {
  'collections.OrderedDict': () => ({}),
  'torch._utils._rebuild_tensor_v2': (storage, offset, dims, strides) => ({
    storage,
    offset,
    dims,
    strides,
  }),
  'torch.FloatStorage': Float32Array,
  'torch.LongStorage': BigInt64Array,
};

/** Copies a strided view of `storage` into a row-major array. */
function toRowMajor({ storage, offset, dims, strides }) {
  const values = new storage.ArrayType(dims.reduce((count, size) => count * size, 1));
  for (let index = 0; index < values.length; index += 1) {
    let remainder = index;
    let storageIndex = offset;
    for (let axis = dims.length - 1; axis >= 0; axis -= 1) {
      storageIndex += (remainder % dims[axis]) * strides[axis];
      remainder = Math.floor(remainder / dims[axis]);
    }
    values[index] = storage.values[storageIndex];
  }
  return values;
}

/** Returns a Map from parameter name to `{ dims, values }`, where `values` is a typed array. */
function readTorchCheckpoint(checkpointBytes) {
  const storagesByKey = new Map();
  function registerStorage([, ArrayType, key]) {
    const storage = { ArrayType };
    storagesByKey.set(key, storage);
    return storage;
  }

  const reader = new BufferReader(checkpointBytes);
  const parser = new Parser({
    nameResolver: { resolve: (moduleName, name) => PICKLE_GLOBALS[`${moduleName}.${name}`] },
    persistentResolver: { resolve: registerStorage },
  });
  reader.skip(HEADER_BYTE_COUNT);
  const { _metadata, ...stateDict } = parser.read(reader);

  for (const key of parser.read(reader)) {
    const storage = storagesByKey.get(key);
    const byteCount = Number(reader.uint64()) * storage.ArrayType.BYTES_PER_ELEMENT;
    // The copy aligns the bytes for the typed array.
    storage.values = new storage.ArrayType(new Uint8Array(reader.bytes(byteCount)).buffer);
  }

  const tensors = new Map();
  for (const [name, tensor] of Object.entries(stateDict)) {
    tensors.set(name, { dims: tensor.dims, values: toRowMajor(tensor) });
  }
  return tensors;
}

module.exports = { readTorchCheckpoint };
