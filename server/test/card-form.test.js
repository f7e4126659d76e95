const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { describe, test } = require('node:test');
const supertest = require('supertest');
const { TEST_CARDS } = require('../../dev/card-gateway');
const { createCardFormLink } = require('../services/payments/card-form-links');
const { addCard, createCardFormPath, listCards, postCardForm } = require('./support/cards');
const { placeOrder } = require('./support/orders');
const { useKeywayWithGateway } = require('./support/use-card-gateway');

const { keyway, gateway } = useKeywayWithGateway();

const UNKNOWN_CARD_NUMBER = '4111111111111111';

async function openForm(linkFields) {
  const user = await keyway.addUser();
  return { user, formPath: await createCardFormPath(user, linkFields) };
}

describe('card form link', () => {
  test('is expired if its session ended while it was being created', async () => {
    const user = { sessionId: randomUUID() };
    const formPath = await createCardFormLink(keyway.db, user, { returnUrl: keyway.url });
    await postCardForm(keyway, formPath).expect(410);
  });

  test('redirects to returnUrl after saving', async () => {
    const returnUrl = `${keyway.url}/checkout`;
    const { formPath } = await openForm({ returnUrl });
    await postCardForm(keyway, formPath).expect(303).expect('Location', returnUrl);
  });

  test("allows the app's link scheme as a form-action target", async () => {
    const { formPath } = await openForm();
    const response = await supertest(keyway.url).get(formPath).expect(200);
    assert.match(response.headers['content-security-policy'], /form-action 'self' keyway:/);
  });

  test('rejects a returnUrl outside the app', async () => {
    const user = await keyway.addUser();
    for (const returnUrl of ['https://other.example', 'exp://other.example', 'javascript:0', '/']) {
      await user.post('/payment-methods/form-links', { returnUrl }).expect(400);
    }
  });

  test('saves one card only', async () => {
    const { user, formPath } = await openForm();
    await postCardForm(keyway, formPath).expect(303);
    await postCardForm(keyway, formPath, { number: TEST_CARDS.otherSuccess });
    assert.equal((await listCards(user)).length, 1);
  });

  test('returns 410 after it expires', async () => {
    const { formPath } = await openForm();
    await keyway.db.run('UPDATE card_form_links SET expires_at = now()');
    await postCardForm(keyway, formPath).expect(410);
  });

  test('returns 410 after five cards that the gateway rejected', async () => {
    const { formPath } = await openForm();
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await postCardForm(keyway, formPath, { number: UNKNOWN_CARD_NUMBER }).expect(400);
    }
    await postCardForm(keyway, formPath).expect(410);
  });

  test('returns 429 after 20 links in an hour', async () => {
    const user = await keyway.addUser();
    for (let index = 0; index < 20; index += 1) await createCardFormPath(user);
    await user.post('/payment-methods/form-links', { returnUrl: keyway.url }).expect(429);
  });

  test('selects the card in the checkout form when selectForCheckout is set', async () => {
    const { user, formPath } = await openForm({ selectForCheckout: true });
    await postCardForm(keyway, formPath).expect(303);
    const [card] = await listCards(user);
    assert.equal((await user.getCart()).checkout.paymentMethodId, card.id);
  });
});

describe('card form input', () => {
  test('accepts separators in the number and a four-digit year', async () => {
    const { user, formPath } = await openForm();
    const fields = { number: '4242 4242-4242 4242', expiry: '3/2049' };
    await postCardForm(keyway, formPath, fields).expect(303);
    const [{ id, ...card }] = await listCards(user);
    assert.deepEqual(card, {
      brand: 'Visa',
      last4: '4242',
      expiryMonth: 3,
      expiryYear: 2049,
      isExpired: false,
    });
  });

  const invalidInputs = [
    ['a wrong check digit', { number: '4242424242424241' }, /Check the card number/],
    ['a past expiry', { expiry: '01 / 20' }, /This card has expired/],
    ['a short security code', { securityCode: '1' }, /Enter 3 or 4 digits/],
  ];
  for (const [description, fields, expectedMessage] of invalidInputs) {
    test(`shows an error for ${description}`, async () => {
      const { formPath } = await openForm();
      await postCardForm(keyway, formPath, fields).expect(400).expect(expectedMessage);
    });
  }

  test('escapes HTML in the user name and in echoed input', async () => {
    const user = await keyway.addUser({ name: '<b>Name' });
    const fields = { name: '"><b>', expiry: '' };
    const response = await postCardForm(keyway, await createCardFormPath(user), fields).expect(400);
    assert.doesNotMatch(response.text, /<b>/);
  });

  test('does not echo the card number after a gateway error', async () => {
    const { formPath } = await openForm();
    gateway.injectFault('tokenize', { type: 'error' });
    const response = await postCardForm(keyway, formPath).expect(503);
    assert.ok(!response.text.includes(TEST_CARDS.success));
  });
});

describe('saved cards', () => {
  test('saving the same card twice keeps one record', async () => {
    const user = await keyway.addUser();
    await addCard(keyway, user);
    await addCard(keyway, user);
    assert.equal((await listCards(user)).length, 1);
  });

  test('DELETE removes the card', async () => {
    const user = await keyway.addUser();
    const { paymentMethodId } = await addCard(keyway, user);
    await user.delete(`/payment-methods/${paymentMethodId}`).expect(200);
    assert.deepEqual(await listCards(user), []);
  });

  test("DELETE returns 404 for another member's card", async () => {
    const owner = await keyway.addUser();
    const admin = await keyway.addUser({ account: owner.account, role: 'admin' });
    const { paymentMethodId } = await addCard(keyway, owner);
    await admin.delete(`/payment-methods/${paymentMethodId}`).expect(404);
  });
});

test('no card number is stored in the database or written to the log', async () => {
  const user = await keyway.addUser();
  await placeOrder(user, [await keyway.addProduct()], await addCard(keyway, user));

  const tables = await keyway.db.all(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const storedTexts = [...keyway.logLines];
  for (const { name } of tables) {
    const rows = await keyway.db.all(`SELECT record::text AS text FROM ${name} record`);
    storedTexts.push(...rows.map((row) => row.text));
  }
  const storedText = storedTexts.join('\n').replace(/[ -]/g, '');

  assert.ok(storedText.includes('token_success'), 'the dump must include the saved card');
  for (const number of [...Object.values(TEST_CARDS), UNKNOWN_CARD_NUMBER]) {
    assert.ok(!storedText.includes(number), `found the card number ending in ${number.slice(-4)}`);
  }
});
