const { text } = require('../fields');
const { MAX_SKU_CHARS } = require('../limits');

const ownPartNumberForm = {
  number: text('Your part number', {
    max: 40,
    pattern: /[\p{L}\p{N}]/u,
    message: 'Your part number needs a letter or a digit.',
  }),
  sku: text('Keyway SKU', { max: MAX_SKU_CHARS }),
};

module.exports = { ownPartNumberForm };
