const { AxeBuilder } = require('@axe-core/playwright');
const { setRandomPassword } = require('../server/test/support/accounts');
const { createCardFormPath } = require('../server/test/support/cards');
const { importProducts } = require('../server/test/support/catalog');
const { listOrders } = require('../server/test/support/orders');
const { getConfirmationHeading } = require('./support/checkout');
const { expect, getButton, getVisibleText, test } = require('./support/fixtures');
const {
  PRODUCT,
  SIGNED_OUT_VISITS,
  addAccountWithRecords,
  createSignedInVisits,
  listRegisteredScreenNames,
} = require('./support/screens');
const { expectSignedIn, getField } = require('./support/sign-in');

const MAX_TAB_PRESSES = 80;

/** Returns one line for each element that has a serious or critical axe violation. */
async function findSeriousViolations(page) {
  // Legacy mode skips the extra page that axe needs only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function expectAccessibleScreens(page, visitsByName, expectedScreenNames) {
  expect(Object.keys(visitsByName).sort()).toEqual(expectedScreenNames.toSorted());
  for (const [screenName, { path, text }] of Object.entries(visitsByName)) {
    await page.goto(path);
    await expect(getVisibleText(page, text).first(), screenName).toBeVisible();
    expect.soft(await findSeriousViolations(page), screenName).toEqual([]);
  }
}

async function tabTo(page, locator, key = 'Tab') {
  await expect(locator).toBeEnabled();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press(key);
  }
  throw new Error(`${locator} has no focus after ${MAX_TAB_PRESSES} presses of ${key}.`);
}

async function activateByKeyboard(page, locator, key) {
  await tabTo(page, locator, key);
  await page.keyboard.press('Enter');
}

test('no signed-in screen has a serious axe violation', async ({ keyway, page, openAs }) => {
  test.slow();
  const records = await addAccountWithRecords(keyway);
  await openAs(records.admin);
  await expectAccessibleScreens(
    page,
    createSignedInVisits(records),
    listRegisteredScreenNames().signedIn,
  );
});

test('no signed-out screen has a serious axe violation', async ({ page }) => {
  await expectAccessibleScreens(page, SIGNED_OUT_VISITS, listRegisteredScreenNames().signedOut);
});

test('the card form has no serious axe violation @phone', async ({ keyway, page }) => {
  await page.goto(await createCardFormPath(await keyway.addUser()));
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('an order is placed by keyboard alone @desktop', async ({ keyway, page }) => {
  await importProducts(keyway, [PRODUCT]);
  const buyer = await keyway.addUser();
  const password = await setRandomPassword(keyway, buyer);
  await page.goto('/');

  await tabTo(page, getField(page, 'Email'));
  await page.keyboard.type(buyer.email);
  await tabTo(page, getField(page, 'Password'));
  await page.keyboard.type(`${password}\n`);
  await expectSignedIn(page);
  await tabTo(page, page.getByRole('combobox'), 'Shift+Tab');
  await page.keyboard.type('impeller\n');
  await activateByKeyboard(page, page.getByRole('link', { name: PRODUCT.name }));
  await activateByKeyboard(page, getButton(page, 'Add to cart'));
  await activateByKeyboard(page, page.getByRole('link', { name: 'Cart, 1 item' }), 'Shift+Tab');
  await activateByKeyboard(page, getButton(page, 'Check out'));
  await tabTo(page, page.getByRole('radio', { name: 'Standard' }));
  await page.keyboard.press('Space');
  await activateByKeyboard(page, getButton(page, 'Place order'));

  await expect(getConfirmationHeading(page)).toBeVisible();
  expect(await listOrders(buyer)).toMatchObject([{ deliveryOption: 'standard' }]);
});

test('a control focused by keyboard has an outline @desktop', async ({ page }) => {
  await page.goto('/');
  await tabTo(page, getButton(page, 'Sign in'));
  await expect(getButton(page, 'Sign in')).toHaveCSS('outline', /solid 2px/);
});

test('a field error is an alert @desktop', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert').first()).toContainText(/email/i);
});

test('a toast is in a live region @desktop', async ({ keyway, page, openAs }) => {
  const { sku } = await keyway.addProduct();
  await openAs(await keyway.addUser(), `/products/${sku}`);
  await getButton(page, 'Add to cart').click();
  await expect(page.getByRole('status').filter({ hasText: 'Added 1 ×' })).toBeVisible();
});

test.describe('a dialog', () => {
  test.beforeEach(async ({ keyway, page, openAs }) => {
    await openAs(await keyway.addUser(), '/lists');
    await activateByKeyboard(page, getButton(page, 'New list'));
    await expect(getField(page, 'List name')).toBeFocused();
  });

  test('has no serious axe violation @phone', async ({ page }) => {
    expect(await findSeriousViolations(page)).toEqual([]);
  });

  test('keeps the focus while Tab cycles @desktop', async ({ page }) => {
    for (let pressCount = 0; pressCount < 8; pressCount += 1) {
      await page.keyboard.press('Tab');
      await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    }
  });

  test('returns the focus to its opener on Escape @desktop', async ({ page }) => {
    await page.keyboard.press('Escape');
    await expect(getButton(page, 'New list')).toBeFocused();
  });
});
