const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { openDatabase } = require('../config/database');
const { unlockAbandonedJobs } = require('../config/job-leases');
const deleteExpiredCredentials = require('../jobs/delete-expired-credentials');
const deleteFailedJobs = require('../jobs/delete-failed-jobs');
const { issueCode } = require('../services/auth/codes');
const { isDatabaseUnavailable } = require('../utils/database-errors');
const { addUserWithPassword, getMe, postLogin } = require('./support/accounts');
const { addLockedJob, findJob } = require('./support/jobs');
const { placeOrder } = require('./support/orders');
const { startTcpProxy } = require('./support/tcp-proxy');
const { useKeyway } = require('./support/use-keyway');
const { waitUntil } = require('./support/wait-until');

const LISTED_ORIGIN = 'https://intranet.example.com';

const keyway = useKeyway({
  PUBLIC_URL: 'https://order.example.com',
  ALLOWED_ORIGINS: LISTED_ORIGIN,
  DATABASE_POOL_SIZE: '1',
});

describe('response headers', () => {
  async function getHeader(name, requestHeaders = {}) {
    const response = await keyway.anonymousClient.get('/health').set(requestHeaders).expect(200);
    return response.get(name);
  }

  test('the content security policy allows no inline or third-party scripts', async () => {
    assert.match(
      await getHeader('Content-Security-Policy'),
      /script-src 'self' 'wasm-unsafe-eval';/,
    );
  });

  test('the content security policy forbids framing by other origins', async () => {
    assert.match(await getHeader('Content-Security-Policy'), /frame-ancestors 'self';/);
  });

  test('an https PUBLIC_URL enables HSTS', async () => {
    assert.match(await getHeader('Strict-Transport-Security'), /max-age=31536000/);
  });

  test('API responses are not cacheable', async () => {
    assert.equal(await getHeader('Cache-Control'), 'no-store');
  });

  test('CORS allows an origin in ALLOWED_ORIGINS', async () => {
    const allowedOrigin = await getHeader('Access-Control-Allow-Origin', { Origin: LISTED_ORIGIN });
    assert.equal(allowedOrigin, LISTED_ORIGIN);
  });

  test('CORS does not allow an unlisted origin', async () => {
    const requestHeaders = { Origin: 'https://other.example.com' };
    assert.equal(await getHeader('Access-Control-Allow-Origin', requestHeaders), undefined);
  });
});

describe('request log', () => {
  function waitForLogLine(response) {
    const requestId = response.get('X-Request-Id');
    return waitUntil(() => keyway.logLines.find((line) => line.startsWith(requestId)), requestId);
  }

  test('records the method, path, status and user under the X-Request-Id', async () => {
    const user = await keyway.addUser();
    const logLine = await waitForLogLine(await user.get('/cart'));
    assert.match(logLine, new RegExp(` GET /api/cart 200 [\\d.]+ms ${user.id}$`));
  });

  test('omits the query string', async () => {
    const response = await keyway.anonymousClient.get('/health?code=SECRET42');
    assert.doesNotMatch(await waitForLogLine(response), /SECRET42/);
  });

  test('contains no credentials after a sign-in', async () => {
    const user = await addUserWithPassword(keyway);
    const { token, refreshToken } = (await postLogin(keyway, user).expect(200)).body.data;
    await waitForLogLine(await getMe(keyway, token));
    const logText = keyway.logLines.join('\n');
    const secrets = [user.email, user.password, token, refreshToken];
    assert.deepEqual(
      secrets.filter((secret) => logText.includes(secret)),
      [],
    );
  });
});

describe('database connections', () => {
  function openDatabaseWithShortTimeout(context, databaseUrl = keyway.env.DATABASE_URL) {
    const db = openDatabase({ databaseUrl, statementTimeoutMs: 300 });
    context.after(db.close);
    return db;
  }

  test('concurrent orders complete on a pool of one connection', async () => {
    const { sku } = await keyway.addProduct();
    const buyers = await Promise.all(Array.from({ length: 10 }, () => keyway.addUser()));
    const orders = await Promise.all(buyers.map((buyer) => placeOrder(buyer, [{ sku }])));
    assert.equal(orders.filter((order) => order.status === 'placed').length, buyers.length);
  });

  test('a statement is cancelled after the statement timeout', async (context) => {
    const db = openDatabaseWithShortTimeout(context);
    await assert.rejects(db.run('SELECT pg_sleep(10)'), { code: '57014' });
  });

  test('a long transaction has no statement timeout', async (context) => {
    const db = openDatabaseWithShortTimeout(context);
    assert.equal(await db.runLongTransaction((tx) => tx.run('SELECT pg_sleep(0.4)')), 1);
  });

  test('an idle transaction loses its locks', async (context) => {
    const db = openDatabaseWithShortTimeout(context);
    const transaction = db.transaction(async (tx) => {
      await tx.run('SELECT pg_advisory_xact_lock(1)');
      await keyway.db.run('SELECT pg_advisory_xact_lock(1)');
    });
    await assert.rejects(transaction, /not queryable|idle-in-transaction|terminated/);
  });

  test('a query on an unresponsive connection fails instead of hanging', async (context) => {
    const proxy = await startTcpProxy(keyway.env.DATABASE_URL);
    const db = openDatabaseWithShortTimeout(context, proxy.url);
    context.after(proxy.stop);
    await db.run('SELECT 1');
    proxy.stallConnections();
    await assert.rejects(db.run('SELECT 1'), isDatabaseUnavailable);
  });
});

describe('job leases', () => {
  test('a locked job without a lease runs again', async () => {
    const mail = { to: 'abandoned@example.com', subject: 'Recovered', heading: '', paragraphs: [] };
    await addLockedJob(keyway.db, 'send-mail', mail);
    assert.equal((await keyway.inbox.take(mail.to)).subject, mail.subject);
  });

  test('a locked job with a current lease stays locked', async () => {
    const jobId = await keyway.db.transaction(async (tx) => {
      const id = await addLockedJob(tx, 'long-running');
      await tx.run("INSERT INTO job_leases VALUES ($1, now() + interval '1 minute')", [id]);
      return id;
    });
    await unlockAbandonedJobs(keyway.db, keyway.dependencies.log);
    assert.notEqual((await findJob(keyway.db, jobId)).lockedBy, null);
  });
});

describe('cleanup jobs', () => {
  async function addFailedJob(age) {
    const { id } = await keyway.db.one(
      "SELECT id FROM graphile_worker.add_job('failing', run_at => now() - $1::interval)",
      [age],
    );
    await keyway.db.run('SELECT graphile_worker.permanently_fail_jobs($1)', [[id]]);
    return id;
  }

  test('only expired sign-in codes are deleted', async () => {
    const { id: userId } = await keyway.addUser();
    await issueCode(keyway.dependencies, userId, 'magic_link');
    await keyway.db.run('UPDATE sign_in_codes SET expires_at = now()');
    await issueCode(keyway.dependencies, userId, 'password_reset');
    await deleteExpiredCredentials.run(keyway.dependencies);
    const remainingCodes = await keyway.db.all('SELECT purpose FROM sign_in_codes');
    assert.deepEqual(remainingCodes, [{ purpose: 'password_reset' }]);
  });

  test('only expired rate limit counters are deleted', async () => {
    await keyway.db.run("INSERT INTO rate_limits VALUES ('expired', 1, $1), ('current', 1, $2)", [
      Date.now() - 1000,
      Date.now() + 60_000,
    ]);
    await deleteExpiredCredentials.run(keyway.dependencies);
    assert.deepEqual(await keyway.db.all('SELECT key FROM rate_limits'), [{ key: 'current' }]);
  });

  test('a failed job is deleted after 30 days', async () => {
    const oldJobId = await addFailedJob('31 days');
    const recentJobId = await addFailedJob('29 days');
    await deleteFailedJobs.run(keyway.dependencies);
    assert.equal(await findJob(keyway.db, oldJobId), undefined);
    assert.ok(await findJob(keyway.db, recentJobId));
  });
});
