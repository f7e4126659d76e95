// The sales desk's commands. They run the SQL that the desk could type, so the triggers validate it.
const { formatMoney } = require('@keyway/rules/format');
const { conflict, invalid, notFound } = require('../../utils/app-error');

const CHECK_VIOLATION = '23514';

/** The submitted quotes, oldest first, each with its `lines`. */
async function listWaitingQuotes(db) {
  const quotesByNumber = new Map();
  for (const row of await db.all('SELECT * FROM waiting_quotes')) {
    if (!quotesByNumber.has(row.number)) quotesByNumber.set(row.number, { ...row, lines: [] });
    quotesByNumber.get(row.number).lines.push(row);
  }
  return [...quotesByNumber.values()];
}

/** Runs `updateQuote(tx, quoteId)` on submitted quote `number`. A trigger's error is an AppError. */
async function answerQuote(db, number, updateQuote) {
  try {
    return await db.transaction(async (tx) => {
      const quote = await tx.one(
        `SELECT id, get_quote_status(status, expires_at) AS status FROM quotes
         WHERE number = $1 FOR NO KEY UPDATE`,
        [number],
      );
      if (!quote) throw notFound(`Quote ${number}`);
      if (quote.status !== 'submitted') {
        throw conflict('quote_not_submitted', `Quote ${number} is ${quote.status}, not submitted.`);
      }
      return updateQuote(tx, quote.id);
    });
  } catch (error) {
    if (error.code === CHECK_VIOLATION) throw conflict('quote_invalid', error.message);
    throw error;
  }
}

/** Released prices cannot be corrected, so one above the list price is rejected as a typing error. */
async function setLinePrice(tx, { quoteId, number }, { sku, priceCents }) {
  const line = await tx.one(
    `UPDATE quote_lines SET quoted_price_cents = $3 WHERE quote_id = $1 AND sku = $2
     RETURNING (SELECT list_price_cents FROM products WHERE sku = $2)`,
    [quoteId, sku, priceCents],
  );
  if (!line) throw invalid('prices', `Quote ${number} has no line for ${sku}.`);
  if (priceCents > line.listPriceCents) {
    const message = `${formatMoney(priceCents)} for ${sku} is above its list price of ${formatMoney(line.listPriceCents)}.`;
    throw invalid('prices', message);
  }
}

/** `prices` are `{ sku, priceCents }`. Returns `{ expiresAt }`. */
function priceQuote(db, number, { prices, validDays, salesNote }) {
  return answerQuote(db, number, async (tx, quoteId) => {
    for (const price of prices) await setLinePrice(tx, { quoteId, number }, price);
    return tx.one(
      `UPDATE quotes SET status = 'priced', expires_at = now() + make_interval(days => $2),
                         sales_note = coalesce($3, sales_note)
       WHERE id = $1 RETURNING expires_at`,
      [quoteId, validDays, salesNote],
    );
  });
}

function declineQuote(db, number, salesNote) {
  return answerQuote(db, number, (tx, quoteId) =>
    tx.run(
      "UPDATE quotes SET status = 'declined', sales_note = coalesce($2, sales_note) WHERE id = $1",
      [quoteId, salesNote],
    ),
  );
}

module.exports = { listWaitingQuotes, priceQuote, declineQuote };
