const { flag, id, oneOf, text } = require('../fields');
const { emailField } = require('./auth');

const ROLES = ['buyer', 'admin'];
const SCAN_MODES = ['bin', 'catalog'];

const companyNameForm = { companyName: text('Company name') };

const accountForm = {
  ...companyNameForm,
  poRequired: flag('Require a PO number'),
  defaultAddressId: id('Default address'),
};

const profileForm = { name: text('Name', { max: 80 }) };

const preferencesForm = {
  notifyQuotes: flag('Quote emails'),
  notifyOrders: flag('Order emails'),
  defaultScanMode: oneOf('Scanner mode', SCAN_MODES),
  // Null selects the account's default address.
  defaultAddressId: id('Default address', { optional: true }),
};

const roleForm = { role: oneOf('Role', ROLES) };

const invitationForm = { ...profileForm, email: emailField, ...roleForm };

module.exports = {
  companyNameForm,
  accountForm,
  profileForm,
  preferencesForm,
  roleForm,
  invitationForm,
};
