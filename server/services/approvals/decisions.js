const { conflict, forbidden } = require('../../utils/app-error');
const { prepareDraft } = require('../orders/draft');
const { discardUnpaidOrder } = require('../orders/status');
const { findReusableOrderId } = require('../orders/storage');
const { completeOrder, submitOrder } = require('../orders/submission');
const { queueRejectionMail } = require('./mails');
const { getApproval, loadApproval } = require('./queries');

/** Locks the buyer's cart, which serializes decisions on the request, and returns the request. */
async function lockApproval(tx, settings, user, approvalId) {
  await tx.run(
    `SELECT FROM carts WHERE user_id = (SELECT user_id FROM approvals WHERE id = $1 AND account_id = $2)
     FOR NO KEY UPDATE`,
    [approvalId, user.accountId],
  );
  return loadApproval(tx, settings, user, approvalId);
}

function assertPending({ status }) {
  if (status !== 'pending')
    throw conflict('already_decided', `This request was already ${status}.`);
}

async function submitApprovedOrder(tx, settings, admin, approvalId, input) {
  const approval = await lockApproval(tx, settings, admin, approvalId);
  if (approval.status === 'approved') return { orderId: approval.order.id };
  assertPending(approval);
  if (approval.isBuyerRemoved) {
    const message = `${approval.buyerName} is no longer a member, so this request can only be rejected.`;
    throw conflict('buyer_removed', message);
  }

  const reusableOrderId = await findReusableOrderId(tx, approval.userId, approvalId);
  const draft = await prepareDraft(tx, settings, {
    buyer: { id: approval.userId, accountId: approval.accountId },
    lines: approval.lines,
    address: approval.address,
    form: {
      deliveryOption: approval.deliveryOption,
      jobName: approval.jobName,
      poNumber: input.poNumber ?? approval.poNumber,
      payMethod: input.payMethod ?? approval.payMethod,
      paymentMethodId: approval.paymentMethodId,
      backorderSkus: [...approval.backorderSkus, ...(input.backorderSkus ?? [])],
      expectedTotalCents: input.expectedTotalCents,
    },
  });
  // The status stays 'pending' until the order is placed, so a declined card can be retried.
  await tx.run('UPDATE approvals SET decided_by = $2, decision_note = $3 WHERE id = $1', [
    approvalId,
    admin.id,
    input.note,
  ]);
  return submitOrder(tx, settings, draft, { reusableOrderId, approvalId });
}

/** Places the requested order and returns it. Approving again returns the same order. */
async function approveRequest(dependencies, admin, approvalId, input) {
  const submission = await dependencies.db.transaction((tx) =>
    submitApprovedOrder(tx, dependencies.settings, admin, approvalId, input),
  );
  return completeOrder(dependencies, submission);
}

async function closeRequest(tx, approval, { status, decidedBy, note }) {
  assertPending(approval);
  await discardUnpaidOrder(tx, approval.userId, approval.id, `Its request was ${status}.`);
  await tx.run(
    `UPDATE approvals SET status = $2, decided_by = $3, decision_note = $4, decided_at = now()
     WHERE id = $1`,
    [approval.id, status, decidedBy, note],
  );
}

async function rejectRequest(dependencies, admin, approvalId, { note }) {
  await dependencies.db.transaction(async (tx) => {
    const approval = await lockApproval(tx, dependencies.settings, admin, approvalId);
    await closeRequest(tx, approval, { status: 'rejected', decidedBy: admin.id, note });
    await queueRejectionMail(tx, approval, { adminName: admin.name, note });
  });
  return getApproval(dependencies, admin, approvalId);
}

async function withdrawRequest(dependencies, user, approvalId) {
  await dependencies.db.transaction(async (tx) => {
    const approval = await lockApproval(tx, dependencies.settings, user, approvalId);
    if (approval.userId !== user.id) throw forbidden('Only the buyer who asked can do this.');
    await closeRequest(tx, approval, { status: 'withdrawn', decidedBy: user.id, note: null });
  });
  return getApproval(dependencies, user, approvalId);
}

module.exports = { approveRequest, rejectRequest, withdrawRequest };
