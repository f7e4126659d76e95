// Queued by a trigger when the sales desk prices or declines a quote.
const { formatDate, formatMoney, plural } = require('@keyway/rules/format');
const { formatQuoteNumber } = require('@keyway/rules/quotes');
const { queueMail } = require('../services/mail');
const { getQuote } = require('../services/quotes/read');

function buildPricedMail(quote, timeZone) {
  const rows = [['Quoted total', formatMoney(quote.subtotalCents)]];
  if (quote.savingsCents > 0)
    rows.push(['Savings off list price', formatMoney(quote.savingsCents)]);
  rows.push(['Expires', formatDate(quote.expiresAt, timeZone)]);
  return {
    subject: `Quote ${formatQuoteNumber(quote.number)} is priced`,
    heading: 'Your quote is ready',
    paragraphs: [
      `We priced ${plural(quote.lines.length, 'item')}. Order before the quote expires to get these prices.`,
    ],
    rows,
  };
}

function buildDeclinedMail(quote) {
  return {
    subject: `Quote ${formatQuoteNumber(quote.number)} was declined`,
    heading: 'We could not price this quote',
    paragraphs: ['You can copy it to a new draft, change it and submit it again.'],
  };
}

async function queueQuoteMail({ db, settings }, { quoteId }) {
  const buyer = await db.one(
    `SELECT u.email, u.account_id FROM quotes q JOIN users u ON u.id = q.created_by
     WHERE q.id = $1 AND u.notify_quotes AND u.removed_at IS NULL`,
    [quoteId],
  );
  if (!buyer) return;

  const quote = await getQuote(db, buyer.accountId, quoteId);
  const mail =
    quote.status === 'declined'
      ? buildDeclinedMail(quote)
      : buildPricedMail(quote, settings.warehouseTimeZone);
  if (quote.salesNote) mail.paragraphs.push(`From the sales desk: ${quote.salesNote}`);
  await queueMail(db, {
    ...mail,
    to: buyer.email,
    action: { label: 'View quote', path: `/quotes/${quote.id}` },
  });
}

module.exports = { run: queueQuoteMail };
