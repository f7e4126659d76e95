const { text } = require('../fields');

const quoteForm = { note: text('Note', { max: 2000, optional: true }) };

module.exports = { quoteForm };
