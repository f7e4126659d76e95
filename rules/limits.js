/** Past any of these, the app and the server refuse at once and name the limit. */
module.exports = {
  MAX_QTY: 9999,
  MAX_LINES: 500,
  MAX_CHANGES_PER_REQUEST: 500,
  MAX_QUICK_ORDER_ROWS: 50,
  MAX_SEARCH_CHARS: 200,
  MAX_SKU_CHARS: 64,
  MAX_DISCOUNT_PCT: 25,
  MAX_JSON_BYTES: 1024 * 1024,
  MAX_PHOTO_BYTES: 15 * 1024 * 1024,
  MAX_PHOTO_PIXELS: 50_000_000,
};
