// A request moves lines out of the buyer's cart. It reserves no stock and charges nothing.
const { randomUUID } = require('node:crypto');
const { lineKey, linesByKey } = require('@keyway/rules/cart');
const { formatCount } = require('@keyway/rules/format');
const { MAX_LINES, MAX_QTY } = require('@keyway/rules/limits');
const { findExceededLimit } = require('@keyway/rules/spending-limits');
const { conflict, forbidden } = require('../../utils/app-error');
const { loadCart, lockCart, saveCartLines, saveCheckoutForm } = require('../cart');
const { removeSubmittedLines } = require('../orders/cart-removal');
const { prepareCartDraft } = require('../orders/draft');
const { assertSameRequest, hashRequest } = require('../orders/idempotency');
const { discardUnpaidOrder } = require('../orders/status');
const { getSpendingLimits } = require('./limits');
const { queueApprovalRequestMails } = require('./mails');
const { getApproval, loadApproval } = require('./queries');

async function insertApproval(tx, draft, input, exceededLimit) {
  const { id } = await tx.one(
    `INSERT INTO approvals (account_id, user_id, idempotency_key, request_hash, address, po_number,
                            job_name, delivery_option, pay_method, payment_method_id, backorder_skus,
                            delivery_fee_cents, total_cents, exceeded_limit, note)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15) RETURNING id`,
    [
      draft.buyer.accountId,
      draft.buyer.id,
      input.idempotencyKey,
      hashRequest(input),
      draft.address,
      draft.poNumber,
      draft.jobName,
      draft.deliveryOption,
      draft.payMethod,
      draft.card?.id,
      input.backorderSkus ?? [],
      draft.deliveryFeeCents,
      draft.totalCents,
      exceededLimit,
      input.note,
    ],
  );
  const getColumn = (field) => draft.lines.map((line) => line[field]);
  await tx.run(
    `INSERT INTO approval_lines (approval_id, sku, qty, unit_price_cents, quote_id, position)
     SELECT $1, * FROM unnest($2::text[], $3::int[], $4::int[], $5::uuid[]) WITH ORDINALITY`,
    [id, getColumn('sku'), getColumn('qty'), getColumn('unitPriceCents'), getColumn('quoteId')],
  );
  return id;
}

async function submitRequest(tx, settings, user, input) {
  await lockCart(tx, user.id);
  const previousRequest = await tx.one(
    'SELECT id, request_hash FROM approvals WHERE user_id = $1 AND idempotency_key = $2',
    [user.id, input.idempotencyKey],
  );
  if (previousRequest) {
    assertSameRequest(previousRequest.requestHash, input);
    return previousRequest.id;
  }

  await discardUnpaidOrder(tx, user.id, null, 'It was replaced by a request for approval.');
  const draft = await prepareCartDraft(tx, settings, user, input);
  const limits = await getSpendingLimits(tx, settings, user.id);
  const exceededLimit = findExceededLimit(limits, draft.totalCents);
  if (!exceededLimit) {
    throw conflict(
      'approval_not_needed',
      'This order is within your limits. You can place it now.',
    );
  }

  const approvalId = await insertApproval(tx, draft, input, exceededLimit);
  await removeSubmittedLines(tx, user, draft.lines);
  await queueApprovalRequestMails(tx, await loadApproval(tx, settings, user, approvalId));
  return approvalId;
}

/** Requests approval for the cart of `user`. `input` is `approvalRequestForm` plus `idempotencyKey`. */
async function requestApproval(dependencies, user, input) {
  const { db, settings } = dependencies;
  const approvalId = await db.transaction((tx) => submitRequest(tx, settings, user, input));
  return getApproval(dependencies, user, approvalId);
}

/** Adds `requestLines` to `cartLines`. Throws a 409 unless every unit fits. */
function mergeLines(cartLines, requestLines) {
  const mergedLines = linesByKey(cartLines);
  for (const line of requestLines) {
    const existingLine = mergedLines.get(lineKey(line)) ?? { qty: 0, openedBy: randomUUID() };
    // A quote that is in the cart again must not exceed its quoted quantity.
    const qty = line.quoteId ? Math.max(existingLine.qty, line.qty) : existingLine.qty + line.qty;
    if (qty > MAX_QTY) {
      const message = `Your cart would hold more than ${formatCount(MAX_QTY)} of ${line.sku}. Reduce that line first.`;
      throw conflict('cart_full', message);
    }
    mergedLines.set(lineKey(line), { ...line, ...existingLine, qty });
  }
  if (mergedLines.size > MAX_LINES) {
    throw conflict('cart_full', `A cart holds up to ${MAX_LINES} lines. Remove some first.`);
  }
  return [...mergedLines.values()];
}

/** Puts a rejected or withdrawn request back into the buyer's cart. Repeating it adds nothing. */
async function restoreApprovalToCart(dependencies, user, approvalId) {
  await dependencies.db.transaction(async (tx) => {
    await lockCart(tx, user.id);
    const approval = await loadApproval(tx, dependencies.settings, user, approvalId);
    if (approval.userId !== user.id) throw forbidden('Only the buyer who asked can do this.');
    if (!['rejected', 'withdrawn'].includes(approval.status)) {
      throw conflict('not_restorable', 'Only a rejected or withdrawn request can go back.');
    }
    if (approval.restoredAt) return;

    const cart = await loadCart(tx, user);
    await saveCartLines(tx, cart, mergeLines(cart.lines, approval.lines));
    // A cart that has lines keeps the checkout form that belongs to them.
    if (cart.lines.length === 0) {
      const { address, poNumber, jobName, deliveryOption } = approval;
      const form = { addressId: address.id, poNumber, jobName, deliveryOption };
      await saveCheckoutForm(tx, user.id, form);
    }
    await tx.run('UPDATE approvals SET restored_at = now() WHERE id = $1', [approvalId]);
  });
  return getApproval(dependencies, user, approvalId);
}

module.exports = { requestApproval, restoreApprovalToCart };
