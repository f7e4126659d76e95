const supertest = require('supertest');
const { TEST_CARDS } = require('../../../dev/card-gateway');

const CARD_FIELDS = { expiry: '12 / 49', securityCode: '737', name: 'Test', postalCode: '60601' };

/** Returns the path of a new card form for `user`. */
async function createCardFormPath(user, fields = {}) {
  const body = { returnUrl: 'keyway://card-form-closed', ...fields };
  return (await user.post('/payment-methods/form-links', body).expect(201)).body.data.path;
}

/** Posts the card form as a browser does, with a valid card unless `fields` differ. */
const postCardForm = (keyway, formPath, fields = {}) =>
  supertest(keyway.url)
    .post(formPath)
    .type('form')
    .send({ ...CARD_FIELDS, number: TEST_CARDS.success, ...fields });

const listCards = async (user) => (await user.get('/payment-methods').expect(200)).body.data.items;

/** Saves the card `number` through the card form. Returns the order body fields that pay with it. */
async function addCard(keyway, user, number = TEST_CARDS.success) {
  await postCardForm(keyway, await createCardFormPath(user), { number }).expect(303);
  const card = (await listCards(user)).find(({ last4 }) => number.endsWith(last4));
  return { payMethod: 'card', paymentMethodId: card.id };
}

module.exports = { CARD_FIELDS, createCardFormPath, postCardForm, listCards, addCard };
