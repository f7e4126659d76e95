const { existsSync } = require('node:fs');
const fs = require('node:fs/promises');
const path = require('node:path');
const { MODEL_FILE_NAME, createModelError } = require('../../services/vision/encoder-config');

function readArchive(archivePath) {
  return fs.readFile(archivePath).catch((error) => {
    throw createModelError(`Cannot read ${archivePath} (${error.code}).`);
  });
}

async function fetchModel({ settings }, options) {
  const { MODEL_ARCHIVE, MODEL_DESCRIPTION, downloadArchive, installModel } = require('../../services/vision/model-install/install-model');
  const modelPath = path.join(settings.visionModelDir, MODEL_FILE_NAME);
  if (existsSync(modelPath)) {
    console.log(`A model is already installed. To replace it, delete ${modelPath} first.`);
    return;
  }

  const reportProgress = (percent) => console.log(`Downloading ${MODEL_DESCRIPTION.name}: ${percent}%`);
  const archiveBytes = options.archive
    ? await readArchive(path.resolve(process.env.INIT_CWD ?? '', options.archive))
    : await downloadArchive(MODEL_ARCHIVE, reportProgress);
  await installModel(archiveBytes, settings.visionModelDir);
  console.log(`Installed ${MODEL_DESCRIPTION.name} in ${settings.visionModelDir}.`);
  console.log('Restart the server to use it. For a large catalog, run index-images first.');
}

module.exports = function registerFetchModel(program, withDependencies) {
  program
    .command('fetch-model')
    .description('download the photo search model (23 MB) into VISION_MODEL_DIR')
    .option('--archive <file>', 'install from a copy of the archive, without downloading')
    .action(withDependencies(fetchModel));
};
