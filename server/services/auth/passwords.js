const bcrypt = require('bcryptjs');
const { Piscina } = require('piscina');
const { AppError } = require('../../utils/app-error');

const BCRYPT_COST = 10;
const MAX_QUEUED_TASKS = 200;

// A well-formed hash that matches no password. Comparing against it takes as long as a real hash.
const UNMATCHABLE_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(60, '.');

// bcryptjs is pure JavaScript and would block the event loop for about 70 ms per hash.
const workerPool = new Piscina({
  filename: require.resolve('./password-worker'),
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
});

function runWorkerTask(name, task) {
  if (workerPool.queueSize >= MAX_QUEUED_TASKS) {
    throw new AppError(503, 'busy', 'Sign-in is busy right now. Try again in a moment.');
  }
  return workerPool.run(task, { name });
}

const hashPassword = (password) => runWorkerTask('hashPassword', { password, cost: BCRYPT_COST });

/** Resolves to whether `password` matches. Takes the same time when `passwordHash` is missing. */
const verifyPassword = (password, passwordHash) =>
  runWorkerTask('comparePassword', { password, passwordHash: passwordHash ?? UNMATCHABLE_HASH });

module.exports = { hashPassword, verifyPassword };
