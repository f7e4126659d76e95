const { CsvError, parse } = require('csv-parse/sync');

/** Returns `{ rowsJson }` or `{ csvError }`. JSON crosses threads faster than arrays of strings. */
module.exports = function parseChunk({ text, options }) {
  try {
    return { rowsJson: JSON.stringify(parse(text, options)) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // A thrown error would lose its class and its properties on the way to the main thread.
    return { csvError: { code: error.code, message: error.message, records: error.records } };
  }
};
