const assert = require('node:assert/strict');
const { once } = require('node:events');
const fs = require('node:fs/promises');
const http = require('node:http');
const os = require('node:os');
const path = require('node:path');
const { test } = require('node:test');
const { readEncoderConfig } = require('../services/vision/encoder-config');
const {
  MODEL_DESCRIPTION,
  downloadArchive,
  installModel,
} = require('../services/vision/model-install/install-model');
const { runAdmin } = require('./support/keyway');

async function createTempDirectory(context) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'keyway-model-'));
  context.after(() => fs.rm(directory, { recursive: true }));
  return directory;
}

async function readConfigOfModel(context, modelBytes, description = MODEL_DESCRIPTION) {
  const directory = await createTempDirectory(context);
  await fs.writeFile(path.join(directory, 'model.onnx'), modelBytes);
  await fs.writeFile(path.join(directory, 'model.json'), JSON.stringify(description));
  return readEncoderConfig(directory);
}

async function startArchiveServer(context, status, body) {
  const server = http.createServer((request, response) => response.writeHead(status).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());
  return `http://127.0.0.1:${server.address().port}/model.whl`;
}

test('downloadArchive returns the response body', async (context) => {
  const url = await startArchiveServer(context, 200, 'weights');
  const archiveBytes = await downloadArchive({ url, byteCount: 7 }, () => {});
  assert.equal(archiveBytes.toString(), 'weights');
});

test('downloadArchive reports progress up to 100 percent', async (context) => {
  const url = await startArchiveServer(context, 200, Buffer.alloc(1_000_000));
  const percentages = [];
  await downloadArchive({ url, byteCount: 1_000_000 }, (percent) => percentages.push(percent));
  assert.equal(percentages.at(-1), 100);
});

test('downloadArchive names the status of a failed request', async (context) => {
  const url = await startArchiveServer(context, 404, '');
  await assert.rejects(
    downloadArchive({ url, byteCount: 7 }, () => {}),
    /HTTP 404/,
  );
});

test('installModel writes nothing if the checksum differs', async (context) => {
  const directory = await createTempDirectory(context);
  await assert.rejects(installModel(Buffer.from('altered'), directory), /SHA-256/);
  assert.deepEqual(await fs.readdir(directory), []);
});

test('fetch-model without --archive names the file to download', async (context) => {
  const { stderr } = await runAdmin({ VISION_MODEL_DIR: await createTempDirectory(context) }, [
    'fetch-model',
  ]);
  assert.match(stderr, /Download efficientnet_lite2.*--archive FILE_OR_URL/);
});

test('different weights have different encoder ids', async (context) => {
  const first = await readConfigOfModel(context, 'first');
  const second = await readConfigOfModel(context, 'second');
  assert.notEqual(first.id, second.id);
});

test('an invalid field of model.json is named', async (context) => {
  const description = { ...MODEL_DESCRIPTION, mean: 0.5 };
  await assert.rejects(
    readConfigOfModel(context, 'weights', description),
    /"mean" in .* must be three numbers/,
  );
});
