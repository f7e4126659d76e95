// The job that sends a code also generates it. The code therefore never enters the job queue, and
// a mail delayed by an SMTP outage still arrives with an unexpired code.
const { queueJob } = require('../job-queue');
const { sendMail } = require('../mail');
const { LIFETIME_BY_PURPOSE, issueCode } = require('./codes');

const IGNORE_FOOTNOTE =
  'If you did not ask for this, ignore it. Keyway staff never ask for your code.';

/** With `open=app`, the web page offers a deep link. Mail clients strip `keyway://` links. */
const buildCodePath = (path, code, isFromApp) =>
  `${path}?code=${code}${isFromApp ? '&open=app' : ''}`;

const MAIL_BUILDERS = {
  magic_link: ({ code, lifetime, isFromApp }) => ({
    subject: 'Your Keyway sign-in code',
    heading: 'Sign in to Keyway',
    paragraphs: [`Type this code, or use the button below. It works once, for ${lifetime}.`],
    action: { label: 'Sign in', path: buildCodePath('/sign-in', code, isFromApp) },
    footnote: IGNORE_FOOTNOTE,
  }),
  password_reset: ({ code, lifetime, isFromApp }) => ({
    subject: 'Reset your Keyway password',
    heading: 'Reset your password',
    paragraphs: [`Type this code, or use the button below. It works once, for ${lifetime}.`],
    action: {
      label: 'Choose a new password',
      path: buildCodePath('/reset-password', code, isFromApp),
    },
    footnote: IGNORE_FOOTNOTE,
  }),
  // This link can carry the email, because a mail scanner does not type the required password.
  invitation: ({ code, lifetime, user }) => ({
    subject: `Your invitation to order for ${user.companyName} on Keyway`,
    heading: `Welcome, ${user.name}`,
    paragraphs: [
      `You are invited to order for ${user.companyName} on Keyway. Choose a password to get started.`,
      `Use the button below, or type this code in the Keyway app. It works once, for ${lifetime}.`,
    ],
    action: {
      label: 'Accept the invitation',
      path: `/invitation?${new URLSearchParams({ code, email: user.email })}`,
    },
    footnote: 'If you were not expecting this, ignore it.',
  }),
};

const RECIPIENT_QUERY = `
  SELECT u.id, u.name, u.email, u.is_invited, a.company_name
  FROM users u JOIN accounts a ON a.id = u.account_id
  WHERE u.removed_at IS NULL`;

async function sendCode(dependencies, user, { purpose, isFromApp }) {
  const code = await issueCode(dependencies, user.id, purpose);
  const lifetime = LIFETIME_BY_PURPOSE[purpose];
  const mail = MAIL_BUILDERS[purpose]({ code, lifetime, user, isFromApp });
  await sendMail(dependencies, { ...mail, to: user.email, code });
}

/** Queues the job without looking up `email`, so known and unknown emails take the same time. */
const queueRequestedCode = (db, { email, purpose, isFromApp }) =>
  queueJob(db, 'send-requested-code', { email, purpose, isFromApp });

/** Sends nothing to an unknown `email`, and a new invitation to one that is only invited. */
async function sendRequestedCode(dependencies, { email, purpose, isFromApp }) {
  const user = await dependencies.db.one(
    `${RECIPIENT_QUERY} AND lower(u.email) = lower($1) ORDER BY u.is_invited, u.created_at DESC LIMIT 1`,
    [email],
  );
  if (!user) return;
  await sendCode(dependencies, user, {
    purpose: user.isInvited ? 'invitation' : purpose,
    isFromApp,
  });
}

const queueInvitation = (tx, userId) => queueJob(tx, 'send-invitation', { userId });

/** Sends nothing if the invitation was accepted or cancelled after the job was queued. */
async function sendInvitation(dependencies, { userId }) {
  const user = await dependencies.db.one(`${RECIPIENT_QUERY} AND u.id = $1`, [userId]);
  if (user?.isInvited) await sendCode(dependencies, user, { purpose: 'invitation' });
}

module.exports = { queueRequestedCode, sendRequestedCode, queueInvitation, sendInvitation };
