const path = require('node:path');
const { Piscina } = require('piscina');

function createPool(workerData) {
  // ONNX Runtime uploads telemetry by default. Native code sees only the main thread's environment.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return new Piscina({
    filename: path.join(__dirname, 'worker.js'),
    workerData,
    minThreads: 1,
    maxThreads: 1,
    atomics: 'disabled',
  });
}

/** Runs the tasks of worker.js in order on one worker thread, which starts with the first task. */
function createWorkerClient(workerData) {
  let pool;

  function runTask(name, input) {
    pool ??= createPool(workerData);
    return pool.run(input, { name });
  }

  return { runTask, close: () => pool?.close() };
}

module.exports = { createWorkerClient };
