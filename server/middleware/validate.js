const { body, matchedData, param, query, validationResult } = require('express-validator');
const { id, isBlank } = require('@keyway/rules/fields');
const { AppError, notFound } = require('../utils/app-error');

function tidy(value, field) {
  if (typeof value !== 'string') return value;
  if (isBlank(value)) return null;
  return field.clean ? field.clean(value) : value.trim();
}

/**
 * Turns a form of rules/fields into chains. Text is trimmed, and blank text becomes null.
 * With `partial`, as for PATCH, a field that was not sent is left out.
 */
const chainsIn =
  (location) =>
  (form, { partial = false } = {}) =>
    Object.entries(form).map(([name, problemWith]) =>
      location(name)
        .optional(partial)
        .custom((value) => problemWith(value) === undefined)
        .withMessage((value) => problemWith(value))
        .customSanitizer((value) => tidy(value, problemWith)),
    );

/** Runs express-validator chains. What passed is in `req.input`; anything else is a 400. */
function validate(...groups) {
  const chains = groups.flat();
  return async (req, res, next) => {
    for (const chain of chains) {
      const result = await chain.run(req);
      if (!result.isEmpty() && result.context.bail) break;
    }
    const errors = validationResult(req)
      .array({ onlyFirstError: true })
      .map(({ path, msg }) => ({ field: path, message: msg }));
    if (errors.length > 0) throw new AppError(400, 'invalid', errors[0].message, { errors });
    req.input = matchedData(req);
    next();
  };
}

/**
 * A chain for an array of up to `max` objects that each follow `form`. It takes one pass, where
 * wildcard chains take quadratic time over hundreds of lines.
 */
function listInBody(name, form, { max, tooLong }) {
  const fields = Object.entries(form);
  return body(name)
    .custom((items) => {
      if (!Array.isArray(items)) throw new Error(`Send ${name} as a list.`);
      if (items.length > max) throw new Error(tooLong);
      items.forEach((item, index) => {
        for (const [field, problemWith] of fields) {
          const problem = problemWith(item?.[field], item);
          if (problem) throw new Error(`Item ${index + 1}: ${problem}`);
        }
      });
      return true;
    })
    .bail()
    .customSanitizer((items) =>
      items.map((item) =>
        Object.fromEntries(fields.map(([key, field]) => [key, tidy(item[key], field)])),
      ),
    );
}

/** For `router.param`: a malformed id names nothing, just as another account's does. */
const recordId = (what) => (req, res, next, value) =>
  next(id(what)(value) || value !== value.trim() ? notFound(what) : undefined);

module.exports = {
  validate,
  inBody: chainsIn(body),
  inQuery: chainsIn(query),
  inPath: chainsIn(param),
  listInBody,
  recordId,
};
