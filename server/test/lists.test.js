const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { describe, test } = require('node:test');
const { transferSharedLists } = require('../services/lists/ownership');
const { addList, getList } = require('./support/lists');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

const addSku = async (fields) => (await keyway.addProduct(fields)).sku;

const getQuantities = (list) => list.items.map(({ qty }) => qty);

/** Sends `changes` for list `listId`, giving an id to each that has none. */
async function sendChanges(user, listId, ...changes) {
  const body = { changes: changes.map((change) => ({ id: randomUUID(), listId, ...change })) };
  return (await user.put('/lists', body).expect(200)).body.data;
}

describe('REST routes', () => {
  test('a new list is personal by default', async () => {
    const list = await addList(keyway, await keyway.addUser());
    assert.equal(list.shared, false);
  });

  test('repeated SKUs are summed and then rounded once, with a notice', async () => {
    const sku = await addSku({ packQty: 12 });
    const items = [
      { sku, qty: 5 },
      { sku, qty: 5 },
    ];
    const list = await addList(keyway, await keyway.addUser(), { items });
    assert.deepEqual(getQuantities(list), [12]);
    assert.match(list.items[0].notice, /Rounded up to 12/);
  });

  test('PATCH changes only the fields that it is sent', async () => {
    const owner = await keyway.addUser();
    const { id, items } = await addList(keyway, owner, { shared: true });
    await owner.patch(`/lists/${id.toUpperCase()}`, { name: 'Press 2' }).expect(200);
    const list = await getList(owner, id);
    assert.deepEqual([list.name, list.shared, list.items], ['Press 2', true, items]);
  });

  test('PATCH with items replaces every item', async () => {
    const owner = await keyway.addUser();
    const { id } = await addList(keyway, owner);
    await owner.patch(`/lists/${id}`, { items: [{ sku: await addSku(), qty: 7 }] }).expect(200);
    assert.deepEqual(getQuantities(await getList(owner, id)), [7]);
  });

  test('a deleted list is a 404', async () => {
    const owner = await keyway.addUser();
    const { id } = await addList(keyway, owner);
    await owner.delete(`/lists/${id}`).expect(200);
    await owner.get(`/lists/${id}`).expect(404);
  });

  test('a discontinued item stays in the list and is marked', async () => {
    const owner = await keyway.addUser();
    const { id, items } = await addList(keyway, owner);
    await keyway.db.run('UPDATE products SET discontinued = true WHERE sku = $1', [items[0].sku]);
    assert.equal((await getList(owner, id)).items[0].product.discontinued, true);
  });

  test('the cursor pages through every list once', async () => {
    const owner = await keyway.addUser();
    await keyway.db.run(
      `INSERT INTO saved_lists (account_id, owner_id, name)
       SELECT $1, $2, 'List ' || n FROM generate_series(1, 130) n`,
      [owner.accountId, owner.id],
    );
    const firstPage = (await owner.get('/lists')).body.data;
    const lastPage = (await owner.get(`/lists?cursor=${firstPage.nextCursor}`)).body.data;
    const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    assert.deepEqual([ids.length, new Set(ids).size, lastPage.nextCursor], [130, 130, null]);
  });

  const INVALID_BODIES = [
    ['a blank name', { name: ' ' }, /List name is required/],
    ['a NUL in the name', { name: 'a\0' }, /plain text/],
    ['a non-boolean shared', { shared: 'yes' }, /Shared/],
    ['null items', { items: null }, /as a list/],
    ['an unknown SKU', { items: [{ sku: 'ZZZ', qty: 1 }] }, /ZZZ is not in the catalog/],
    ['a fractional qty', { items: [{ sku: 'ZZZ', qty: 1.5 }] }, /whole number/],
    ['501 items', { items: Array(501).fill({ sku: 'ZZZ', qty: 1 }) }, /500/],
  ];
  for (const [description, body, expectedMessage] of INVALID_BODIES) {
    test(`PATCH with ${description} is a 400 that changes nothing`, async () => {
      const owner = await keyway.addUser();
      const list = await addList(keyway, owner);
      const response = await owner.patch(`/lists/${list.id}`, body).expect(400);
      assert.match(response.body.message, expectedMessage);
      assert.deepEqual(await getList(owner, list.id), list);
    });
  }
});

describe('permissions', () => {
  const CASES = [
    { role: 'buyer', isMember: true, shared: true, readStatus: 200, writeStatus: 403 },
    { role: 'admin', isMember: true, shared: true, readStatus: 200, writeStatus: 200 },
    { role: 'buyer', isMember: true, shared: false, readStatus: 404, writeStatus: 404 },
    { role: 'admin', isMember: true, shared: false, readStatus: 404, writeStatus: 404 },
    { role: 'admin', isMember: false, shared: true, readStatus: 404, writeStatus: 404 },
  ];
  for (const { role, isMember, shared, readStatus, writeStatus } of CASES) {
    const subject = `${role} of ${isMember ? 'the same' : 'another'} account, shared=${shared}`;

    async function createFixture() {
      const owner = await keyway.addUser();
      const caller = await keyway.addUser({ role, account: isMember ? owner.account : undefined });
      return { caller, list: await addList(keyway, owner, { shared }) };
    }

    test(`${subject}: reads return ${readStatus}`, async () => {
      const { caller, list } = await createFixture();
      await caller.get(`/lists/${list.id}`).expect(readStatus);
      const { items } = (await caller.get('/lists')).body.data;
      assert.equal(items.length, readStatus === 200 ? 1 : 0);
    });

    test(`${subject}: writes return ${writeStatus}`, async () => {
      const { caller, list } = await createFixture();
      await caller.patch(`/lists/${list.id}`, { name: 'Renamed' }).expect(writeStatus);
      await caller.delete(`/lists/${list.id}`).expect(writeStatus);
    });

    test(`${subject}: queued changes follow the same permissions`, async () => {
      const { caller, list } = await createFixture();
      const { lists, outcomes } = await sendChanges(caller, list.id, { op: 'update', name: 'New' });
      assert.equal(outcomes[0].status, writeStatus === 200 ? 'applied' : 'refused');
      assert.equal(lists.length, readStatus === 200 ? 1 : 0);
    });
  }

  test("a create cannot take over the id of another account's list", async () => {
    const [owner, outsider] = [await keyway.addUser(), await keyway.addUser()];
    const list = await addList(keyway, owner);
    const change = { id: randomUUID(), op: 'create', listId: list.id, name: 'Mine' };
    await outsider.put('/lists', { changes: [change] }).expect(409);
    assert.deepEqual(await getList(owner, list.id), list);
  });

  test('transferSharedLists leaves personal lists private', async () => {
    const admin = await keyway.addUser({ role: 'admin' });
    const member = await keyway.addUser({ account: admin.account });
    const sharedList = await addList(keyway, member, { shared: true });
    await addList(keyway, member, { shared: false });
    await transferSharedLists(keyway.db, member.id, admin.id);

    const { items } = (await admin.get('/lists')).body.data;
    assert.deepEqual(
      items.map(({ id, ownerId }) => [id, ownerId]),
      [[sharedList.id, admin.id]],
    );
  });
});

describe('queued changes', () => {
  test('a replay after a partial sync yields one list with each item once', async () => {
    const owner = await keyway.addUser();
    const listId = randomUUID();
    const changes = [
      { id: randomUUID(), op: 'create', name: 'Offline' },
      { id: randomUUID(), op: 'add', sku: await addSku(), qty: 2 },
      { id: randomUUID(), op: 'add', sku: await addSku(), qty: 3 },
    ];
    await sendChanges(owner, listId, changes[0]);
    await Promise.all([1, 2].map(() => sendChanges(owner, listId, ...changes)));

    const { items: lists } = (await owner.get('/lists')).body.data;
    assert.deepEqual(lists.map(getQuantities), [[2, 3]]);
  });

  test('a replayed create does not restore a deleted list', async () => {
    const owner = await keyway.addUser();
    const listId = randomUUID();
    const create = { id: randomUUID(), op: 'create', name: 'Offline' };
    await sendChanges(owner, listId, create);
    await sendChanges(owner, listId, { op: 'delete' });
    await sendChanges(owner, listId, create);
    await owner.get(`/lists/${listId}`).expect(404);
  });

  test('two members editing different items concurrently both keep their change', async () => {
    const owner = await keyway.addUser();
    const admin = await keyway.addUser({ account: owner.account, role: 'admin' });
    const items = [
      { sku: await addSku(), qty: 1 },
      { sku: await addSku(), qty: 1 },
    ];
    const { id } = await addList(keyway, owner, { shared: true, items });
    await Promise.all([
      sendChanges(owner, id, { op: 'set', sku: items[0].sku, qty: 10 }),
      sendChanges(admin, id, { op: 'set', sku: items[1].sku, qty: 20 }),
    ]);
    assert.deepEqual(getQuantities(await getList(owner, id)), [10, 20]);
  });

  test('a refused change does not stop the later ones', async () => {
    const owner = await keyway.addUser();
    const { id, items } = await addList(keyway, owner);
    const { lists, outcomes } = await sendChanges(
      owner,
      id,
      { op: 'add', sku: 'ZZZ', qty: 1 },
      { op: 'set', sku: items[0].sku, qty: 0 },
      { op: 'add', sku: items[0].sku, qty: 3 },
    );
    assert.deepEqual(
      outcomes.map(({ code }) => code),
      ['not_found', 'invalid_quantity', undefined],
    );
    assert.deepEqual(getQuantities(lists[0]), [5]);
  });

  test('remove deletes the item', async () => {
    const owner = await keyway.addUser();
    const { id, items } = await addList(keyway, owner);
    await sendChanges(owner, id, { op: 'remove', sku: items[0].sku });
    assert.deepEqual((await getList(owner, id)).items, []);
  });
});
