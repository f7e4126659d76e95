const { invalid, notFound } = require('../../utils/app-error');

// A card is valid through the last day of its expiry month.
const CARD_COLUMNS = `id, brand, last4, expiry_month, expiry_year,
  make_date(expiry_year, expiry_month, 1) + interval '1 month' <= now() AS is_expired`;

const listCards = (db, userId) =>
  db.all(`SELECT ${CARD_COLUMNS} FROM payment_methods WHERE user_id = $1 ORDER BY created_at`, [
    userId,
  ]);

/** Returns the card with its `gatewayToken`, which must not be sent to a client. */
async function getChargeableCard(db, userId, cardId) {
  const card = await db.one(
    `SELECT ${CARD_COLUMNS}, gateway_token FROM payment_methods WHERE id = $1 AND user_id = $2`,
    [cardId, userId],
  );
  if (!card) throw notFound('That card');
  if (card.isExpired) throw invalid('paymentMethodId', 'That card has expired.');
  return card;
}

/** Returns the card's id. Saving the same card again replaces its token. */
async function saveCard(db, userId, { token, brand, last4, expiryMonth, expiryYear }) {
  const { id } = await db.one(
    `INSERT INTO payment_methods (user_id, gateway_token, brand, last4, expiry_month, expiry_year)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id, brand, last4, expiry_month, expiry_year)
       DO UPDATE SET gateway_token = excluded.gateway_token
     RETURNING id`,
    [userId, token, brand, last4, expiryMonth, expiryYear],
  );
  return id;
}

async function deleteCard(db, userId, cardId) {
  const rowCount = await db.run('DELETE FROM payment_methods WHERE id = $1 AND user_id = $2', [
    cardId,
    userId,
  ]);
  if (rowCount === 0) throw notFound('That card');
}

module.exports = { listCards, getChargeableCard, saveCard, deleteCard };
