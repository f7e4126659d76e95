const { importProducts } = require('../server/test/support/catalog');
const { expect, getButton, getVisibleText, test } = require('./support/fixtures');

const DOWEL_PINS = Array.from({ length: 30 }, (_, index) => {
  const diameter = index < 3 ? '1/4"' : '1/2"';
  return {
    sku: `DP${index + 1}`,
    name: `Dowel Pin, ${diameter} x ${index + 1}"`,
    listPrice: index + 1,
    mfrName: index % 2 === 0 ? 'Pinnock' : 'Tarnwell',
    categoryPath: 'Workholding > Locating > Pins > Dowel Pins',
    'spec:Diameter': diameter,
  };
});

const REPAIR_PARTS = [
  { sku: 'RP1', name: 'Agitator Paddle', compatibleModels: 'MX-200|MX-300' },
  { sku: 'RP2', name: 'Agitator Shaft', compatibleModels: 'MX-900' },
].map((part) => ({ ...part, mfrName: 'Ostrander Mixers', isRepairPart: true }));

const SUPERSEDED_PRODUCTS = [
  { sku: 'TM1', name: 'Analog Tachometer', discontinued: true, replacementSku: 'TM2' },
  { sku: 'TM2', name: 'Digital Tachometer' },
];

const getSearchBox = (page) => page.getByRole('combobox', { name: 'Search products' });
const getLink = (page, name) => page.getByRole('link', { name });
const getResults = (page) => getLink(page, /SKU/);
const getTitle = (page) => page.getByRole('heading', { level: 1 });

test.beforeAll(({ keyway }) =>
  importProducts(keyway, [...DOWEL_PINS, ...REPAIR_PARTS, ...SUPERSEDED_PRODUCTS]),
);

test('a suggestion on Home leads to a product that can be added to the cart @phone', async ({
  keyway,
  openAs,
  page,
}) => {
  const user = await keyway.addUser();
  await openAs(user);

  await getSearchBox(page).fill('DP17');
  await page.getByRole('option', { name: 'SKU DP17' }).tap();
  await getButton(page, 'Add to cart').tap();

  await expect
    .poll(async () => (await user.getCart()).lines)
    .toMatchObject([{ sku: 'DP17', qty: 1 }]);
});

test('a suggestion can be selected with the keyboard @desktop', async ({
  keyway,
  openAs,
  page,
}) => {
  await openAs(await keyway.addUser());
  await getSearchBox(page).fill('DP17');
  await expect(page.getByRole('option').last()).toContainText('SKU DP17');

  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL('/products/DP17');
});

test('a misspelled query shows results and states the correction @desktop', async ({
  keyway,
  openAs,
  page,
}) => {
  await openAs(await keyway.addUser());

  await getSearchBox(page).fill('tachometre');
  await page.keyboard.press('Enter');

  await expect(getVisibleText(page, 'Showing results for “tachometer”')).toBeVisible();
  await expect(getResults(page).first()).toContainText('Digital Tachometer');
});

test('sidebar filters and the sort order are restored from the URL @desktop', async ({
  keyway,
  openAs,
  page,
}) => {
  await openAs(await keyway.addUser(), '/search?q=dowel');

  await page.getByRole('checkbox', { name: '1/4"' }).click();
  await page.getByRole('checkbox', { name: 'Pinnock' }).click();
  await getButton(page, 'Highest price').click();
  await expect(page).toHaveURL(/sort=price_desc/);
  await page.reload();

  await expect(getResults(page)).toHaveText([/SKU DP3/, /SKU DP1/]);
});

test('a facet chip opens a sheet that filters the results @phone', async ({
  keyway,
  openAs,
  page,
}) => {
  await openAs(await keyway.addUser(), '/search?q=dowel');

  await getButton(page, 'Diameter').tap();
  await page.getByRole('checkbox', { name: '1/4"' }).tap();
  await getButton(page, 'Show 3 products').tap();

  await expect(getResults(page)).toHaveCount(3);
});

test('a new query discards the filters of the previous one @phone', async ({
  keyway,
  openAs,
  page,
}) => {
  await openAs(await keyway.addUser(), '/search?q=dowel&brand=Pinnock');

  await getSearchBox(page).fill('tachometer');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL('/search?q=tachometer');
  await expect(getResults(page).first()).toContainText('Digital Tachometer');
});

test('scrolling loads the next page of results @desktop', async ({ keyway, openAs, page }) => {
  await openAs(await keyway.addUser(), '/search?q=dowel&sort=price_asc');
  await getResults(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getLink(page, 'SKU DP30')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

test('categories drill down four levels to a product @phone', async ({ keyway, openAs, page }) => {
  await openAs(await keyway.addUser(), '/categories');

  for (const name of ['Workholding', 'Locating', 'Pins', 'Dowel Pins']) {
    await getLink(page, `${name} 30 products`).tap();
    await expect(getTitle(page)).toHaveText(name);
  }
  await getResults(page).first().tap();

  await expect(getTitle(page)).toContainText('Dowel Pin,');
});

test('repair parts are found by manufacturer and then by model @phone', async ({
  keyway,
  openAs,
  page,
}) => {
  await openAs(await keyway.addUser(), '/repair-parts');

  await page.getByLabel('Manufacturer or model').fill('ostr');
  await getLink(page, 'Ostrander Mixers').tap();
  await page.getByLabel('Model or part number').fill('mx 3');
  await getButton(page, 'MX-300, 1 part').tap();

  await expect(getResults(page)).toHaveText([/Agitator Paddle.*Fits MX-300, MX-200/]);
});

test('a discontinued product offers its replacement instead of Add to cart @desktop', async ({
  keyway,
  openAs,
  page,
}) => {
  await openAs(await keyway.addUser(), '/products/TM1');

  await expect(getVisibleText(page, 'No longer available')).toBeVisible();
  await expect(getButton(page, 'Add Digital Tachometer to cart')).toBeVisible();
  await expect(getButton(page, 'Add to cart')).toHaveCount(0);
});

test('a product is recorded as viewed when opened, not when prefetched @desktop', async ({
  keyway,
  openAs,
  page,
}) => {
  const user = await keyway.addUser();
  await openAs(user, '/search?q=agitator');

  const prefetchResponse = page.waitForResponse('**/api/products/RP1');
  await getLink(page, 'SKU RP1').dragTo(getTitle(page));
  await prefetchResponse;
  await getLink(page, 'SKU RP2').click();

  const readViews = () =>
    keyway.db.one('SELECT skus FROM recent_views WHERE user_id = $1', [user.id]);
  await expect.poll(readViews).toEqual({ skus: ['RP2'] });
});
