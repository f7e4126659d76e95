const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { test } = require('node:test');
const { createCallerAdmitter } = require('../services/callers');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

/** Returns `{ id, userId }` of a new user's session. */
async function addSession() {
  const user = await keyway.addUser();
  return keyway.db.one('SELECT id, user_id FROM sessions WHERE user_id = $1', [user.id]);
}

/** Admits `sessions` in one batch, as one server process does. */
function admitBatch(sessions) {
  const admitCaller = createCallerAdmitter(keyway.db);
  return Promise.all(sessions.map(({ id }) => admitCaller(id)));
}

test('each call in a batch resolves to the user of its own session', async () => {
  const [first, second] = [await addSession(), await addSession()];
  const callers = await admitBatch([first, { id: randomUUID() }, second, first]);
  assert.deepEqual(
    callers.map((caller) => caller?.id),
    [first.userId, undefined, second.userId, first.userId],
  );
});

test('requests are counted per user, in order, across batches', async () => {
  const [first, second] = [await addSession(), await addSession()];
  await admitBatch([first, first]);
  const callers = await admitBatch([first, second, first]);
  assert.deepEqual(
    callers.map(({ requestCount }) => requestCount),
    [3, 1, 4],
  );
});

test('the count restarts when the window has ended', async () => {
  const session = await addSession();
  await admitBatch([session, session]);
  await keyway.db.run('UPDATE request_counts SET window_ends_at = now() WHERE user_id = $1', [
    session.userId,
  ]);
  const [caller] = await admitBatch([session]);
  assert.equal(caller.requestCount, 1);
});

test('concurrent batches in opposite orders count every request', async () => {
  const sessions = await Promise.all(Array.from({ length: 10 }, addSession));
  const batches = Array.from({ length: 20 }, () => [sessions, sessions.toReversed()]).flat();
  await Promise.all(batches.map(admitBatch));
  const [caller] = await admitBatch(sessions);
  assert.equal(caller.requestCount, batches.length + 1);
});

test('a failed query does not affect the next batch', async (t) => {
  const session = await addSession();
  const queryAll = t.mock.fn(keyway.db.all);
  queryAll.mock.mockImplementationOnce(() => Promise.reject(new Error('Connection lost')));
  const admitCaller = createCallerAdmitter({ all: queryAll });
  await assert.rejects(admitCaller(session.id), /Connection lost/);
  assert.equal((await admitCaller(session.id)).id, session.userId);
});
