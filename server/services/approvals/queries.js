// An admin can read every request of the account; a buyer only their own.
const { deliveryFeeFor } = require('@keyway/rules/delivery');
const { totalsOf } = require('@keyway/rules/price');
const { notFound } = require('../../utils/app-error');
const { PAGE_QUERY_LIMIT, getUpperBound, toPage } = require('../../utils/number-paging');
const { findUnpaidOrder } = require('../orders/queries');
const { previewLineProblems } = require('../orders/reservations');
const { productRowSql, toProductRow } = require('../product-rows');

const VISIBILITY_SQL = "a.account_id = $1 AND (a.user_id = $2 OR $3 = 'admin')";
const getVisibilityValues = (user) => [user.accountId, user.id, user.role];

const STATUS_FILTERS = {
  all: 'true',
  pending: "a.status = 'pending'",
  closed: "a.status <> 'pending'",
};

const SUMMARY_COLUMNS = `a.id, a.number, a.account_id, a.user_id, a.status, a.po_number, a.job_name,
  a.total_cents AS requested_total_cents, a.created_at, a.decided_at,
  (SELECT name FROM users WHERE id = a.user_id) AS buyer_name`;

async function countPendingApprovals(db, user) {
  const { count } = await db.one(
    `SELECT count(*) FROM approvals a WHERE ${VISIBILITY_SQL} AND ${STATUS_FILTERS.pending}`,
    getVisibilityValues(user),
  );
  return count;
}

/** `status` is 'pending', 'closed' or, if omitted, both. */
async function listApprovals(db, user, { status, cursor }) {
  const rows = await db.all(
    `SELECT ${SUMMARY_COLUMNS},
            (SELECT count(*) FROM approval_lines WHERE approval_id = a.id) AS line_count
     FROM approvals a
     WHERE ${VISIBILITY_SQL} AND ${STATUS_FILTERS[status ?? 'all']} AND a.number < $4
     ORDER BY a.number DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [...getVisibilityValues(user), getUpperBound(cursor)],
  );
  return { ...toPage(rows), pendingCount: await countPendingApprovals(db, user) };
}

async function loadLines(db, approval) {
  const rows = await db.all(
    `SELECT l.sku, l.qty, l.quote_id, l.unit_price_cents AS requested_unit_price_cents,
            (SELECT ${productRowSql('$2')} FROM products p WHERE p.sku = l.sku) AS product
     FROM approval_lines l WHERE l.approval_id = $1 ORDER BY l.position`,
    [approval.id, approval.accountId],
  );
  return rows.map((row) => {
    const product = toProductRow(row.product);
    const isRepriced = approval.status === 'pending' && !row.quoteId;
    const unitPriceCents = isRepriced ? product.priceCents : row.requestedUnitPriceCents;
    return { ...row, product, unitPriceCents };
  });
}

/** The lines and totals of a pending request are at current prices; otherwise they are as requested. */
async function loadApproval(db, settings, user, approvalId) {
  const approval = await db.one(
    `SELECT ${SUMMARY_COLUMNS}, a.address, a.delivery_option, a.delivery_fee_cents, a.pay_method,
            a.payment_method_id, a.backorder_skus, a.exceeded_limit, a.note, a.decision_note,
            a.restored_at, (SELECT name FROM users WHERE id = a.decided_by) AS decided_by_name,
            (SELECT removed_at IS NOT NULL FROM users WHERE id = a.user_id) AS is_buyer_removed,
            (SELECT json_build_object('brand', brand, 'last4', last4)
             FROM payment_methods WHERE id = a.payment_method_id) AS card,
            (SELECT json_build_object('id', id, 'number', number)
             FROM orders WHERE approval_id = a.id AND placed_at IS NOT NULL) AS order
     FROM approvals a WHERE ${VISIBILITY_SQL} AND a.id = $4`,
    [...getVisibilityValues(user), approvalId],
  );
  if (!approval) throw notFound('That request');
  const lines = await loadLines(db, approval);
  const feeCents =
    approval.status === 'pending'
      ? deliveryFeeFor(approval.deliveryOption, settings.standardDeliveryCents)
      : approval.deliveryFeeCents;
  return { ...approval, lines, ...totalsOf(lines, feeCents) };
}

/** Adds to `loadApproval` what an approver must resolve: line `problems` and any `unpaidOrder`. */
async function getApproval({ db, settings }, user, approvalId) {
  const approval = await loadApproval(db, settings, user, approvalId);
  if (approval.status !== 'pending') return { ...approval, problems: [], unpaidOrder: null };
  const unpaidOrder = await findUnpaidOrder(db, approval.userId, approval.id);
  const problems = await previewLineProblems(db, approval.lines, unpaidOrder);
  return { ...approval, problems, unpaidOrder };
}

module.exports = { countPendingApprovals, listApprovals, loadApproval, getApproval };
