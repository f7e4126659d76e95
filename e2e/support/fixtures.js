const { test: base, expect } = require('@playwright/test');
const { startCardGateway } = require('../../dev/card-gateway');
const { setRandomPassword } = require('../../server/test/support/accounts');
const { startKeyway } = require('../../server/test/support/keyway');

/** Locates visible text only, because inactive stack screens stay mounted but hidden. */
const getVisibleText = (scope, text, options) =>
  scope.getByText(text, options).filter({ visible: true });

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Appends each uncaught error, and each request to an origin other than `ownUrl`, to `pageErrors`. */
function recordPageErrors(context, ownUrl, pageErrors) {
  context.on('weberror', (failure) => pageErrors.push(failure.error().stack));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== ownUrl) pageErrors.push(`Called ${url}`);
  });
}

const test = base.extend({
  /** The card gateway stand-in that `keyway` is connected to. */
  gateway: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const gateway = await startCardGateway();
      await use(gateway);
      await gateway.stop();
    },
    { scope: 'worker' },
  ],

  /** The real server, serving the built web app. A worker's tests share it, each with its own account. */
  keyway: [
    async ({ gateway }, use) => {
      const keyway = await startKeyway({ CARD_GATEWAY_URL: gateway.url });
      await use(keyway);
      await keyway.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ keyway }, use) => use(keyway.url),

  pageErrors: [
    async ({ context, keyway }, use) => {
      const pageErrors = [];
      recordPageErrors(context, keyway.url, pageErrors);
      await use(pageErrors);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],

  /** `openAs(user, path, page?)` opens the app as someone who signed in on that device earlier. */
  openAs: ({ page, keyway }, use) =>
    use(async (user, path = '/', device = page) => {
      const credentials = {
        email: user.email,
        password: await setRandomPassword(keyway, user),
        cookie: true,
      };
      const { data } = await (
        await device.request.post('/api/auth/login', {
          data: credentials,
          headers: { Origin: new URL((await device.goto('/api/health')).url()).origin },
        })
      ).json();
      await device.evaluate(
        (profile) => localStorage.setItem('keyway:profile', JSON.stringify(profile)),
        { format: 1, user: data.user },
      );
      await device.goto(path);
    }),

  /** A page on a second device: a desktop if `page` is a phone, and a phone if it is a desktop. */
  otherDevice: async ({ browser, keyway, pageErrors, viewport }, use) => {
    const context = await browser.newContext({
      viewport: viewport.width < 900 ? { width: 1440, height: 900 } : { width: 390, height: 844 },
    });
    recordPageErrors(context, keyway.url, pageErrors);
    await use(await context.newPage());
    await context.close();
  },
});

module.exports = { test, expect, getVisibleText, getButton };
