const fc = require('fast-check');
const { badText, badValue } = require('../bad-input');

const isContainer = (value) =>
  typeof value === 'object' && value !== null && !Buffer.isBuffer(value);

function listPaths(value, path) {
  if (!isContainer(value)) return [path];
  return [path, ...Object.keys(value).flatMap((key) => listPaths(value[key], [...path, key]))];
}

/** Returns the key path of every value in `request`, including the whole body and its arrays. */
function listMutablePaths(request) {
  const nestedPaths = listPaths(request, []).filter((path) => path.length > 1);
  return request.body ? [['body'], ...nestedPaths] : nestedPaths;
}

/** Inserts `text` into a Buffer or the string form of `original`, at `percent` of its length. */
function insertText(original, { text, percent }) {
  if (Buffer.isBuffer(original)) {
    const index = Math.round((original.length * percent) / 100);
    return Buffer.concat([
      original.subarray(0, index),
      Buffer.from(text),
      original.subarray(index),
    ]);
  }
  const originalText = typeof original === 'string' ? original : String(JSON.stringify(original));
  const index = Math.round((originalText.length * percent) / 100);
  return originalText.slice(0, index) + text + originalText.slice(index);
}

const MUTATORS = {
  replace: (original, { value }) => value,
  insert: insertText,
  remove: () => undefined,
  repeat: (original) => [original, original],
  uppercase: (original) => (typeof original === 'string' ? original.toUpperCase() : original),
};

/** An arbitrary for one or two mutations at `paths`. */
function createMutationsArbitrary(paths) {
  const path = fc.constantFrom(...paths);
  const percent = fc.oneof(fc.constantFrom(0, 100), fc.nat(100));
  const mutation = fc.oneof(
    { weight: 3, arbitrary: fc.record({ path, kind: fc.constant('replace'), value: badValue }) },
    {
      weight: 2,
      arbitrary: fc.record({ path, kind: fc.constant('insert'), text: badText, percent }),
    },
    {
      weight: 1,
      arbitrary: fc.record({ path, kind: fc.constantFrom('remove', 'repeat', 'uppercase') }),
    },
  );
  return fc.noBias(fc.array(mutation, { minLength: 1, maxLength: 2 }));
}

/** Returns a copy of `value` with `mutation` applied at `path`, if that path still exists. */
function applyMutation(value, mutation, path = mutation.path) {
  if (path.length === 0) return MUTATORS[mutation.kind](value, mutation);
  if (!isContainer(value)) return value;
  const [key, ...remainingPath] = path;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = applyMutation(value[key], mutation, remainingPath);
  if (copy[key] === undefined) delete copy[key];
  return copy;
}

const applyMutations = (request, mutations) =>
  mutations.reduce((mutated, mutation) => applyMutation(mutated, mutation), request);

module.exports = { listMutablePaths, createMutationsArbitrary, applyMutations };
