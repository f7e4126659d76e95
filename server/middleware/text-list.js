const { body } = require('express-validator');

/** A validation chain for the body field `name`: up to `maxLength` strings that satisfy `field`. */
function createTextListChain(name, field, maxLength) {
  return body(name)
    .custom((values) => {
      if (!Array.isArray(values)) throw new Error(`Send ${name} as a list.`);
      if (values.length > maxLength) throw new Error(`Send up to ${maxLength} ${name} at a time.`);
      const message = values.map((value) => field(value)).find(Boolean);
      if (message) throw new Error(message);
      return true;
    })
    .bail()
    .customSanitizer((values) => values.map((value) => value.trim()));
}

module.exports = { createTextListChain };
