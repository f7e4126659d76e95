const {
  addUserWithPassword,
  generateEmail,
  postLogin,
} = require('../server/test/support/accounts');
const { test, expect, getButton, getVisibleText } = require('./support/fixtures');
const { getField, submitForm } = require('./support/sign-in');

test('a new address appears in the list @phone', async ({ page, keyway, openAs }) => {
  await openAs(await keyway.addUser(), '/account/addresses');
  await getButton(page, 'Add an address').click();
  await submitForm(
    page.getByRole('dialog'),
    {
      'Address name': 'North yard',
      'Street address': '2 Port Road',
      City: 'Anchorage',
      State: 'ak',
      'ZIP code': '99501',
    },
    'Save address',
  );
  await expect(getVisibleText(page, 'Anchorage, AK 99501')).toBeVisible();
});

test('an admin removes a member @phone', async ({ page, keyway, openAs }) => {
  const admin = await keyway.addUser({ role: 'admin' });
  const buyer = await keyway.addUser({ account: admin.account });
  await openAs(admin, '/account/members');
  await page.getByRole('button', { name: buyer.email }).click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Remove member').click();
  await expect(getVisibleText(page, '1 person')).toBeVisible();
});

test('a preference is saved when it is toggled @desktop', async ({ page, keyway, openAs }) => {
  const user = await keyway.addUser();
  await openAs(user, '/account/preferences');
  await page.getByRole('switch', { name: 'Orders' }).click();
  await expect(() => user.get('/me').expect(200, /"notifyOrders":false/)).toPass();
});

test('the Password screen changes the password @desktop', async ({ page, keyway }) => {
  const { email, password } = await addUserWithPassword(keyway);
  await page.goto('/account/password');
  await submitForm(page, { Email: email, Password: password }, 'Sign in');
  await submitForm(
    page,
    { 'Current password': password, 'New password': 'a new password' },
    'Change password',
  );
  await expect(page).toHaveTitle('Account · Keyway');
  await postLogin(keyway, { email, password: 'a new password' }).expect(200);
});

test('a signed-out support message returns a reference @phone', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Contact support').click();
  await submitForm(
    page,
    { Name: 'Guest', Email: generateEmail(), 'How can we help?': 'I cannot sign in.' },
    'Send message',
  );
  await expect(getVisibleText(page, /Your reference is S-\d+/)).toBeVisible();
});

test('leaving an unsent support message requires confirmation @phone', async ({
  page,
  keyway,
  openAs,
}) => {
  await openAs(await keyway.addUser(), '/support');
  await submitForm(page, { 'How can we help?': 'A box is missing.' }, 'Back');
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'How can we help?')).toHaveValue('A box is missing.');
});
