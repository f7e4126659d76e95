/** An expected failure. Its message is for the buyer or operator; `details` join the reply. */
class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

const invalid = (field, message) =>
  new Refusal(400, 'invalid', message, { errors: [{ field, message }] });

const forbidden = (message) => new Refusal(403, 'forbidden', message);

const notFound = (what) => new Refusal(404, 'not_found', `${what} was not found.`);

const conflict = (code, message, details) => new Refusal(409, code, message, details);

module.exports = { Refusal, invalid, forbidden, notFound, conflict };
