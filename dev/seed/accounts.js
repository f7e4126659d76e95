const { createAccount } = require('../../server/services/account/accounts');
const { createAddress } = require('../../server/services/account/addresses');
const { setSpendingLimits } = require('../../server/services/approvals/limits');
const { DEMO_LOGINS, DEMO_PASSWORD } = require('./logins');

const ADDRESSES = [
  {
    label: 'Main plant',
    line1: '4100 Foundry Road',
    line2: 'Dock 3',
    city: 'Rockford',
    region: 'IL',
    postalCode: '61109',
  },
  {
    label: 'Anchorage service shop',
    line1: '210 Cannery Way',
    city: 'Anchorage',
    region: 'AK',
    postalCode: '99501',
  },
];

/** Inserts a buyer who has the same password as `admin`. */
function addBuyer(db, admin, { name, email }) {
  return db.one(
    `INSERT INTO users (account_id, role, name, email, password_hash)
     SELECT account_id, 'buyer', $2, $3, password_hash FROM users WHERE id = $1
     RETURNING id, account_id, role, name, email`,
    [admin.id, name, email],
  );
}

/** Creates an empty account and one with three members. Returns the latter's ids and members. */
async function seedAccounts(db) {
  const accountOptions = { termsEnabled: true, password: DEMO_PASSWORD };
  await createAccount(db, {
    companyName: 'Harborline Packaging',
    ...DEMO_LOGINS.newAdmin,
    ...accountOptions,
  });
  const { accountId, userId } = await createAccount(db, {
    companyName: 'Northgate Machine Works',
    ...DEMO_LOGINS.admin,
    ...accountOptions,
  });
  for (const address of ADDRESSES) await createAddress(db, accountId, address);

  const admin = { id: userId, accountId, role: 'admin', ...DEMO_LOGINS.admin };
  const buyer = await addBuyer(db, admin, DEMO_LOGINS.buyer);
  const limitedBuyer = await addBuyer(db, admin, DEMO_LOGINS.limitedBuyer);
  await setSpendingLimits(db, accountId, limitedBuyer.id, {
    orderLimitCents: 25_000,
    monthlyLimitCents: 100_000,
  });
  return { accountId, admin, buyer, limitedBuyer };
}

module.exports = { seedAccounts };
