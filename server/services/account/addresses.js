const { conflict, invalid, notFound } = require('../../utils/app-error');
const { lockAccount } = require('./account-lock');

const MAX_ADDRESSES = 500;

const ADDRESS_COLUMNS = `id, account_id, label, line1, line2, city, region, postal_code,
  next_day_eligible(postal_code)`;

const listAddresses = (db, accountId) =>
  db.all(`SELECT ${ADDRESS_COLUMNS} FROM addresses WHERE account_id = $1 ORDER BY created_at`, [
    accountId,
  ]);

/**
 * SQL for the id of the user's default address, else the account's default, else the account's
 * oldest address. `userId` and `accountId` are SQL expressions, such as '$1'.
 */
const buildDefaultAddressIdSql = (userId, accountId) => `coalesce(
  (SELECT default_address_id FROM users WHERE id = ${userId}),
  (SELECT default_address_id FROM accounts WHERE id = ${accountId}),
  (SELECT id FROM addresses WHERE account_id = ${accountId} ORDER BY created_at LIMIT 1))`;

/** Returns the default address of `user`, or undefined if the account has no address. */
const getDefaultAddress = (db, user) =>
  db.one(
    `SELECT ${ADDRESS_COLUMNS} FROM addresses WHERE id = ${buildDefaultAddressIdSql('$1', '$2')}`,
    [user.id, user.accountId],
  );

/** Throws a 400 unless `addressId` belongs to the account, and locks the address against deletion. */
async function validateDefaultAddress(tx, accountId, addressId) {
  await lockAccount(tx, accountId);
  const address = await tx.one('SELECT id FROM addresses WHERE id = $1 AND account_id = $2', [
    addressId,
    accountId,
  ]);
  if (!address) throw invalid('defaultAddressId', 'Choose one of your saved addresses.');
}

/**
 * The first address of an account becomes its default. If an identical address exists, it is
 * returned instead, so that a retried request saves one address.
 */
const createAddress = (db, accountId, { label, line1, line2, city, region, postalCode }) =>
  db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    const values = [accountId, label, line1, line2, city, region, postalCode];
    const identicalAddress = await tx.one(
      `SELECT ${ADDRESS_COLUMNS} FROM addresses WHERE account_id = $1
         AND (label, line1, line2, city, region, postal_code) IS NOT DISTINCT FROM ($2, $3, $4, $5, $6, $7)`,
      values,
    );
    if (identicalAddress) return identicalAddress;
    const address = await tx.one(
      `INSERT INTO addresses (account_id, label, line1, line2, city, region, postal_code)
       SELECT $1, $2, $3, $4, $5, $6, $7
       WHERE (SELECT count(*) FROM addresses WHERE account_id = $1) < $8
       RETURNING ${ADDRESS_COLUMNS}`,
      [...values, MAX_ADDRESSES],
    );
    if (!address) {
      throw conflict('too_many_addresses', `An account can have up to ${MAX_ADDRESSES} addresses.`);
    }
    await ensureDefaultAddress(tx, accountId);
    return address;
  });

/** Updates only the fields present in `changes`. */
const updateAddress = (db, accountId, addressId, changes) =>
  db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    const address = await tx.one(
      `SELECT ${ADDRESS_COLUMNS} FROM addresses WHERE id = $1 AND account_id = $2`,
      [addressId, accountId],
    );
    if (!address) throw notFound('That address');

    const { label, line1, line2, city, region, postalCode } = { ...address, ...changes };
    return tx.one(
      `UPDATE addresses SET label = $2, line1 = $3, line2 = $4, city = $5, region = $6, postal_code = $7
       WHERE id = $1 RETURNING ${ADDRESS_COLUMNS}`,
      [addressId, label, line1, line2, city, region, postalCode],
    );
  });

/** Orders are unaffected, because each stores a copy of its address. */
const deleteAddress = (db, accountId, addressId) =>
  db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    const rowCount = await tx.run('DELETE FROM addresses WHERE id = $1 AND account_id = $2', [
      addressId,
      accountId,
    ]);
    if (rowCount === 0) throw notFound('That address');
    await ensureDefaultAddress(tx, accountId);
  });

/** Sets the oldest address as the account's default if it has none. */
function ensureDefaultAddress(tx, accountId) {
  return tx.run(
    `UPDATE accounts
     SET default_address_id = (SELECT id FROM addresses WHERE account_id = $1 ORDER BY created_at LIMIT 1)
     WHERE id = $1 AND default_address_id IS NULL`,
    [accountId],
  );
}

module.exports = {
  listAddresses,
  buildDefaultAddressIdSql,
  getDefaultAddress,
  validateDefaultAddress,
  createAddress,
  updateAddress,
  deleteAddress,
};
