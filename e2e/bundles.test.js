const fs = require('node:fs');
const path = require('node:path');
const { expect, test } = require('@playwright/test');
const { TEST_CARDS } = require('../dev/card-gateway');
const { DEMO_LOGINS, DEMO_PASSWORD } = require('../dev/seed/logins');

const DEVELOPMENT_STRINGS = [
  DEMO_PASSWORD,
  ...Object.values(DEMO_LOGINS).flatMap(({ name, email }) => [name, email]),
  ...Object.values(TEST_CARDS),
  // The minifier keeps export names, so these would survive if a stand-in were bundled.
  ...Object.keys(require('../dev/api-stand-in')),
  ...Object.keys(require('../dev/card-gateway')),
  ...Object.keys(require('../dev/mail-catcher')),
];

function findDevelopmentStrings(outputDirectory) {
  const bundleText = fs
    .readdirSync(outputDirectory, { recursive: true })
    .filter((fileName) => /\.(js|json|html)$/.test(fileName))
    .map((fileName) => fs.readFileSync(path.join(outputDirectory, fileName), 'utf8'))
    .join('\n');
  expect(bundleText.includes('/auth/login'), 'the bundles contain the app').toBe(true);
  return DEVELOPMENT_STRINGS.filter((text) => bundleText.includes(text));
}

test('the web bundles contain no test login, test card or stand-in @desktop', () => {
  expect(findDevelopmentStrings(path.join(__dirname, '../app/dist'))).toEqual([]);
});

test('the iOS and Android bundles contain no test login, test card or stand-in @phone', () => {
  const outputDirectory = path.join(__dirname, '../app/dist-phones');
  test.skip(!fs.existsSync(outputDirectory), 'Run "npm run build:phones -w app" first.');
  expect(findDevelopmentStrings(outputDirectory)).toEqual([]);
});
