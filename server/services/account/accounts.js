const { conflict, notFound } = require('../../utils/app-error');
const { queueInvitation } = require('../auth/code-mails');
const { hashPassword } = require('../auth/passwords');
const { validateDefaultAddress } = require('./addresses');

const ACCOUNT_COLUMNS =
  'id, company_name, terms_enabled, po_required, default_address_id, created_at';

const getAccount = (db, accountId) =>
  db.one(`SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE id = $1`, [accountId]);

/** Updates only the fields that are present. */
const updateAccount = (db, accountId, { companyName, poRequired, defaultAddressId }) =>
  db.transaction(async (tx) => {
    if (defaultAddressId) await validateDefaultAddress(tx, accountId, defaultAddressId);
    return tx.one(
      `UPDATE accounts SET
         company_name = coalesce($2, company_name),
         po_required = coalesce($3, po_required),
         default_address_id = coalesce($4, default_address_id),
         revision = revision + 1
       WHERE id = $1 RETURNING ${ACCOUNT_COLUMNS}`,
      [accountId, companyName, poRequired, defaultAddressId],
    );
  });

/** Throws a 409 if `email` is a member of any account, or is already invited to `companyName`. */
async function assertEmailAvailable(tx, email, companyName) {
  const existingAccount = await tx.one(
    `SELECT a.company_name FROM users u JOIN accounts a ON a.id = u.account_id
     WHERE lower(u.email) = lower($1) AND u.removed_at IS NULL
       AND (NOT u.is_invited OR lower(a.company_name) = lower($2))`,
    [email, companyName],
  );
  if (existingAccount) {
    throw conflict('email_in_use', `${email} already belongs to ${existingAccount.companyName}.`);
  }
}

/**
 * Creates an account and its first admin, who is invited by mail if `password` is omitted.
 * Returns `{ accountId, userId }`.
 */
async function createAccount(db, { companyName, name, email, termsEnabled = false, password }) {
  const isInvited = password === undefined;
  const passwordHash = isInvited ? null : await hashPassword(password);
  return db.transaction(async (tx) => {
    await assertEmailAvailable(tx, email, companyName);
    const account = await tx.one(
      'INSERT INTO accounts (company_name, terms_enabled) VALUES ($1, $2) RETURNING id',
      [companyName, termsEnabled],
    );
    const user = await tx.one(
      `INSERT INTO users (account_id, role, name, email, password_hash, is_invited)
       VALUES ($1, 'admin', $2, $3, $4, $5) RETURNING id`,
      [account.id, name, email, passwordHash, isInvited],
    );
    if (isInvited) await queueInvitation(tx, user.id);
    return { accountId: account.id, userId: user.id };
  });
}

/** Returns the id of the account that `email` is a member of or, failing that, is invited to. */
async function findAccountIdByEmail(db, email) {
  const users = await db.all(
    `SELECT account_id, is_invited FROM users
     WHERE lower(email) = lower($1) AND removed_at IS NULL ORDER BY is_invited`,
    [email],
  );
  if (users.length === 0) throw notFound(`A member with the email ${email}`);
  if (users[0].isInvited && users.length > 1) {
    throw conflict(
      'ambiguous_email',
      `${email} is invited to ${users.length} accounts. Use another member's email.`,
    );
  }
  return users[0].accountId;
}

async function setTermsEnabled(db, memberEmail, termsEnabled) {
  const accountId = await findAccountIdByEmail(db, memberEmail);
  return db.one(
    `UPDATE accounts SET terms_enabled = $2, revision = revision + 1
     WHERE id = $1 RETURNING ${ACCOUNT_COLUMNS}`,
    [accountId, termsEnabled],
  );
}

module.exports = {
  getAccount,
  updateAccount,
  createAccount,
  findAccountIdByEmail,
  setTermsEnabled,
};
