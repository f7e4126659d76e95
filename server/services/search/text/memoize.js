const MAX_ENTRIES = 20_000;

/**
 * Caches the results of the one-argument function `compute`. The cache is cleared when it is full,
 * because the indexer makes about 100 lookups a product and LRU bookkeeping would dominate them.
 */
function memoize(compute) {
  const results = new Map();
  return (argument) => {
    let result = results.get(argument);
    if (result === undefined) {
      if (results.size === MAX_ENTRIES) results.clear();
      result = compute(argument);
      results.set(argument, result);
    }
    return result;
  };
}

module.exports = { memoize };
