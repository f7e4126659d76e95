const { flag, text } = require('../fields');

const MAX_LIST_NAME_CHARS = 80;

const listForm = {
  name: text('List name', { max: MAX_LIST_NAME_CHARS }),
  shared: flag('Shared', { optional: true }),
};

module.exports = { MAX_LIST_NAME_CHARS, listForm };
