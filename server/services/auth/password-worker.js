// Runs in a worker thread of the pool in passwords.js.
const bcrypt = require('bcryptjs');

const hashPassword = ({ password, cost }) => bcrypt.hashSync(password, cost);

const comparePassword = ({ password, passwordHash }) => bcrypt.compareSync(password, passwordHash);

module.exports = { hashPassword, comparePassword };
