const { randomUUID } = require('node:crypto');
const { applyLineChange } = require('@keyway/rules/lines');
const { totalsOf } = require('@keyway/rules/price');
const { canConvertQuote } = require('@keyway/rules/quotes');
const { conflict, notFound } = require('../../../server/utils/app-error');
const { applyChangesOnce, getCart, saveCartLines } = require('../cart');

const FIRST_QUOTE_NUMBER = 1001;

function findQuote(state, quoteId) {
  const quote = state.quotes.find(({ id }) => id === quoteId);
  if (!quote) throw notFound('That quote');
  return quote;
}

function findDraft(state, quoteId) {
  const quote = findQuote(state, quoteId);
  if (quote.status !== 'draft') throw conflict('quote_locked', 'This quote has been submitted.');
  return quote;
}

function toResponse(state, quote) {
  const lines = quote.lines.map(({ sku, qty, quotedPriceCents = null }) => {
    const product = state.products.get(sku);
    return {
      sku,
      qty,
      quotedPriceCents,
      unitPriceCents: quotedPriceCents ?? product.priceCents,
      product,
    };
  });
  const { subtotalCents, savingsCents } = totalsOf(lines);
  return {
    ...quote,
    number: FIRST_QUOTE_NUMBER + state.quotes.indexOf(quote),
    accountId: state.account.id,
    createdByName: state.users.find(({ id }) => id === quote.createdBy).name,
    lines,
    subtotalCents,
    savingsCents,
  };
}

function toSummary({ lines, subtotalCents, savingsCents, ...quote }) {
  return {
    ...quote,
    lineCount: lines.length,
    firstProduct: lines[0]?.product ?? null,
    quotedTotalCents: quote.expiresAt ? subtotalCents : null,
  };
}

module.exports = {
  'GET /quotes': ({ state, query }) => {
    const quotes = state.quotes.filter(({ status }) => !query.status || status === query.status);
    return {
      items: quotes.map((quote) => toSummary(toResponse(state, quote))).reverse(),
      nextCursor: null,
    };
  },

  'GET /quotes/:id': ({ state, params }) => toResponse(state, findQuote(state, params.id)),

  'POST /quotes': ({ state, user, body: { lines = [], note = '' } }) => {
    const draft = {
      id: randomUUID(),
      createdBy: user.id,
      createdAt: new Date().toISOString(),
      status: 'draft',
      lines,
      note,
      submittedAt: null,
      expiresAt: null,
    };
    state.quotes.push(draft);
    return toResponse(state, draft);
  },

  'PATCH /quotes/:id': ({ state, params, body }) => {
    const draft = findDraft(state, params.id);
    draft.lines = body.lines ?? draft.lines;
    draft.note = body.note ?? draft.note;
    return toResponse(state, draft);
  },

  'PUT /quotes/:id/lines': ({ state, params, body }) => {
    const draft = findDraft(state, params.id);
    const outcomes = applyChangesOnce(state, body.changes, (change) => {
      const { lines, outcome } = applyLineChange(
        draft.lines,
        change,
        state.products.get(change.sku),
      );
      draft.lines = lines;
      return outcome;
    });
    return { ...toResponse(state, draft), outcomes };
  },

  'POST /quotes/:id/submit': ({ state, params }) => {
    const draft = findDraft(state, params.id);
    Object.assign(draft, { status: 'submitted', submittedAt: new Date().toISOString() });
    return toResponse(state, draft);
  },

  'POST /quotes/:id/convert': ({ state, user, params }) => {
    const quote = findQuote(state, params.id);
    if (!canConvertQuote(quote)) throw conflict('quote_not_priced', 'This quote is not priced.');
    quote.status = 'converted';
    const response = toResponse(state, quote);
    saveCartLines(state, user, [
      ...getCart(state, user).lines.filter(({ quoteId }) => quoteId !== quote.id),
      ...response.lines.map((line) => ({
        ...line,
        quoteId: quote.id,
        quoteExpiresAt: quote.expiresAt,
      })),
    ]);
    return { ...response, skippedSkus: [] };
  },
};
