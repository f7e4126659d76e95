// A link authorizes saving one card for the session that requested it.
const { generateToken, hashToken } = require('../../utils/tokens');
const { lockCart, saveCheckoutForm } = require('../cart');
const { saveCard } = require('./cards');

const MAX_GATEWAY_ATTEMPTS = 5;

/**
 * Returns the path of the card form. The link replaces any earlier one of the same session. If the
 * session ended during the request, no link is stored, and the form reports it as expired.
 */
async function createCardFormLink(db, user, { returnUrl, selectForCheckout }) {
  const token = generateToken();
  await db.run(
    `WITH session AS (SELECT id FROM sessions WHERE id = $2 FOR KEY SHARE),
       replaced AS (DELETE FROM card_form_links WHERE session_id = (SELECT id FROM session))
     INSERT INTO card_form_links (token_hash, session_id, return_url, select_for_checkout, expires_at)
     SELECT $1, id, $3, $4, now() + interval '15 minutes' FROM session`,
    [hashToken(token), user.sessionId, returnUrl, Boolean(selectForCheckout)],
  );
  return `/api/card-form?token=${token}`;
}

/** Returns the link for `token`, also if it is no longer usable, or undefined if it is unknown. */
const findCardFormLink = (db, token) =>
  db.one(
    `SELECT l.token_hash, l.return_url, l.select_for_checkout, l.used_at IS NOT NULL AS is_used,
            l.used_at IS NULL AND l.expires_at > now() AND l.attempt_count < $2 AS is_usable,
            u.id AS user_id, u.name AS user_name, a.company_name
     FROM card_form_links l
     JOIN sessions s ON s.id = l.session_id
     JOIN users u ON u.id = s.user_id AND u.removed_at IS NULL
     JOIN accounts a ON a.id = u.account_id
     WHERE l.token_hash = $1`,
    [hashToken(token), MAX_GATEWAY_ATTEMPTS],
  );

/** Counts one gateway call against `link`. Returns false if the link has none left. */
async function claimGatewayAttempt(db, link) {
  const rowCount = await db.run(
    `UPDATE card_form_links SET attempt_count = attempt_count + 1
     WHERE token_hash = $1 AND attempt_count < $2`,
    [link.tokenHash, MAX_GATEWAY_ATTEMPTS],
  );
  return rowCount > 0;
}

/** Marks `link` as used and saves `tokenizedCard`. Does nothing if the link was used meanwhile. */
const redeemCardFormLink = (db, link, tokenizedCard) =>
  db.transaction(async (tx) => {
    await lockCart(tx, link.userId);
    const rowCount = await tx.run(
      'UPDATE card_form_links SET used_at = now() WHERE token_hash = $1 AND used_at IS NULL',
      [link.tokenHash],
    );
    if (rowCount === 0) return;
    const paymentMethodId = await saveCard(tx, link.userId, tokenizedCard);
    if (link.selectForCheckout) {
      await saveCheckoutForm(tx, link.userId, { payMethod: 'card', paymentMethodId });
    }
  });

module.exports = { createCardFormLink, findCardFormLink, claimGatewayAttempt, redeemCardFormLink };
