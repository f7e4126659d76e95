const { validateDefaultAddress } = require('./addresses');

/** Returns the response body of GET /me. */
const getProfile = (db, userId) =>
  db.one(
    `SELECT u.id, u.account_id, u.role, u.name, u.email,
            json_build_object(
              'notifyQuotes', u.notify_quotes, 'notifyOrders', u.notify_orders,
              'defaultScanMode', u.default_scan_mode, 'defaultAddressId', u.default_address_id
            ) AS prefs,
            json_build_object(
              'id', a.id, 'companyName', a.company_name, 'termsEnabled', a.terms_enabled,
              'poRequired', a.po_required, 'defaultAddressId', a.default_address_id
            ) AS account
     FROM users u JOIN accounts a ON a.id = u.account_id
     WHERE u.id = $1`,
    [userId],
  );

const updateName = (db, userId, name) =>
  db.run('UPDATE users SET name = $2 WHERE id = $1', [userId, name]);

/** Updates only the preferences present in `changes`. A null `defaultAddressId` clears it. */
const updatePreferences = (db, user, changes) =>
  db.transaction(async (tx) => {
    const { notifyQuotes, notifyOrders, defaultScanMode, defaultAddressId } = changes;
    if (defaultAddressId) await validateDefaultAddress(tx, user.accountId, defaultAddressId);
    const hasAddressChange = defaultAddressId !== undefined;
    await tx.run(
      `UPDATE users SET
         notify_quotes = coalesce($2, notify_quotes),
         notify_orders = coalesce($3, notify_orders),
         default_scan_mode = coalesce($4, default_scan_mode),
         default_address_id = CASE WHEN $5 THEN $6 ELSE default_address_id END
       WHERE id = $1`,
      [user.id, notifyQuotes, notifyOrders, defaultScanMode, hasAddressChange, defaultAddressId],
    );
  });

module.exports = { getProfile, updateName, updatePreferences };
