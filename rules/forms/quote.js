const { text } = require('../fields');

const MAX_QUOTE_NOTE_CHARS = 2000;

const quoteForm = { note: text('Note', { max: MAX_QUOTE_NOTE_CHARS, optional: true }) };

module.exports = { MAX_QUOTE_NOTE_CHARS, quoteForm };
