const { formatCount } = require('@keyway/rules/format');
const { invalid } = require('../../../utils/app-error');

const MAX_CATEGORIES = 50_000;

const toPathKey = (levels) => levels.join('\n').toLowerCase();

/**
 * Category paths and spec names that differ only in letter case are the same. The first spelling
 * seen, in the database or else in the file, is the canonical one.
 */
async function loadSpellings(tx) {
  const categories = await tx.all('SELECT path FROM categories');
  const { specNames } = await tx.one('SELECT spec_names FROM catalog_state');
  const pathsByKey = new Map(categories.map(({ path }) => [toPathKey(path), path]));
  const specNamesByKey = new Map(specNames.map((name) => [name.toLowerCase(), name]));

  function toCanonicalPath(levels) {
    if (levels.length === 0) return levels;
    const key = toPathKey(levels);
    if (!pathsByKey.has(key)) {
      if (pathsByKey.size >= MAX_CATEGORIES) {
        throw invalid(
          'file',
          `A catalog can have up to ${formatCount(MAX_CATEGORIES)} categories.`,
        );
      }
      pathsByKey.set(key, [...toCanonicalPath(levels.slice(0, -1)), levels.at(-1)]);
    }
    return pathsByKey.get(key);
  }

  function toCanonicalSpecName(name) {
    const key = name.toLowerCase();
    if (!specNamesByKey.has(key)) specNamesByKey.set(key, name);
    return specNamesByKey.get(key);
  }

  return { toCanonicalPath, toCanonicalSpecName, getSpecNames: () => [...specNamesByKey.values()] };
}

module.exports = { loadSpellings };
