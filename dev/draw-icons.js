// Draws the app's icons from the mark: node dev/draw-icons.js
const path = require('node:path');
const sharp = require('sharp');
const { BRAND_COLOR, MARK_PATH, MARK_SIZE } = require('@keyway/rules/brand');

const ICONS = {
  'icon.png': { pixels: 1024, share: 0.62, ink: '#FFFFFF', ground: BRAND_COLOR },
  'adaptive-icon.png': { pixels: 1024, share: 0.46, ink: '#FFFFFF' },
  'splash.png': { pixels: 512, share: 1, ink: BRAND_COLOR },
  'favicon.png': { pixels: 96, share: 1, ink: BRAND_COLOR },
};

for (const [name, { pixels, share, ink, ground }] of Object.entries(ICONS)) {
  const side = MARK_SIZE / share;
  const corner = (MARK_SIZE - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${side} ${side}">
    <path d="${MARK_PATH}" fill="${ink}" fill-rule="evenodd"/></svg>`;
  sharp(Buffer.from(svg))
    .flatten(ground ? { background: ground } : false)
    .png({ palette: true })
    .toFile(path.join(__dirname, '../app/assets', name));
}
