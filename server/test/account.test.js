const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { getDefaultAddress } = require('../services/account/addresses');
const { inviteMember } = require('./support/accounts');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

const ALASKA_ADDRESS = {
  label: 'North yard',
  line1: '2 Port Road',
  city: 'Anchorage',
  region: 'AK',
  postalCode: '99501',
};

const addAdmin = (account) => keyway.addUser({ role: 'admin', account });

async function addAdminAndBuyer() {
  const admin = await addAdmin();
  return { admin, buyer: await keyway.addUser({ account: admin.account }) };
}

async function createAddress(user, fields) {
  const response = await user
    .post('/account/addresses', { ...ALASKA_ADDRESS, ...fields })
    .expect(201);
  return response.body.data;
}

describe('access', () => {
  test('a buyer gets 403 on every admin route', async () => {
    const buyer = await keyway.addUser();
    const { addressId } = buyer.account;
    await buyer.patch('/account', { companyName: 'Renamed' }).expect(403);
    await buyer.get('/account/members').expect(403);
    await buyer.post('/account/members', {}).expect(403);
    await buyer.post(`/account/members/${buyer.id}/resend`).expect(403);
    await buyer.patch(`/account/members/${buyer.id}`, { role: 'admin' }).expect(403);
    await buyer.delete(`/account/members/${buyer.id}`).expect(403);
    await buyer.patch(`/account/addresses/${addressId}`, { label: 'Renamed' }).expect(403);
    await buyer.delete(`/account/addresses/${addressId}`).expect(403);
  });

  test("another account's members and addresses return 404", async () => {
    const admin = await addAdmin();
    const { id, account } = await keyway.addUser();
    await admin.post(`/account/members/${id}/resend`).expect(404);
    await admin.patch(`/account/members/${id}`, { role: 'admin' }).expect(404);
    await admin.delete(`/account/members/${id}`).expect(404);
    await admin.patch(`/account/addresses/${account.addressId}`, { label: 'Renamed' }).expect(404);
    await admin.delete(`/account/addresses/${account.addressId}`).expect(404);
  });

  test("another account's address cannot be a default address", async () => {
    const admin = await addAdmin();
    const { addressId } = await keyway.addAccount();
    await admin.patch('/account', { defaultAddressId: addressId }).expect(400);
    await admin.patch('/me/preferences', { defaultAddressId: addressId }).expect(400);
  });
});

describe('company and profile', () => {
  test('PATCH /account changes only the fields in the request', async () => {
    const admin = await addAdmin();
    const original = (await admin.get('/account')).body.data;
    await admin.patch('/account', { companyName: 'Renamed' }).expect(200);
    const { body } = await admin.patch('/account', { poRequired: true }).expect(200);
    assert.deepEqual(body.data, { ...original, companyName: 'Renamed', poRequired: true });
  });

  test('PATCH /account ignores termsEnabled', async () => {
    const admin = await addAdmin(await keyway.addAccount({ termsEnabled: false }));
    const { body } = await admin.patch('/account', { termsEnabled: true }).expect(200);
    assert.equal(body.data.termsEnabled, false);
  });

  test('PATCH /me changes the name and nothing else', async () => {
    const buyer = await keyway.addUser();
    const original = (await buyer.get('/me')).body.data;
    const { body } = await buyer.patch('/me', { name: 'Renamed', role: 'admin' }).expect(200);
    assert.deepEqual(body.data, { ...original, name: 'Renamed' });
  });

  test('PATCH /me/preferences changes only the fields in the request', async () => {
    const buyer = await keyway.addUser();
    const defaultAddressId = buyer.account.addressId;
    await buyer.patch('/me/preferences', { notifyOrders: false, defaultAddressId }).expect(200);
    const { body } = await buyer
      .patch('/me/preferences', { defaultScanMode: 'catalog' })
      .expect(200);
    assert.deepEqual(body.data.prefs, {
      notifyQuotes: true,
      notifyOrders: false,
      defaultScanMode: 'catalog',
      defaultAddressId,
    });
  });
});

describe('addresses', () => {
  test('nextDayEligible comes from the ZIP table, not the request', async () => {
    const address = await createAddress(await keyway.addUser(), { nextDayEligible: true });
    assert.equal(address.nextDayEligible, false);
  });

  test('a ZIP+4 without a dash is normalized', async () => {
    const address = await createAddress(await keyway.addUser(), { postalCode: '021101234' });
    assert.equal(address.postalCode, '02110-1234');
  });

  test('an invalid ZIP code returns a field error', async () => {
    const buyer = await keyway.addUser();
    await buyer
      .post('/account/addresses', { ...ALASKA_ADDRESS, postalCode: '9950' })
      .expect(400, /"field":"postalCode"/);
  });

  test("editing an address invalidates the cart's ETag", async () => {
    const admin = await addAdmin();
    const { etag } = (await admin.get('/cart')).headers;
    await admin
      .patch(`/account/addresses/${admin.account.addressId}`, { postalCode: '99501' })
      .expect(200);
    await admin
      .get('/cart')
      .set('If-None-Match', etag)
      .expect(200, /"deliveryOption":"standard"/);
  });

  test("a user's default address overrides the account's until it is cleared", async () => {
    const buyer = await keyway.addUser();
    const address = await createAddress(buyer);
    await buyer.patch('/me/preferences', { defaultAddressId: address.id }).expect(200);
    assert.equal((await getDefaultAddress(keyway.db, buyer)).id, address.id);
    await buyer.patch('/me/preferences', { defaultAddressId: null }).expect(200);
    assert.equal((await getDefaultAddress(keyway.db, buyer)).id, buyer.account.addressId);
  });

  test('deleting the default address promotes the oldest remaining one', async () => {
    const admin = await addAdmin();
    const address = await createAddress(admin);
    await admin.delete(`/account/addresses/${admin.account.addressId}`).expect(200);
    const { body } = await admin.get('/account');
    assert.equal(body.data.defaultAddressId, address.id);
  });
});

describe('members', () => {
  test('inviting an existing member returns 409', async () => {
    const { admin, buyer } = await addAdminAndBuyer();
    const invitation = { name: buyer.name, email: buyer.email.toUpperCase(), role: 'buyer' };
    await admin.post('/account/members', invitation).expect(409, /already_member/);
  });

  test('a role change applies to the next request', async () => {
    const { admin, buyer } = await addAdminAndBuyer();
    await admin.patch(`/account/members/${buyer.id}`, { role: 'admin' }).expect(200);
    await buyer.get('/account/members').expect(200);
  });

  test('a removal applies to the next request', async () => {
    const { admin, buyer } = await addAdminAndBuyer();
    await admin.delete(`/account/members/${buyer.id}`).expect(200);
    await buyer.get('/me').expect(401);
  });

  test('a removed member can be invited again', async () => {
    const { admin, buyer } = await addAdminAndBuyer();
    await admin.delete(`/account/members/${buyer.id}`).expect(200);
    const invitation = await inviteMember(keyway, admin, { email: buyer.email });
    assert.equal(invitation.isInvited, true);
  });

  test("a removed member's shared list passes to the admin", async () => {
    const { admin, buyer } = await addAdminAndBuyer();
    const created = await buyer.post('/lists', { name: 'Spares', shared: true, items: [] });
    await admin.delete(`/account/members/${buyer.id}`).expect(200);
    const { body } = await admin.get(`/lists/${created.body.data.id}`).expect(200);
    assert.equal(body.data.ownerId, admin.id);
  });

  test('the last admin cannot be demoted', async () => {
    const admin = await addAdmin();
    await admin.patch(`/account/members/${admin.id}`, { role: 'buyer' }).expect(409, /last_admin/);
  });

  test('an invited admin does not count as a remaining admin', async () => {
    const admin = await addAdmin();
    await inviteMember(keyway, admin, { role: 'admin' });
    await admin.delete(`/account/members/${admin.id}`).expect(409, /last_admin/);
  });

  test('one admin remains when two admins remove and demote each other concurrently', async () => {
    for (let round = 0; round < 10; round += 1) {
      const firstAdmin = await addAdmin();
      const secondAdmin = await addAdmin(firstAdmin.account);
      await Promise.all([
        firstAdmin.delete(`/account/members/${secondAdmin.id}`),
        secondAdmin.patch(`/account/members/${firstAdmin.id}`, { role: 'buyer' }),
      ]);
      const adminCount = await keyway.db.run(
        "SELECT FROM users WHERE account_id = $1 AND role = 'admin' AND removed_at IS NULL",
        [firstAdmin.accountId],
      );
      assert.equal(adminCount, 1);
    }
  });
});

test('a repeated POST /account/addresses returns the address that was saved first', async () => {
  const buyer = await keyway.addUser();
  const body = {
    label: 'Dock',
    line1: '9 Pier Road',
    city: 'Gary',
    region: 'IN',
    postalCode: '46402',
  };
  const firstResponse = await buyer.post('/account/addresses', body).expect(201);
  const secondResponse = await buyer.post('/account/addresses', body).expect(201);
  assert.equal(secondResponse.body.data.id, firstResponse.body.data.id);
});
