// Shaded solids made from an outline, lit from the upper left.
const { createRandom } = require('../random');
const { createFlatPaint, getToneColor } = require('./finishes');
const {
  applyClip,
  applyOffset,
  applyRotation,
  drawFill,
  drawStroke,
  registerDefinition,
  repeatDrawing,
  traceEllipse,
} = require('./svg');

// Tones from a tube's edge to its highlight.
const METAL_TUBE_TONES = [-0.6, 0.1, -0.35, -0.7, -0.35, 0.05, 0.45, 0.85, 1];
const PLASTIC_TUBE_TONES = [-0.7, -0.48, -0.3, -0.17, -0.06, 0.02, 0.1, 0.25, 0.65];
const HATCHING_EXTENT = 500;
const GRAIN_TILE_SIZE = 90;

/** Draws a feathered stroke from translucent layers; librsvg distorts blur filters when rotated. */
function drawSoftStroke(outline, color, width, opacity) {
  const layerCount = Math.min(Math.ceil(width / 4), 10);
  const layerOpacity = 1 - (1 - opacity) ** (1 / layerCount);
  return repeatDrawing(layerCount, (index) =>
    drawStroke(outline, color, width * (1 - index / layerCount), { opacity: layerOpacity }),
  );
}

/** Draws an elliptical highlight or shadow that fades to transparent. */
function drawGlow(x, y, radiusX, radiusY, color, opacity) {
  const stops = [1, 0.8, 0.42, 0.12, 0].map(
    (alpha, index) => `<stop offset="${index / 4}" stop-color="${color}" stop-opacity="${alpha}"/>`,
  );
  return drawFill(
    traceEllipse(x, y, radiusX, radiusY),
    registerDefinition('radialGradient', '', stops),
    opacity,
  );
}

/** Draws a flat part with beveled edges, extruded by the `depth` vector. */
function drawPlate(outline, finish, { depth = [-3, 9], bevel = 3, tone = 0 } = {}) {
  const layerCount = Math.ceil(Math.hypot(...depth) / 2);
  const sidePaint = createFlatPaint(finish, finish.isMetal ? -0.8 : -0.5);
  const sides = repeatDrawing(layerCount, (index) => {
    const fraction = 1 - index / layerCount;
    return applyOffset(depth[0] * fraction, depth[1] * fraction, drawFill(outline, sidePaint));
  });
  return [
    sides,
    drawFill(outline, createFlatPaint(finish, tone)),
    applyClip(
      outline,
      applyOffset(
        -bevel / 4,
        -bevel / 2,
        drawStroke(outline, getToneColor(finish, -0.7), bevel, { opacity: 0.55 }),
      ),
      applyOffset(
        bevel / 4,
        bevel / 2,
        drawStroke(outline, getToneColor(finish, 1), bevel, { opacity: finish.specularity }),
      ),
    ),
    drawStroke(outline, getToneColor(finish, -0.7), 1, { opacity: 0.7 }),
  ];
}

/** Draws a molded or forged part whose edges are rounded over `radius`. `decals` are clipped to it. */
function drawMolding(outline, finish, radius, decals = []) {
  // A band along the edge, shifted away from the light by `offset`; both are multiples of `radius`.
  const drawBand = ({ offset, width, color, opacity }) =>
    applyOffset(
      (radius * offset) / 2,
      radius * offset,
      drawSoftStroke(outline, color, radius * width, opacity),
    );
  return applyClip(
    outline,
    drawFill(outline, createFlatPaint(finish, finish.isMetal ? -0.15 : 0)),
    drawBand({ offset: -0.3, width: 1.8, color: getToneColor(finish, -1), opacity: 0.55 }),
    decals,
    drawBand({ offset: 0.7, width: 1.3, color: 'white', opacity: 0.16 }),
    drawBand({ offset: 0.55, width: 0.34, color: 'white', opacity: finish.specularity * 0.68 }),
    drawBand({ offset: -0.06, width: 0.6, color: 'black', opacity: 0.26 }),
  );
}

/** Draws a round bar, wire or hose along `centerline`. */
function drawTube(centerline, finish, diameter, cap = 'round') {
  const tones = finish.isMetal ? METAL_TUBE_TONES : PLASTIC_TUBE_TONES;
  const layerCount = Math.max(Math.ceil(diameter / 3), 6);
  return repeatDrawing(layerCount, (index) => {
    const fraction = index / layerCount;
    const position = fraction * (tones.length - 1);
    const toneIndex = Math.floor(position);
    const tone =
      tones[toneIndex] + (tones[toneIndex + 1] - tones[toneIndex]) * (position - toneIndex);
    const layer = drawStroke(centerline, getToneColor(finish, tone), diameter * (1 - fraction), {
      cap,
    });
    return applyOffset(-0.12 * diameter * fraction, -0.2 * diameter * fraction, layer);
  });
}

/** Overlays `outline` with parallel grooves: file teeth, knurling or knit. */
function drawHatching(outline, spacing, degrees, opacity) {
  // Each dash of one very wide stroke is a line. This renders much faster than a rotated pattern.
  const drawLines = (color, offset, width) =>
    drawStroke(`M${offset - HATCHING_EXTENT},0 H${HATCHING_EXTENT}`, color, 2 * HATCHING_EXTENT, {
      opacity,
      cap: 'butt',
      dashes: `${width} ${spacing - width}`,
    });
  const grooves = [
    drawLines('black', 0, spacing * 0.34),
    drawLines('white', spacing * 0.42, spacing * 0.15),
  ];
  return applyClip(outline, applyRotation(degrees, grooves));
}

/** Overlays `outline` with the speckle of abrasive grain or a sand casting. */
function drawGrain(outline, opacity) {
  const random = createRandom('grain');
  const traceSpeck = () =>
    `M${random.nextInteger(0, GRAIN_TILE_SIZE)},${random.nextInteger(0, GRAIN_TILE_SIZE)} l2,0.5 l-1,2 l-1.5,-1Z`;
  const specks = [
    drawFill(repeatDrawing(600, traceSpeck).join(''), 'black'),
    drawFill(repeatDrawing(350, traceSpeck).join(''), 'white', 0.8),
  ];
  const attributes = `width="${GRAIN_TILE_SIZE}" height="${GRAIN_TILE_SIZE}" patternUnits="userSpaceOnUse"`;
  return drawFill(outline, registerDefinition('pattern', attributes, specks), opacity);
}

module.exports = {
  drawGlow,
  drawGrain,
  drawHatching,
  drawMolding,
  drawPlate,
  drawSoftStroke,
  drawTube,
};
