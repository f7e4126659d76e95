// 5,000 labels take seconds of CPU and over 100 MB, so large jobs run outside the server process.
const { execFile } = require('node:child_process');
const { promisify } = require('node:util');
const { renderLabelSheets } = require('./sheet');

const MAX_IN_PROCESS_LABELS = 300;
const PROCESS_OPTIONS = { encoding: 'buffer', maxBuffer: Infinity, timeout: 120_000 };

async function renderInChildProcess(labels, startPosition) {
  const scriptPath = require.resolve('./sheet-process');
  const execution = promisify(execFile)(process.execPath, [scriptPath], PROCESS_OPTIONS);
  // A write fails only if the child has exited, which also rejects `execution`.
  execution.child.stdin.on('error', () => {});
  execution.child.stdin.end(JSON.stringify({ labels, startPosition }));
  return (await execution).stdout;
}

/** Returns a function like `renderLabelSheets`, which runs at most one child process at a time. */
function createSheetRenderer() {
  let previousJob = Promise.resolve();

  return function renderSheets(labels, startPosition) {
    if (labels.length <= MAX_IN_PROCESS_LABELS) return renderLabelSheets(labels, startPosition);
    const job = previousJob.then(() => renderInChildProcess(labels, startPosition));
    previousJob = Promise.allSettled([job]);
    return job;
  };
}

module.exports = { MAX_IN_PROCESS_LABELS, createSheetRenderer };
