// Renders the app's icons and the mail logo from the mark: node dev/draw-icons.js
const path = require('node:path');
const sharp = require('sharp');
const { BRAND_COLOR, MARK_PATH, MARK_SIZE } = require('@keyway/rules/brand');

// `scale` is the mark's width as a fraction of the image's.
const ICONS_BY_PATH = {
  'app/assets/icon.png': { size: 1024, scale: 0.62, color: '#FFFFFF', background: BRAND_COLOR },
  'app/assets/adaptive-icon.png': { size: 1024, scale: 0.46, color: '#FFFFFF' },
  'app/assets/splash.png': { size: 512, scale: 1, color: BRAND_COLOR },
  'app/assets/favicon.png': { size: 96, scale: 1, color: BRAND_COLOR },
  'app/public/splash.png': { size: 192, scale: 1, color: BRAND_COLOR },
  'server/assets/mail-mark.png': { size: 96, scale: 1, color: '#FFFFFF' },
};

for (const [outputPath, { size, scale, color, background }] of Object.entries(ICONS_BY_PATH)) {
  const side = MARK_SIZE / scale;
  const origin = (MARK_SIZE - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${origin} ${origin} ${side} ${side}">
    <path d="${MARK_PATH}" fill="${color}" fill-rule="evenodd"/></svg>`;
  sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .png({ palette: true })
    .toFile(path.join(__dirname, '..', outputPath));
}
