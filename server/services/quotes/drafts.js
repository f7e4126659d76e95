const { randomUUID } = require('node:crypto');
const { applyLineChange } = require('@keyway/rules/lines');
const { canCopyQuote } = require('@keyway/rules/quotes');
const { conflict } = require('../../utils/app-error');
const { applyOnce } = require('../applied-changes');
const { lockCart } = require('../cart');
const { buildLines, saveLines } = require('../lines');
const { productRowsBySku } = require('../product-rows');
const { attachLines, getQuote, lockQuote } = require('./read');

const LINES_TABLE = { table: 'quote_lines', parentColumn: 'quote_id' };

async function lockDraft(tx, user, quoteId) {
  const quote = await lockQuote(tx, user.accountId, quoteId);
  if (quote.status !== 'draft') {
    throw conflict(
      'quote_locked',
      'This quote has been submitted, so it can no longer be changed.',
    );
  }
  return quote;
}

/** Repeats the pack-rounding notices of `builtLines` on the lines of `quote`. */
function attachNotices(quote, builtLines) {
  const noticesBySku = new Map(builtLines.map(({ sku, notice }) => [sku, notice]));
  const lines = quote.lines.map((line) => ({ ...line, notice: noticesBySku.get(line.sku) }));
  return { ...quote, lines };
}

/** If quote `draftId` exists, returns it unchanged, so that a retried request creates one draft. */
function createDraft(db, user, { draftId, lines = [], note }) {
  const id = draftId ?? randomUUID();
  return db.transaction(async (tx) => {
    const builtLines = await buildLines(tx, user.accountId, lines, 'lines');
    const insertedCount = await tx.run(
      `INSERT INTO quotes (id, account_id, created_by, note) VALUES ($1, $2, $3, $4)
       ON CONFLICT (id) DO NOTHING`,
      [id, user.accountId, user.id, note ?? ''],
    );
    if (insertedCount > 0) await saveLines(tx, LINES_TABLE, id, [], builtLines);
    return attachNotices(await getQuote(tx, user.accountId, id), builtLines);
  });
}

/** Updates the given fields. `lines` replaces every line, and a null `note` clears the note. */
function updateDraft(db, user, quoteId, { lines, note }) {
  return db.transaction(async (tx) => {
    const draft = await lockDraft(tx, user, quoteId);
    const builtLines = lines ? await buildLines(tx, user.accountId, lines, 'lines') : draft.lines;
    await saveLines(tx, LINES_TABLE, quoteId, draft.lines, builtLines);
    if (note !== undefined) {
      await tx.run('UPDATE quotes SET note = $2 WHERE id = $1', [quoteId, note ?? '']);
    }
    return attachNotices(await getQuote(tx, user.accountId, quoteId), builtLines);
  });
}

/** Applies line `changes` in order, each once. Returns the quote with their `outcomes`. */
function changeDraftLines(db, user, quoteId, changes) {
  const skus = changes.map(({ sku }) => sku);
  return db.transaction(async (tx) => {
    await lockCart(tx, user.id);
    const draft = await lockDraft(tx, user, quoteId);
    const productsBySku = await productRowsBySku(tx, user.accountId, skus);

    let { lines } = draft;
    const outcomes = await applyOnce(tx, user.id, changes, (change) => {
      const result = applyLineChange(lines, change, productsBySku.get(change.sku));
      lines = result.lines;
      return result.outcome;
    });
    await saveLines(tx, LINES_TABLE, quoteId, draft.lines, lines);
    return { ...attachLines(draft, lines), outcomes };
  });
}

function deleteDraft(db, user, quoteId) {
  return db.transaction(async (tx) => {
    await lockDraft(tx, user, quoteId);
    await tx.run('DELETE FROM quotes WHERE id = $1', [quoteId]);
  });
}

function submitDraft(db, user, quoteId) {
  return db.transaction(async (tx) => {
    const draft = await lockDraft(tx, user, quoteId);
    if (draft.lines.length === 0) throw conflict('quote_empty', 'Add at least one part first.');
    const discontinuedLine = draft.lines.find(({ product }) => product.discontinued);
    if (discontinuedLine) {
      const { name } = discontinuedLine.product;
      throw conflict('discontinued', `${name} is no longer available. Remove it, then submit.`);
    }
    const submitted = await tx.one(
      "UPDATE quotes SET status = 'submitted' WHERE id = $1 RETURNING status, submitted_at",
      [quoteId],
    );
    return { ...draft, ...submitted };
  });
}

/** Creates a draft with the SKUs, quantities and note of quote `quoteId`. */
async function copyToDraft(db, user, quoteId, { draftId }) {
  const quote = await getQuote(db, user.accountId, quoteId);
  if (!canCopyQuote(quote)) {
    throw conflict('quote_open', 'Only a declined, expired or ordered quote can be copied.');
  }
  return createDraft(db, user, { draftId, lines: quote.lines, note: quote.note });
}

module.exports = {
  createDraft,
  updateDraft,
  changeDraftLines,
  deleteDraft,
  submitDraft,
  copyToDraft,
};
