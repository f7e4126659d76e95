const { formatMoney } = require('@keyway/rules/format');
const { describeExceededLimit } = require('@keyway/rules/spending-limits');
const { queueMail } = require('../mail');
const { buildPriceRows, buildReferenceRows, queueActionMail } = require('../orders/mails');

async function queueApprovalRequestMails(tx, approval) {
  const admins = await tx.all(
    `SELECT email FROM users
     WHERE account_id = $1 AND role = 'admin' AND removed_at IS NULL AND NOT is_invited`,
    [approval.accountId],
  );
  const paragraphs = [describeExceededLimit(approval.exceededLimit)];
  if (approval.note) paragraphs.push(`Note: ${approval.note}`);
  paragraphs.push('Nothing is ordered or charged until an admin approves it.');

  for (const { email } of admins) {
    await queueMail(tx, {
      to: email,
      subject: `Approval needed: ${formatMoney(approval.totalCents)} order from ${approval.buyerName}`,
      heading: `${approval.buyerName} needs your approval`,
      paragraphs,
      rows: [...buildReferenceRows(approval), ...buildPriceRows(approval)],
      action: { label: 'Review request', path: `/approvals/${approval.id}` },
    });
  }
}

function queueRejectionMail(tx, approval, { adminName, note }) {
  const total = formatMoney(approval.requestedTotalCents);
  const paragraphs = [`${adminName} rejected your request for ${total}.`];
  if (note) paragraphs.push(`Note: ${note}`);
  paragraphs.push('You can put the items back in your cart, change them and try again.');
  return queueActionMail(tx, approval.userId, {
    subject: `Your Keyway request ${approval.number} was rejected`,
    heading: `Request ${approval.number} was rejected`,
    paragraphs,
    action: { label: 'View request', path: `/approvals/${approval.id}` },
  });
}

module.exports = { queueApprovalRequestMails, queueRejectionMail };
