const { mkdir } = require('node:fs/promises');
const path = require('node:path');
const { FAMILIES } = require('./families');
const { FINISHES } = require('./graphics/finishes');
const { calculateLayout, renderImage } = require('./graphics/render');

const IMAGE_DIRECTORY = 'images';

/** Returns the image's path relative to the catalog file. */
function getImagePath(family, finishName) {
  return `${IMAGE_DIRECTORY}/${family.slug}-${finishName}.jpg`;
}

function listFinishNames(family) {
  return [...new Set(family.variants.flatMap((variant) => variant.finish ?? family.brandColors))];
}

async function writeFamilyImages(outputDirectory, family, finishNames) {
  let layout;
  for (const finishName of finishNames) {
    const drawing = family.draw(FINISHES[finishName]);
    const outputPath = path.join(outputDirectory, getImagePath(family, finishName));
    layout ??= await calculateLayout(drawing);
    await renderImage(drawing, layout, outputPath);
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

module.exports = { getImagePath, listFinishNames, writeImages };
