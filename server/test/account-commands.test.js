const assert = require('node:assert/strict');
const fs = require('node:fs/promises');
const path = require('node:path');
const { describe, test } = require('node:test');
const { generateEmail, postLogin, receiveCode } = require('./support/accounts');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

describe('create-account', () => {
  const runCreateAccount = (email, flags = [], stdin) =>
    keyway.runAdmin(
      [
        'create-account',
        '--company',
        'Test Mill',
        '--name',
        'Test admin',
        '--email',
        email,
        ...flags,
      ],
      stdin,
    );

  test('--password-stdin creates an admin who can sign in', async () => {
    const email = generateEmail();
    await runCreateAccount(email, ['--password-stdin'], 'first password\n');
    await postLogin(keyway, { email, password: 'first password' }).expect(200, /"role":"admin"/);
  });

  test('mails an invitation if no password is given', async () => {
    const email = generateEmail();
    await runCreateAccount(email);
    const { url } = await receiveCode(keyway, email);
    assert.equal(new URL(url).pathname, '/invitation');
  });

  test("exits with 1 for an existing member's email", async () => {
    const { email } = await keyway.addUser();
    const { code, stderr } = await runCreateAccount(email);
    assert.equal(code, 1);
    assert.equal(stderr, `${email} already belongs to Test Works.\n`);
  });
});

test("set-terms switches terms for the member's account", async () => {
  const buyer = await keyway.addUser();
  await keyway.runAdmin(['set-terms', buyer.email, 'off']);
  await buyer.get('/account').expect(200, /"termsEnabled":false/);
});

describe('import-next-day-zips', () => {
  async function importZips(csv) {
    const filePath = path.join(keyway.tempDirectory, 'zips.csv');
    await fs.writeFile(filePath, csv);
    return keyway.runAdmin(['import-next-day-zips', filePath]);
  }

  async function getPrefixes() {
    const rows = await keyway.db.all('SELECT prefix FROM next_day_zip_prefixes ORDER BY prefix');
    return rows.map(({ prefix }) => prefix);
  }

  test("invalidates the cart's ETag", async () => {
    const buyer = await keyway.addUser();
    const { etag } = (await buyer.get('/cart')).headers;
    await importZips('ZIP\n100\n');
    await buyer
      .get('/cart')
      .set('If-None-Match', etag)
      .expect(200, /"deliveryOption":"standard"/);
  });

  test('replaces the table from a file with a title, semicolons and duplicates', async () => {
    await importZips(
      'Coverage\r\n\r\nArea;zip code\r\nBoston;021\r\nJuneau;99801\r\nBoston;021\r\n',
    );
    assert.deepEqual(await getPrefixes(), ['021', '99801']);
  });

  test('changes nothing if a prefix has lost its leading zero', async () => {
    const expectedPrefixes = await getPrefixes();
    const { stderr } = await importZips('ZIP\n606\n21\n');
    assert.match(stderr, /Line 3: "21".*leading zeros/);
    assert.deepEqual(await getPrefixes(), expectedPrefixes);
  });
});
