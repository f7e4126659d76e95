const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { after, before, describe, test } = require('node:test');
const { lockCart } = require('../services/cart');
const { queueJob } = require('../services/job-queue');
const { queueMail } = require('../services/mail');
const { addUserWithPassword, generateEmail } = require('./support/accounts');
const { importProducts } = require('./support/catalog');
const { startCluster } = require('./support/cluster');
const { getData } = require('./support/get-data');
const { findJob } = require('./support/jobs');
const { fillCart, postOrder } = require('./support/orders');
const {
  createPhoto,
  drawPart,
  importProductsWithImages,
  searchByPhoto,
} = require('./support/photos');
const { createApiClient } = require('./support/records');
const { searchSkus } = require('./support/search');
const { spawnServer } = require('./support/server-process');
const { waitUntil } = require('./support/wait-until');

const RATE_LIMIT = 30;

let cluster;
before(async () => {
  cluster = await startCluster({ RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT) });
});
after(() => cluster?.stop());

/** Returns one API client for each running server, signed in as `user` if one is given. */
const createClients = (user) =>
  cluster.listRunningServers().map((server) => createApiClient(server.url, user?.token));

const buildMail = () => ({ to: generateEmail(), subject: 'Test', heading: '', paragraphs: [] });

const waitForRow = (sql, values) => waitUntil(() => cluster.db.one(sql, values), sql);

const waitForEmptyQueue = () =>
  waitForRow('SELECT WHERE NOT EXISTS (SELECT FROM graphile_worker.jobs WHERE max_attempts > 1)');

const waitForBlockedQuery = () =>
  waitForRow(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );

/** Runs `work()` while a request to `server` is blocked, then returns its response. */
async function runDuringRequest(server, work) {
  const user = await cluster.addUser();
  let response;
  await cluster.db.transaction(async (tx) => {
    await lockCart(tx, user.id);
    const client = createApiClient(server.url, user.token);
    response = Promise.resolve(client.put('/cart', { changes: [] }));
    await waitForBlockedQuery();
    await work();
  });
  return response;
}

/** Runs `work(jobId)` while a job is blocked on one of the servers, and returns its result. */
function runDuringJob(work) {
  return cluster.db.transaction(async (tx) => {
    await tx.run('LOCK TABLE pending_stock_changes');
    const key = randomUUID();
    await queueJob(cluster.db, 'apply-stock-changes', {}, { key });
    const job = await waitForRow(
      'SELECT id FROM graphile_worker.jobs WHERE key = $1 AND locked_at IS NOT NULL',
      [key],
    );
    await waitForBlockedQuery();
    return work(job.id);
  });
}

describe('two server processes', () => {
  test('a logout on one revokes the access token on the other', async () => {
    const { email, password } = await addUserWithPassword(cluster);
    const [first] = createClients();
    const session = (await first.post('/auth/login', { email, password })).body.data;
    const [, second] = createClients(session);
    await second.get('/me').expect(200);
    await first.post('/auth/logout', { refreshToken: session.refreshToken });
    await second.get('/me').expect(401);
  });

  test('share the request rate limit', async () => {
    const [first, second] = createClients(await cluster.addUser());
    for (let index = 0; index < RATE_LIMIT; index += 1) await first.get('/me').expect(200);
    await second.get('/me').expect(429);
  });

  test('share the limit on sign-in code requests', async () => {
    const [first, second] = createClients();
    const body = { email: generateEmail() };
    for (let index = 0; index < 5; index += 1)
      await first.post('/auth/magic-link', body).expect(200);
    await second.post('/auth/magic-link', body).expect(429);
  });

  test('apply a cart change once when both receive it', async () => {
    const buyer = await cluster.addUser();
    const { sku } = await cluster.addProduct();
    const changes = [{ id: randomUUID(), op: 'add', sku, qty: 3 }];
    await Promise.all(createClients(buyer).map((client) => client.put('/cart', { changes })));
    assert.equal((await buyer.getCart()).lines[0].qty, 3);
  });

  test('place one order when both receive a checkout of the same cart', async () => {
    const buyer = await cluster.addUser();
    const body = await fillCart(buyer, [await cluster.addProduct()]);
    const responses = await Promise.all(
      createClients(buyer).map((client) => postOrder(client, body)),
    );
    assert.deepEqual(responses.map((response) => response.status).sort(), [201, 409]);
  });

  test('both find an imported product in their next search', async () => {
    const clients = createClients(await cluster.addUser());
    const searchBoth = () =>
      Promise.all(clients.map((client) => searchSkus(client, { q: 'zerk' })));
    assert.deepEqual(await searchBoth(), [[], []]);
    await importProducts(cluster, [{ sku: 'Z100', name: 'Zerk Grease Fitting' }]);
    assert.deepEqual(await searchBoth(), [['Z100'], ['Z100']]);
  });

  test('both return an imported price at once', async () => {
    const clients = createClients(await cluster.addUser());
    const getPrice = async (client) => (await getData(client, '/products/P100')).priceCents;
    await importProducts(cluster, [{ sku: 'P100', name: 'Pillow Block', listPrice: '10.00' }]);
    assert.deepEqual(await Promise.all(clients.map(getPrice)), [1000, 1000]);
    await importProducts(cluster, [{ sku: 'P100', listPrice: '12.00' }]);
    assert.deepEqual(await Promise.all(clients.map(getPrice)), [1200, 1200]);
  });

  test('both find an imported image in their next photo search', async () => {
    const clients = createClients(await cluster.addUser());
    const photo = await createPhoto(drawPart('mallet'));
    const isFound = async (client) => (await searchByPhoto(client, photo)).items[0]?.sku === 'M100';
    assert.deepEqual(await Promise.all(clients.map(isFound)), [false, false]);
    await importProductsWithImages(cluster, [{ sku: 'M100', name: 'Mallet', shapeName: 'mallet' }]);
    assert.deepEqual(await Promise.all(clients.map(isFound)), [true, true]);
  });

  test('send each queued mail once', async () => {
    const mail = buildMail();
    await Promise.all(Array.from({ length: 20 }, () => queueMail(cluster.db, mail)));
    await waitForEmptyQueue();
    assert.equal(cluster.inbox.messages.filter(({ to }) => to.text === mail.to).length, 20);
  });

  test('hold a lease on a job while it runs', async () => {
    const lease = await runDuringJob((jobId) =>
      waitForRow('SELECT expires_at > now() AS is_current FROM job_leases WHERE job_id = $1', [
        jobId,
      ]),
    );
    assert.ok(lease.isCurrent);
  });
});

describe('outages', () => {
  test('retry-delayed-mail sends mail that an SMTP outage postponed for hours', async () => {
    const mail = buildMail();
    cluster.smtpProxy.startOutage();
    await queueMail(cluster.db, mail);
    const job = await waitForRow(
      'SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
    );
    await cluster.db.run("SELECT graphile_worker.reschedule_jobs($1, now() + interval '6 hours')", [
      [job.id],
    ]);
    cluster.smtpProxy.endOutage();
    await queueJob(cluster.db, 'retry-delayed-mail');
    assert.equal((await cluster.inbox.take(mail.to)).subject, mail.subject);
  });

  test('a request that loses its database connection gets a 503', async () => {
    const response = await runDuringRequest(
      cluster.servers[0],
      cluster.databaseProxy.dropConnections,
    );
    assert.equal(response.status, 503);
  });

  test("a server survives losing its connections while it stores a job's result", async () => {
    await runDuringJob(cluster.databaseProxy.startOutage);
    const hasFailedQuery = (server) => server.hasLogged('A background query failed');
    await waitUntil(() => cluster.servers.some(hasFailedQuery), 'the failed query');
    cluster.databaseProxy.endOutage();
    for (const client of createClients()) await client.get('/health').expect(200);
  });
});

describe('SIGTERM', () => {
  async function requestShutdown(server) {
    server.sendSignal('SIGTERM');
    await waitUntil(() => server.hasLogged('Received SIGTERM'), 'the shutdown to begin');
  }

  test('an active request completes before the server exits', async () => {
    const [server] = cluster.listRunningServers();
    const response = await runDuringRequest(server, () => requestShutdown(server));
    assert.equal(response.status, 200);
    assert.equal(await server.exitCode, 0);
  });

  test('an active job completes before the server exits', async () => {
    const servers = cluster.listRunningServers();
    const activeJobId = await runDuringJob(async (jobId) => {
      await Promise.all(servers.map(requestShutdown));
      return jobId;
    });
    await Promise.all(servers.map((server) => server.exitCode));
    assert.equal(await findJob(cluster.db, activeJobId), undefined);
  });
});

test('a weak setting stops the server with exit code 1 and is named', async () => {
  const server = spawnServer({ JWT_SECRET: 'secret' });
  assert.equal(await server.exitCode, 1);
  assert.ok(server.hasLogged('JWT_SECRET must be 32 or more random characters'));
});
