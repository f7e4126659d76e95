const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { before, describe, test } = require('node:test');
const { isDeepStrictEqual } = require('node:util');
const { readAccountRows } = require('./support/account-rows');
const { addList } = require('./support/lists');
const { addQuote } = require('./support/quotes');
const { listRegisteredRoutes } = require('./support/registered-routes');
const { ROUTES, getRoute } = require('./support/route-table');
const {
  SKU,
  addMarkedAccount,
  importTestCatalog,
  prepareRequest,
} = require('./support/route-table/fixtures');
const { sendRequest } = require('./support/route-table/send-request');
const { useKeywayWithGateway } = require('./support/use-card-gateway');

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const PUBLIC_ROUTES = ROUTES.filter(({ access }) => access === 'public');
const PRIVATE_ROUTES = ROUTES.filter(({ access }) => access !== 'public');

const { keyway } = useKeywayWithGateway();
let account;
let otherAccount;

const prepareUserRequest = (user, route, home = account) =>
  prepareRequest(route, { keyway, account: home, user });

/** Sends the request that was prepared for `user` as `caller`. */
async function sendPrepared(route, user, caller) {
  return sendRequest(keyway, route, await prepareUserRequest(user, route), caller);
}

/** Sends the buyer's request as each non-member, then each member's own request. */
async function callAsEveryone(route) {
  const request = await prepareUserRequest(account.buyer, route);
  const rowsBefore = await readAccountRows(keyway.db, account.id);
  const responses = {
    nobody: await sendRequest(keyway, route, request),
    removedMember: await sendRequest(keyway, route, request, account.removedMember),
    outsider: await sendRequest(keyway, route, request, otherAccount.admin),
  };
  const rowsAfter = await readAccountRows(keyway.db, account.id);
  responses.buyer = await sendPrepared(route, account.buyer, account.buyer);
  responses.admin = await sendPrepared(route, account.admin, account.admin);

  const secrets = new Set([account.marker, ...rowsBefore.join().match(UUID_PATTERN)]);
  return { route, responses, secrets, isChanged: !isDeepStrictEqual(rowsBefore, rowsAfter) };
}

describe('access', () => {
  before(async () => {
    await importTestCatalog(keyway);
    account = await addMarkedAccount(keyway);
    otherAccount = await addMarkedAccount(keyway);
  });

  test('the route table lists exactly the registered routes', () => {
    const tableNames = ROUTES.map(({ name }) => name);
    assert.deepEqual(tableNames.sort(), listRegisteredRoutes(keyway.dependencies).sort());
  });

  test('a public route gives every caller the same status', async () => {
    const callers = [null, account.buyer, account.admin, account.removedMember, otherAccount.admin];
    for (const route of PUBLIC_ROUTES) {
      for (const caller of callers) {
        const { status } = await sendPrepared(route, account.buyer, caller);
        assert.equal(status, route.status, route.name);
      }
    }
  });

  describe('every private route', () => {
    const results = [];

    before(async () => {
      // This gives the account a record of every kind before the first route that lists them.
      for (const route of PRIVATE_ROUTES) await prepareUserRequest(account.buyer, route);
      for (const route of PRIVATE_ROUTES) results.push(await callAsEveryone(route));
    });

    function assertStatuses(callerName, getExpectedStatus) {
      assert.deepEqual(
        results.map(({ route, responses }) => `${route.name} ${responses[callerName].status}`),
        results.map(({ route }) => `${route.name} ${getExpectedStatus(route)}`),
      );
    }

    test('returns 401 without a token', () => {
      assertStatuses('nobody', () => 401);
    });

    test("returns 401 for a removed member's unexpired token", () => {
      assertStatuses('removedMember', () => 401);
    });

    test('serves a buyer, or returns 403 if it is for admins', () => {
      assertStatuses('buyer', (route) => (route.access === 'admin' ? 403 : route.status));
    });

    test('returns the listed status to an admin', () => {
      assertStatuses('admin', (route) => route.adminStatus ?? route.status);
    });

    test("returns the listed status to another account's admin", () => {
      assertStatuses('outsider', (route) => route.outsiderStatus ?? route.status);
    });

    test("sends none of the account's ids or text to a non-member", () => {
      for (const { route, responses, secrets } of results) {
        const text = responses.nobody.text + responses.removedMember.text + responses.outsider.text;
        const leakedSecrets = [...secrets].filter((secret) => text.includes(secret));
        assert.deepEqual(leakedSecrets, [], route.name);
      }
    });

    test("lets a non-member change none of the account's rows", () => {
      const changedResults = results.filter(({ isChanged }) => isChanged);
      assert.deepEqual(
        changedResults.map(({ route }) => route.name),
        [],
      );
    });
  });

  describe("another account's id in a valid body", () => {
    for (const routeName of ['POST /orders', 'POST /approvals']) {
      for (const field of ['addressId', 'paymentMethodId']) {
        test(`${routeName} returns 404 for its ${field}`, async () => {
          const route = getRoute(routeName);
          const foreignRequest = await prepareUserRequest(account.buyer, route);
          const request = await prepareUserRequest(otherAccount.buyer, route, otherAccount);
          request.body[field] = foreignRequest.body[field];
          const { status } = await sendRequest(keyway, route, request, otherAccount.buyer);
          assert.equal(status, 404);
        });
      }
    }

    test('PUT /cart refuses its quoteId', async () => {
      const lines = [{ sku: SKU, qty: 1 }];
      const quote = await addQuote(keyway, account.buyer, { status: 'converted', lines });
      const change = { ...lines[0], op: 'add', quoteId: quote.id };
      const { outcomes } = await otherAccount.admin.changeCart(change);
      assert.equal(outcomes[0].status, 'refused');
    });

    test('PUT /cart refuses to undo its change', async () => {
      const [addOutcome] = (await account.buyer.addToCart(SKU)).outcomes;
      const { outcomes } = await otherAccount.admin.changeCart({
        op: 'undo',
        undoes: addOutcome.id,
      });
      assert.equal(outcomes[0].code, 'nothing_to_undo');
    });

    test('PUT /lists refuses to create a list with its listId', async () => {
      const list = await addList(keyway, account.buyer, { shared: true });
      const changes = [{ id: randomUUID(), op: 'create', listId: list.id, name: 'Overwritten' }];
      await otherAccount.admin.put('/lists', { changes }).expect(409);
    });

    test('POST /quick-order/lookup does not match its own part number', async () => {
      const response = await otherAccount.admin.post('/quick-order/lookup', {
        numbers: [account.marker],
      });
      assert.equal(response.body.data.items[0].status, 'not_found');
    });
  });

  describe("a member's private records", () => {
    let personalList;

    before(async () => {
      personalList = await addList(keyway, account.buyer, { shared: false });
    });

    test('GET /lists omits a personal list for an admin', async () => {
      const response = await account.admin.get('/lists').expect(200);
      assert.ok(!response.text.includes(personalList.id));
    });

    for (const method of ['get', 'patch', 'delete']) {
      test(`${method.toUpperCase()} /lists/:id returns 404 for a personal list to an admin`, async () => {
        await account.admin[method](`/lists/${personalList.id}`).expect(404);
      });
    }

    test('PUT /lists does not let an admin share a personal list', async () => {
      const changes = [{ id: randomUUID(), op: 'update', listId: personalList.id, shared: true }];
      const response = await account.admin.put('/lists', { changes }).expect(200);
      assert.deepEqual(response.body.data.lists, []);
    });

    test("an admin cannot pay with a buyer's card", async () => {
      const route = getRoute('POST /orders');
      const request = await prepareUserRequest(account.admin, route);
      request.body.paymentMethodId = (
        await prepareUserRequest(account.buyer, route)
      ).body.paymentMethodId;
      const { status } = await sendRequest(keyway, route, request, account.admin);
      assert.equal(status, 404);
    });

    test("a buyer cannot read another buyer's approval request", async () => {
      const otherBuyer = await account.addMember('buyer');
      const { status } = await sendPrepared(
        getRoute('GET /approvals/:id'),
        account.buyer,
        otherBuyer,
      );
      assert.equal(status, 404);
    });
  });
});
