const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, test } = require('node:test');
const dotenv = require('dotenv');
const { ROOT, readSettings } = require('../config/settings');
const { camelCase } = require('../utils/camel-case');

const REQUIRED_ENV = {
  DATABASE_URL: 'postgres://keyway:password@127.0.0.1/keyway',
  JWT_SECRET: '0123456789abcdef0123456789abcdef',
  PUBLIC_URL: 'https://order.example.com',
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'Keyway <orders@example.com>',
};

const INVALID_VALUES = [
  ['DATABASE_URL', 'mysql://127.0.0.1/keyway'],
  ['JWT_SECRET', 'secret'],
  ['JWT_SECRET', 'x'.repeat(40)],
  ['PUBLIC_URL', 'order.example.com'],
  ['PUBLIC_URL', 'https://example.com/keyway'],
  ['SMTP_URL', 'smtp.example.com:465'],
  ['MAIL_FROM', 'Keyway'],
  ['PORT', '70000'],
  ['ALLOWED_ORIGINS', '*'],
  ['TRUST_PROXY', 'true'],
  ['DATABASE_POOL_SIZE', '0'],
  ['STATEMENT_TIMEOUT_MS', '9999999999'],
  ['CARD_GATEWAY_URL', 'http://gateway.example.com'],
  ['STANDARD_DELIVERY_CENTS', '12.95'],
  ['WAREHOUSE_TIME_ZONE', 'Central'],
  ['HOLIDAYS', '2027-02-30'],
];

describe('readSettings', () => {
  test('names every missing required setting', () => {
    const expectedLines = Object.keys(REQUIRED_ENV).map((name) => `${name} is not set.`);
    assert.throws(() => readSettings({}), { message: expectedLines.join('\n') });
  });

  for (const [name, value] of INVALID_VALUES) {
    test(`rejects ${name}=${value}`, () => {
      assert.throws(() => readSettings({ ...REQUIRED_ENV, [name]: value }), {
        message: new RegExp(`^${name} `),
      });
    });
  }

  test('does not include a rejected secret in the error', () => {
    assert.throws(
      () => readSettings({ ...REQUIRED_ENV, SMTP_URL: 'user:smtp-password@host' }),
      (error) => !error.message.includes('smtp-password'),
    );
  });

  test('parses a numeric TRUST_PROXY as a number of proxies', () => {
    assert.equal(readSettings({ ...REQUIRED_ENV, TRUST_PROXY: '1' }).trustProxy, 1);
  });
});

describe('.env.example', () => {
  const exampleText = fs.readFileSync(path.join(ROOT, '.env.example'), 'utf8');
  const exampleEnv = dotenv.parse(exampleText.replace(/^# (?=[A-Z_]+=)/gm, ''));
  const defaultSettings = readSettings(REQUIRED_ENV);

  test('lists every setting', () => {
    const listedNames = Object.keys(exampleEnv).map((name) => camelCase(name));
    assert.deepEqual(listedNames.sort(), Object.keys(defaultSettings).sort());
  });

  test('shows the actual defaults', () => {
    const shownDefaults = Object.entries(exampleEnv).filter(([, value]) => value !== '');
    const settings = readSettings({ ...REQUIRED_ENV, ...Object.fromEntries(shownDefaults) });
    assert.deepEqual(settings, defaultSettings);
  });
});
