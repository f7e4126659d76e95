const { mkdir } = require('node:fs/promises');
const path = require('node:path');
const sharp = require('sharp');
const { FAMILIES } = require('./families');
const { FINISHES } = require('./graphics/finishes');
const { applyTransform, createDocument } = require('./graphics/svg');

const IMAGE_DIRECTORY = 'images';
const IMAGE_SIZE = 640;
const CONTENT_SIZE = 540;
// A drawing may use any coordinates within DRAWING_EXTENT of the origin.
const DRAWING_EXTENT = 800;
const MEASURE_SCALE = 0.125;
const SHADOW_FILTER = `<filter id="shadow" filterUnits="userSpaceOnUse" color-interpolation-filters="sRGB">
  <feDropShadow dx="3" dy="13" stdDeviation="9" flood-color="#1c2430" flood-opacity="0.26"/></filter>`;

/** Returns the image's path relative to the catalog file. */
function getImagePath(family, finishName) {
  return `${IMAGE_DIRECTORY}/${family.slug}-${finishName}.jpg`;
}

function listFinishNames(family) {
  return [...new Set(family.variants.flatMap((variant) => variant.finish ?? family.brandColors))];
}

/** Measures `drawing` on a small raster and returns the transform that centers and fits it. */
async function calculateFitTransform(drawing) {
  const preview = applyTransform(
    `scale(${MEASURE_SCALE}) translate(${DRAWING_EXTENT} ${DRAWING_EXTENT})`,
    drawing,
  );
  const { info } = await sharp(createDocument(2 * DRAWING_EXTENT * MEASURE_SCALE, preview))
    .trim()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const centerX = (info.width / 2 - info.trimOffsetLeft) / MEASURE_SCALE - DRAWING_EXTENT;
  const centerY = (info.height / 2 - info.trimOffsetTop) / MEASURE_SCALE - DRAWING_EXTENT;
  const scale = (CONTENT_SIZE * MEASURE_SCALE) / Math.max(info.width, info.height);
  return `translate(${IMAGE_SIZE / 2} ${IMAGE_SIZE / 2}) scale(${scale}) translate(${-centerX} ${-centerY})`;
}

async function writeFamilyImages(outputDirectory, family, finishNames) {
  // All finishes of a family have the same extent, so one measurement serves them all.
  let fitTransform;
  for (const finishName of finishNames) {
    const drawing = family.draw(FINISHES[finishName]);
    fitTransform ??= await calculateFitTransform(drawing);
    const content = `${SHADOW_FILTER}<g filter="url(#shadow)">${applyTransform(fitTransform, drawing)}</g>`;
    await sharp(createDocument(IMAGE_SIZE, content))
      .flatten({ background: 'white' })
      .jpeg({ quality: 93, chromaSubsampling: '4:4:4', optimizeCoding: false })
      .toFile(path.join(outputDirectory, getImagePath(family, finishName)));
  }
}

/** Renders the images in `imagePaths`, a Set of `getImagePath` results, into `outputDirectory`. */
async function writeImages(outputDirectory, imagePaths) {
  await mkdir(path.join(outputDirectory, IMAGE_DIRECTORY), { recursive: true });
  await Promise.all(
    FAMILIES.map((family) => {
      const finishNames = listFinishNames(family).filter((name) =>
        imagePaths.has(getImagePath(family, name)),
      );
      return writeFamilyImages(outputDirectory, family, finishNames);
    }),
  );
}

module.exports = { getImagePath, writeImages };
