const sharp = require('sharp');
const { applyOffset, applyTransform, createDocument } = require('./svg');

const IMAGE_SIZE = 640;
const CONTENT_SIZE = 556;
// A drawing may use any coordinates within DRAWING_EXTENT of the origin.
const DRAWING_EXTENT = 800;
const PREVIEW_SCALE = 0.15;
const SHADOW = { offsetX: 4, offsetY: 15, blurSigma: 1.6, opacity: 0.3 };

function renderPreview(drawing) {
  const transform = `scale(${PREVIEW_SCALE}) translate(${DRAWING_EXTENT} ${DRAWING_EXTENT})`;
  const svg = createDocument(
    2 * DRAWING_EXTENT * PREVIEW_SCALE,
    applyTransform(transform, drawing),
  );
  return sharp(svg).png({ compressionLevel: 1 }).toBuffer();
}

/** Returns the transform that centers the previewed drawing and scales it to CONTENT_SIZE. */
async function calculateFitTransform(preview) {
  const { info } = await sharp(preview).trim().raw().toBuffer({ resolveWithObject: true });
  const centerX = (info.width / 2 - info.trimOffsetLeft) / PREVIEW_SCALE - DRAWING_EXTENT;
  const centerY = (info.height / 2 - info.trimOffsetTop) / PREVIEW_SCALE - DRAWING_EXTENT;
  const scale = (CONTENT_SIZE * PREVIEW_SCALE) / Math.max(info.width, info.height);
  return `translate(${IMAGE_SIZE / 2} ${IMAGE_SIZE / 2}) scale(${scale}) translate(${-centerX} ${-centerY})`;
}

/** Draws the preview's blurred silhouette. An SVG blur filter would triple the rendering time. */
async function drawShadow(preview) {
  const silhouette = await sharp(preview)
    .blur({ sigma: SHADOW.blurSigma, minAmplitude: 0.01, precision: 'float' })
    .linear(0, 20)
    .png()
    .toBuffer();
  return `<image x="${-DRAWING_EXTENT}" y="${-DRAWING_EXTENT}" opacity="${SHADOW.opacity}"
    width="${2 * DRAWING_EXTENT}" height="${2 * DRAWING_EXTENT}"
    href="data:image/png;base64,${silhouette.toString('base64')}"/>`;
}

/** Calculates the framing and shadow of `drawing`, which all its finishes share. */
async function calculateLayout(drawing) {
  const preview = await renderPreview(drawing);
  return { fitTransform: await calculateFitTransform(preview), shadow: await drawShadow(preview) };
}

/** Renders `drawing` on white with a `calculateLayout` result, as a JPEG file at `outputPath`. */
async function renderImage(drawing, { fitTransform, shadow }, outputPath) {
  const markup =
    applyOffset(SHADOW.offsetX, SHADOW.offsetY, applyTransform(fitTransform, shadow)) +
    applyTransform(fitTransform, drawing);
  await sharp(createDocument(IMAGE_SIZE, markup))
    .flatten({ background: 'white' })
    .jpeg({ quality: 93, chromaSubsampling: '4:4:4', optimizeCoding: false })
    .toFile(outputPath);
}

module.exports = { calculateLayout, renderImage };
