const { text } = require('../fields');
const { profileForm } = require('./account');
const { emailField } = require('./auth');

const supportForm = {
  orderNumber: text('Order number', { max: 40, optional: true }),
  message: text('Message', { max: 4000 }),
};

const guestSupportForm = { ...profileForm, email: emailField, ...supportForm };

module.exports = { supportForm, guestSupportForm };
