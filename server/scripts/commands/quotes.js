const { InvalidArgumentError } = require('commander');
const { formatCount, formatDate, formatMoney } = require('@keyway/rules/format');
const { customerPriceCents } = require('@keyway/rules/price');
const { formatQuoteNumber } = require('@keyway/rules/quotes');
const { parsePrice } = require('../../services/catalog/import/cell-parsers');
const { declineQuote, listWaitingQuotes, priceQuote } = require('../../services/quotes/sales-desk');

const DEFAULT_VALID_DAYS = 30;

function parseQuoteNumber(text) {
  const match = /^(?:Q-?)?(\d{1,15})$/i.exec(text);
  if (!match) throw new InvalidArgumentError('Expected a quote number such as Q-1001.');
  return Number(match[1]);
}

function parseDayCount(text) {
  if (!/^[1-9]\d{0,2}$/.test(text)) throw new InvalidArgumentError('Expected 1 to 999 days.');
  return Number(text);
}

/** Appends the `SKU=DOLLARS` argument `text` to `prices`. */
function collectPrice(text, prices = []) {
  const match = /^(.+)=(.+)$/.exec(text);
  if (!match) throw new InvalidArgumentError('Expected SKU=DOLLARS, such as A100=2.15.');
  const [, sku, dollars] = match;
  if (prices.some((price) => price.sku === sku)) {
    throw new InvalidArgumentError(`${sku} is priced twice.`);
  }
  try {
    return [...prices, { sku, priceCents: parsePrice(dollars) }];
  } catch (error) {
    throw new InvalidArgumentError(`${dollars} ${error.message}.`);
  }
}

/** Prints one line. Buyers wrote some of `text`, so control characters become spaces. */
function printLine(text) {
  console.log(text.replace(/\p{Cc}+/gu, ' '));
}

function printQuote(quote, timeZone) {
  const { number, submittedAt, companyName, buyerName, buyerEmail, note } = quote;
  const submittedOn = formatDate(submittedAt, timeZone);
  printLine(
    `${formatQuoteNumber(number)}  ${submittedOn}  ${companyName}, ${buyerName} <${buyerEmail}>`,
  );
  if (note) printLine(`  Note: ${note}`);
  for (const line of quote.lines) {
    const unitPrice = formatMoney(
      customerPriceCents(line.listPriceCents, line.featuredDiscountPct),
    );
    printLine(
      `  ${line.sku}  ${formatCount(line.qty)} ${line.uom}, now ${unitPrice}  ${line.productName}`,
    );
  }
}

module.exports = function registerQuoteCommands(program, withDependencies) {
  program.commandsGroup('Sales desk:');
  program
    .command('list-quotes')
    .description('list the quotes that are waiting for prices, oldest first')
    .action(
      withDependencies(async ({ db, settings }) => {
        const quotes = await listWaitingQuotes(db);
        if (quotes.length === 0) console.log('No quotes are waiting.');
        for (const quote of quotes) printQuote(quote, settings.warehouseTimeZone);
      }),
    );

  program
    .command('price-quote')
    .description('price a submitted quote and notify the buyer')
    .argument('<number>', 'quote number', parseQuoteNumber)
    .argument('<prices...>', 'the unit price of each line, as SKU=DOLLARS', collectPrice)
    .option('--days <count>', 'days until the quote expires', parseDayCount, DEFAULT_VALID_DAYS)
    .option('--note <text>', 'message to the buyer')
    .action(
      withDependencies(async ({ db, settings }, number, prices, { days, note }) => {
        const { expiresAt } = await priceQuote(db, number, {
          prices,
          validDays: days,
          salesNote: note,
        });
        const expiresOn = formatDate(expiresAt, settings.warehouseTimeZone);
        console.log(`${formatQuoteNumber(number)} is priced until ${expiresOn}.`);
      }),
    );

  program
    .command('decline-quote')
    .description('decline a submitted quote and notify the buyer')
    .argument('<number>', 'quote number', parseQuoteNumber)
    .option('--note <text>', 'message to the buyer')
    .action(
      withDependencies(async ({ db }, number, { note }) => {
        await declineQuote(db, number, note);
        console.log(`${formatQuoteNumber(number)} is declined.`);
      }),
    );
};
