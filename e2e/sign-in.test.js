const {
  addUserWithPassword,
  generateEmail,
  postLogin,
  receiveCode,
} = require('../server/test/support/accounts');
const { test, expect, getButton, getVisibleText } = require('./support/fixtures');
const { expectSignedIn, getField, submitForm } = require('./support/sign-in');

const submitPassword = (page, { email, password }) =>
  submitForm(page, { Email: email, Password: password }, 'Sign in');

/** Requests a code for a new user with the button `buttonName`. Returns `{ email, code, url }`. */
async function requestCode(page, keyway, buttonName) {
  const { email } = await keyway.addUser();
  await page.goto('/');
  await submitForm(page, { Email: email }, buttonName);
  await expect(getField(page, 'Code')).toBeVisible();
  return { email, ...(await receiveCode(keyway, email)) };
}

test('the session survives an app restart @phone', async ({ page, keyway }) => {
  const user = await addUserWithPassword(keyway);
  await page.goto('/');
  await submitPassword(page, user);
  await expectSignedIn(page);

  await page.goto('/account/addresses');
  await expect(getVisibleText(page, 'Main plant')).toBeVisible();
});

test('sign-in can be retried after a network failure @phone', async ({ page, keyway }) => {
  const user = await addUserWithPassword(keyway);
  await page.route('**/api/auth/login', (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await submitPassword(page, user);
  await expect(page.getByRole('alert')).toContainText('Check your connection and try again.');

  await getButton(page, 'Sign in').click();
  await expectSignedIn(page);
});

test('sign-in continues to the URL that was opened @desktop', async ({ page, keyway }) => {
  await page.goto('/account/preferences');
  await submitPassword(page, await addUserWithPassword(keyway));
  await expect(page).toHaveTitle('Preferences · Keyway');
});

test('after sign-out, the next user starts on Home @desktop', async ({ page, keyway, openAs }) => {
  await openAs(await keyway.addUser(), '/account');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await submitPassword(page, await addUserWithPassword(keyway));
  await expectSignedIn(page);
});

test('an offline sign-out clears the cookie after reconnecting @phone', async ({
  page,
  context,
  keyway,
  openAs,
}) => {
  await openAs(await keyway.addUser(), '/account');
  await getButton(page, 'Sign out').click();
  await context.setOffline(true);
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await context.cookies()).toHaveLength(1);

  await context.setOffline(false);
  await expect.poll(() => context.cookies()).toEqual([]);
});

test('a typed code signs the user in @phone', async ({ page, keyway }) => {
  const { code } = await requestCode(page, keyway, 'Email me a sign-in link');
  await submitForm(page, { Code: code }, 'Sign in');
  await expectSignedIn(page);
});

test('a mail scanner that opens the magic link does not consume it @desktop', async ({
  page,
  keyway,
  otherDevice: scanner,
}) => {
  const { code, url } = await requestCode(page, keyway, 'Email me a sign-in link');
  await scanner.goto(url);
  await expect(getField(scanner, 'Code')).toHaveValue(code);
  await getButton(scanner, 'Sign in').click();
  await expect(scanner.getByRole('alert')).toHaveText('Email is required.');

  await page.goto(url);
  await expectSignedIn(page);
  expect(await scanner.context().cookies()).toEqual([]);
});

test('the mailed reset link sets a new password @phone', async ({ page, keyway }) => {
  const { email, url } = await requestCode(page, keyway, 'Forgot password?');
  await page.goto(url);
  await submitForm(page, { 'New password': 'a new password' }, 'Save and sign in');
  await expectSignedIn(page);
  await postLogin(keyway, { email, password: 'a new password' }).expect(200);
});

test('an invited member joins through the mailed link @desktop', async ({
  page,
  keyway,
  openAs,
  otherDevice,
}) => {
  const email = generateEmail();
  await openAs(await keyway.addUser({ role: 'admin' }), '/account/members');
  await getButton(page, 'Invite a member').click();
  await submitForm(
    page.getByRole('dialog'),
    { Name: 'New member', Email: email },
    'Send invitation',
  );

  const { url } = await receiveCode(keyway, email);
  await otherDevice.goto(url);
  await submitForm(otherDevice, { 'Choose a password': 'a first password' }, 'Accept invitation');
  await expectSignedIn(otherDevice);
});
