// A whole plant can share one IP address, so the strict limits are per email, the per-IP limits are
// high, and a successful sign-in counts against neither. Unknown emails count like known ones.
const { createRateLimit } = require('../rate-limits');

const getEmailKey = ({ email }) => email;
const getIpKey = ({ ip }) => String(ip);
const getEmailAndIpKey = ({ email, ip }) => `${email} ${ip}`;

// Each list runs from the narrowest key to the widest. A request that a narrow limit rejects is not
// counted by the wider ones, so one user cannot exhaust a shared limit.
const PASSWORD_FAILURE_LIMITS = [
  { name: 'password-email-ip', maxCount: 10, windowMinutes: 15, getKey: getEmailAndIpKey },
  { name: 'password-email', maxCount: 100, windowMinutes: 60, getKey: getEmailKey },
  { name: 'password-ip', maxCount: 500, windowMinutes: 15, getKey: getIpKey },
];
const CODE_FAILURE_LIMITS = [
  { name: 'code-email', maxCount: 10, windowMinutes: 15, getKey: getEmailKey },
  { name: 'code-ip', maxCount: 500, windowMinutes: 15, getKey: getIpKey },
];
const CODE_REQUEST_LIMITS = [
  { name: 'code-request-email', maxCount: 5, windowMinutes: 15, getKey: getEmailKey },
  { name: 'code-request-ip', maxCount: 500, windowMinutes: 15, getKey: getIpKey },
];

const createLimits = (db, definitions, message) =>
  definitions.map((definition) => createRateLimit(db, { ...definition, message }));

async function consumeAll(limits, subject) {
  for (const limit of limits) await limit.consume(subject);
}

const assertAllAvailable = (limits, subject) =>
  Promise.all(limits.map((limit) => limit.assertAvailable(subject)));

/** Returns the result of `verify()`. A falsy result counts as one failure against `limits`. */
async function limitFailures(limits, subject, verify) {
  await assertAllAvailable(limits, subject);
  const result = await verify();
  if (result) {
    // Concurrent attempts all pass the first check, so a success is checked again.
    await assertAllAvailable(limits, subject);
  } else {
    await consumeAll(limits, subject);
  }
  return result;
}

/** Each method takes a `subject` of `{ email, ip }` and throws a 429 past its limit. */
function createSignInLimits(db) {
  const passwordLimits = createLimits(db, PASSWORD_FAILURE_LIMITS, 'Too many wrong passwords.');
  const codeLimits = createLimits(db, CODE_FAILURE_LIMITS, 'Too many wrong codes.');
  const requestLimits = createLimits(db, CODE_REQUEST_LIMITS, 'Too many emails requested.');
  return {
    limitPasswordFailures: (subject, verify) => limitFailures(passwordLimits, subject, verify),
    limitCodeFailures: (subject, verify) => limitFailures(codeLimits, subject, verify),
    countCodeRequest: (subject) => consumeAll(requestLimits, subject),
  };
}

module.exports = { createSignInLimits };
