// One valid request for every API route. The access tests send it as each kind of caller, and the
// bad-input tests mutate it. An entry is keyed by "METHOD /path" and has:
// - `access`: 'public', 'member' (the default) or 'admin'
// - `status`: the status for a caller who is allowed (default 200)
// - `adminStatus`, `outsiderStatus`: the status for the account's admin and for another account's
//   admin, where it differs from `status`
// - `prepare({ keyway, account, user })`: creates the records that `user` needs, and returns the
//   request as `{ params, query, headers, body, form, file }`. A route without input omits it.
const entriesByName = {
  ...require('./public-routes'),
  ...require('./account-routes'),
  ...require('./catalog-routes'),
  ...require('./crib-routes'),
  ...require('./list-and-quote-routes'),
  ...require('./order-routes'),
};

const DEFAULTS = { access: 'member', status: 200 };

const ROUTES = Object.entries(entriesByName).map(([name, entry]) => ({
  name,
  ...DEFAULTS,
  ...entry,
}));

const getRoute = (name) => ROUTES.find((route) => route.name === name);

module.exports = { ROUTES, getRoute };
