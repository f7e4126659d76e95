const parseAddresses = require('nodemailer/lib/addressparser');
const { getAccount } = require('./account/accounts');
const { queueMail } = require('./mail');

/** Returns `{ email, phone, hours }`. `email` defaults to the address in MAIL_FROM. */
function getSupportContact(settings) {
  const [mailbox] = parseAddresses(settings.supportEmail ?? settings.mailFrom);
  return {
    email: mailbox.address,
    phone: settings.supportPhone ?? null,
    hours: settings.supportHours,
  };
}

/** Stores `request`, queues its mail to support, and returns its reference. */
async function submitRequest(tx, settings, request) {
  const { userId, name, email, accountLabel, orderNumber, message } = request;
  const { number } = await tx.one(
    `INSERT INTO support_requests (user_id, name, email, order_number, message)
     VALUES ($1, $2, $3, $4, $5) RETURNING number`,
    [userId, name, email, orderNumber, message],
  );
  const reference = `S-${number}`;

  const rows = [
    ['From', name],
    ['Email', email],
    ['Account', accountLabel],
  ];
  if (orderNumber) rows.push(['Order, as typed', orderNumber]);
  await queueMail(tx, {
    to: getSupportContact(settings).email,
    replyTo: email,
    subject: `Support request ${reference}`,
    heading: `Support request ${reference}`,
    paragraphs: [message],
    rows,
  });
  return reference;
}

/** Also mails a receipt to `user`. Returns the request's reference. */
const createMemberRequest = ({ db, settings }, user, { orderNumber, message }) =>
  db.transaction(async (tx) => {
    const { companyName } = await getAccount(tx, user.accountId);
    const reference = await submitRequest(tx, settings, {
      userId: user.id,
      name: user.name,
      email: user.email,
      accountLabel: companyName,
      orderNumber,
      message,
    });
    await queueMail(tx, {
      to: user.email,
      replyTo: getSupportContact(settings).email,
      subject: `We have your message (${reference})`,
      heading: 'We have your message',
      paragraphs: ['We will answer by email. You wrote:', message],
      rows: [
        ['Reference', reference],
        ['Support hours', settings.supportHours],
      ],
    });
    return reference;
  });

/** Mails no receipt, because `request.email` is unverified. Returns the request's reference. */
const createGuestRequest = ({ db, settings }, request) =>
  db.transaction((tx) =>
    submitRequest(tx, settings, { ...request, accountLabel: 'Not signed in, so not verified' }),
  );

module.exports = { getSupportContact, createMemberRequest, createGuestRequest };
