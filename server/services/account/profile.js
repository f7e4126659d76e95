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

module.exports = { getProfile };
