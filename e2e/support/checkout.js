const { CARD_FIELDS } = require('../../server/test/support/cards');
const { getButton } = require('./fixtures');

/** Opens the server's card form from the current screen and saves the card `number`. */
async function addCardThroughForm(page, number) {
  await getButton(page, 'Add a card').click();
  await page.getByLabel('Card number').fill(number);
  await page.getByLabel('Expiration date').fill(CARD_FIELDS.expiry);
  await page.getByLabel('Security code').fill(CARD_FIELDS.securityCode);
  await page.getByLabel('Billing ZIP code').fill(CARD_FIELDS.postalCode);
  await getButton(page, 'Save card').click();
}

const getConfirmationHeading = (page) => page.getByRole('heading', { name: /Order \d+ is placed/ });

module.exports = { addCardThroughForm, getConfirmationHeading };
