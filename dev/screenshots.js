// Makes the README's screenshots from the demo data: `npm run build && node dev/screenshots.js`.
const fs = require('node:fs/promises');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const sharp = require('sharp');
const { getCameraArgs, writeVideo } = require('../e2e/support/camera');
const { chromiumOptions } = require('../e2e/support/chromium');
const { getButton, getVisibleText } = require('../e2e/support/fixtures');
const { submitForm } = require('../e2e/support/sign-in');
const { ROOT } = require('../server/config/settings');
const { startKeyway } = require('../server/test/support/keyway');
const { exitWithError } = require('../server/utils/exit');
const { seedDemoData } = require('./seed');
const { DEMO_LOGINS, DEMO_PASSWORD } = require('./seed/logins');

const OUTPUT_DIRECTORY = path.join(ROOT, 'docs/images');
const PHONE_VIEWPORT = { width: 390, height: 844 };
const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
const SCALE_FACTOR = 1.5;
const STRIP_GAP = 36;
const IMAGE_LOAD_DELAY_MS = 1500;
const SEARCH_PATH = '/search?q=ball+valve';
const BARCODE_OPTIONS = { scale: 2, height: 18, paddingbottom: 16 };
const CAMERA_SCENES = [
  { text: 'BL-1044', seconds: 3, barcodeOptions: BARCODE_OPTIONS },
  { text: 'BL-1042', seconds: 30, barcodeOptions: BARCODE_OPTIONS },
];

/** Returns a screenshot of `page`, with a border, once `expectedText` is visible. */
async function captureScreen(page, expectedText) {
  await getVisibleText(page, expectedText).first().waitFor();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(IMAGE_LOAD_DELAY_MS);
  return sharp(await page.screenshot())
    .extend({ top: 2, right: 2, bottom: 2, left: 2, background: 'lightgray' })
    .ensureAlpha()
    .toBuffer();
}

async function capturePhoneScreens(page) {
  await page.goto('/');
  await submitForm(page, { Email: DEMO_LOGINS.buyer.email, Password: DEMO_PASSWORD }, 'Sign in');
  const home = await captureScreen(page, 'Due for reorder');

  await page.goto(SEARCH_PATH);
  const search = await captureScreen(page, 'SKU');

  await page.goto('/scan');
  const scan = await captureScreen(page, 'Tally · 2 items');
  await getButton(page, 'Send to cart').click();
  await getButton(page, 'View cart').click();
  await getButton(page, 'Check out').click();
  const checkout = await captureScreen(page, 'Ship to');

  return [home, search, scan, checkout];
}

async function saveImage(image, fileName) {
  const { size } = await image.webp({ quality: 85 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  console.log(`Wrote ${fileName} (${Math.round(size / 1024)} KB).`);
}

async function saveScreenshots(browser, baseURL) {
  const page = await browser.newPage({
    baseURL,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: SCALE_FACTOR,
    permissions: ['camera'],
  });
  const join = { across: 4, shim: STRIP_GAP, background: 'transparent' };
  await saveImage(sharp(await capturePhoneScreens(page), { join }), 'phone.webp');

  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(SEARCH_PATH);
  await saveImage(sharp(await captureScreen(page, 'SKU')), 'desktop.webp');
}

async function createScreenshots() {
  await fs.mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const keyway = await startKeyway();
  try {
    await seedDemoData({ ...keyway.dependencies, log: console });
    const videoPath = path.join(keyway.tempDirectory, 'camera.y4m');
    await writeVideo(videoPath, CAMERA_SCENES);
    const browser = await chromium.launch(chromiumOptions(getCameraArgs(videoPath)));
    await saveScreenshots(browser, keyway.url).finally(() => browser.close());
  } finally {
    await keyway.stop();
  }
}

createScreenshots().catch(exitWithError);
