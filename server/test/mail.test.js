const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const sendMailJob = require('../jobs/send-mail');
const { queueMail } = require('../services/mail');
const { generateEmail } = require('./support/accounts');
const { startInbox } = require('./support/inbox');
const { useKeyway } = require('./support/use-keyway');
const { waitUntil } = require('./support/wait-until');

const SUPPORT_EMAIL = 'help@keyway.example';
const keyway = useKeyway({ SUPPORT_EMAIL, SUPPORT_PHONE: '312-555-0100', SUPPORT_HOURS: 'Always' });

const buildMail = (fields) => ({
  to: generateEmail(),
  subject: 'Subject',
  heading: 'Heading',
  paragraphs: ['Body'],
  ...fields,
});

async function deliverMail(fields) {
  const mail = buildMail(fields);
  await queueMail(keyway.db, mail);
  return keyway.inbox.take(mail.to);
}

describe('send-mail', () => {
  test('escapes every value in the HTML part', async () => {
    const markup = '"><u>';
    const { html } = await deliverMail({
      subject: markup,
      heading: markup,
      paragraphs: [markup],
      code: markup,
      rows: [[markup, markup]],
      action: { label: markup, path: `/${markup}` },
      footnote: markup,
    });
    assert.match(html, /&quot;&gt;&lt;u&gt;/);
    assert.doesNotMatch(html, /<u>/);
  });

  test('a line break in the subject does not create a header', async () => {
    const { headers } = await deliverMail({ subject: 'Order\r\nX-Extra: 1' });
    assert.equal(headers.has('x-extra'), false);
  });

  test('every attempt of a job uses the same Message-ID', async () => {
    const mail = buildMail();
    const job = { id: '7', created_at: new Date() };
    await sendMailJob.run(keyway.dependencies, mail, job);
    await sendMailJob.run(keyway.dependencies, mail, job);
    const firstDelivery = await keyway.inbox.take(mail.to);
    const secondDelivery = await keyway.inbox.take(mail.to);
    assert.equal(secondDelivery.messageId, firstDelivery.messageId);
  });

  test('two jobs with the same payload use different Message-IDs', async () => {
    const to = generateEmail();
    const firstDelivery = await deliverMail({ to });
    const secondDelivery = await deliverMail({ to });
    assert.notEqual(secondDelivery.messageId, firstDelivery.messageId);
  });

  test('mail queued while SMTP is down is delivered after it restarts', async () => {
    const mail = buildMail();
    await keyway.inbox.stop();
    await queueMail(keyway.db, mail);
    await waitUntil(
      () => keyway.logLines.some((line) => line.includes('ECONNREFUSED')),
      'a failed delivery attempt',
    );
    keyway.inbox = await startInbox(Number(new URL(keyway.inbox.url).port));
    const { subject } = await keyway.inbox.take(mail.to);
    assert.equal(subject, mail.subject);
  });
});

describe('support', () => {
  const postGuestRequest = (email = generateEmail()) =>
    keyway.anonymousClient.post('/support/guest-requests', {
      name: 'Guest',
      email,
      message: 'I cannot sign in.',
    });

  async function sendMemberRequest() {
    const user = await keyway.addUser();
    const response = await user
      .post('/support/requests', { message: 'A box is missing.', orderNumber: '100001' })
      .expect(201);
    return { user, reference: response.body.data.reference };
  }

  test('GET /support returns the contact settings without sign-in', async () => {
    const { body } = await keyway.anonymousClient.get('/support').expect(200);
    assert.deepEqual(body.data, { email: SUPPORT_EMAIL, phone: '312-555-0100', hours: 'Always' });
  });

  test('a request is stored under its reference', async () => {
    const { user, reference } = await sendMemberRequest();
    const request = await keyway.db.one(
      "SELECT user_id, order_number, message FROM support_requests WHERE 'S-' || number = $1",
      [reference],
    );
    assert.deepEqual(request, {
      userId: user.id,
      orderNumber: '100001',
      message: 'A box is missing.',
    });
  });

  test('a request is mailed to support with the sender as Reply-To', async () => {
    const { user, reference } = await sendMemberRequest();
    const mail = await keyway.inbox.take(SUPPORT_EMAIL, new RegExp(reference));
    assert.equal(mail.replyTo.text, user.email);
  });

  test('a member receives a receipt with the reference', async () => {
    const { user, reference } = await sendMemberRequest();
    const receipt = await keyway.inbox.take(user.email);
    assert.match(receipt.subject, new RegExp(reference));
  });

  test("a guest request sends no mail to the guest's unverified email", async () => {
    const email = generateEmail();
    await postGuestRequest(email).expect(201);
    await waitUntil(
      async () =>
        (await keyway.db.run(
          "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'send-mail'",
        )) === 0,
      'an empty mail queue',
    );
    assert.equal(
      keyway.inbox.messages.some((mail) => mail.to.text === email),
      false,
    );
  });

  test('guest requests are limited to ten an hour per IP address', async () => {
    for (let requestIndex = 0; requestIndex < 10; requestIndex += 1) {
      await postGuestRequest().set('X-Forwarded-For', '192.0.2.9').expect(201);
    }
    await postGuestRequest().set('X-Forwarded-For', '192.0.2.9').expect(429);
  });
});
