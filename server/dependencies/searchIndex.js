const { createSearchIndex } = require('../services/search/search-index');

module.exports = createSearchIndex;
