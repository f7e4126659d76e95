const path = require('node:path');

/** Runs the tasks of worker/index.js on one worker thread, which starts with the first task. */
function createWorkerClient(encoderConfig) {
  let pool;

  function createPool() {
    // ONNX Runtime uploads telemetry by default. Only the main thread can set a native variable.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    // On glibc, sharp must be loaded by the main thread before any worker thread loads it.
    require('sharp');
    const { Piscina } = require('piscina');
    return new Piscina({
      filename: path.join(__dirname, 'worker/index.js'),
      workerData: encoderConfig,
      minThreads: 1,
      maxThreads: 1,
      atomics: 'disabled',
    });
  }

  function runTask(name, input) {
    pool ??= createPool();
    return pool.run(input, { name });
  }

  return { runTask, close: () => pool?.close() };
}

module.exports = { createWorkerClient };
