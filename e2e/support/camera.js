// Gives Chromium a camera that plays a generated video of barcodes, which the app really decodes.
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const bwipjs = require('bwip-js');
const sharp = require('sharp');
const { chromiumOptions } = require('./chromium');
const fixtures = require('./fixtures');

const WIDTH = 480;
const HEIGHT = 270;
const VIDEO_HEADER = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F1:1 Ip A1:1 C420jpeg\n`;
const BLANK_LUMA = Buffer.alloc(WIDTH * HEIGHT, 255);
const NEUTRAL_CHROMA = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
// Chromium loops the file, so it ends with enough blank frames for a test to finish.
const TRAILING_SCENE = { seconds: 90 };

async function renderBarcodeLuma({ text, symbology = 'code128', barcodeOptions }) {
  const barcode = await bwipjs.toBuffer({ bcid: symbology, text, scale: 3, ...barcodeOptions });
  return sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'white' } })
    .composite([{ input: barcode }])
    .extractChannel('red')
    .raw()
    .toBuffer();
}

/** Writes a Y4M video. A scene is `{ seconds, text?, symbology?, barcodeOptions? }`, and is blank without `text`. */
async function writeVideo(filePath, scenes) {
  const chunks = [VIDEO_HEADER];
  for (const scene of [...scenes, TRAILING_SCENE]) {
    const luma = scene.text ? await renderBarcodeLuma(scene) : BLANK_LUMA;
    for (let second = 0; second < scene.seconds; second += 1) {
      chunks.push('FRAME\n', luma, NEUTRAL_CHROMA);
    }
  }
  await fs.writeFile(filePath, chunks);
}

function getCameraArgs(videoPath) {
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`];
}

const test = fixtures.test.extend({
  videoPath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'keyway-camera-'));
      const videoPath = path.join(directory, 'camera.y4m');
      await writeVideo(videoPath, []);
      await use(videoPath);
      await fs.rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ videoPath }, use) => use(chromiumOptions(getCameraArgs(videoPath))),
    { scope: 'worker' },
  ],

  /** `setCameraScenes(scenes)` grants the camera, which plays `scenes` each time it is opened. */
  setCameraScenes: ({ context, videoPath }, use) =>
    use(async (scenes) => {
      await writeVideo(videoPath, scenes);
      await context.grantPermissions(['camera']);
    }),
});

module.exports = { ...fixtures, test, getCameraArgs, writeVideo };
