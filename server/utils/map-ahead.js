/**
 * Yields the result of async `mapItem` for each of `items`, in order. Up to `maxPendingCount` calls
 * run ahead of the consumer.
 */
async function* mapAhead(items, mapItem, maxPendingCount) {
  const pendingResults = [];
  for await (const item of items) {
    const result = mapItem(item);
    // A failure is thrown when its turn comes. Until then it must not count as unhandled.
    result.catch(() => {});
    pendingResults.push(result);
    if (pendingResults.length === maxPendingCount) yield pendingResults.shift();
  }
  yield* pendingResults;
}

module.exports = { mapAhead };
