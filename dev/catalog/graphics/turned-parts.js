// Parts that are a stack of sections on one axis: screws, nuts, fittings, cans. The axis runs along
// +x, away from the viewer. A cross-section projects to an ellipse whose aspect ratio is `tilt`.
const { drawDisc } = require('./faces');
const {
  createConcavePaint,
  createFlatPaint,
  createRoundPaint,
  getToneColor,
} = require('./finishes');
const { drawGrain, drawHatching, drawSoftStroke } = require('./solids');
const {
  applyClip,
  applyOffset,
  applyRotation,
  applyTransform,
  drawFill,
  drawStroke,
  repeatDrawing,
  toCartesian,
  traceEllipse,
  tracePolygon,
} = require('./svg');

// One thread from crest to root: axial offset and radial depth as fractions of the pitch.
const THREAD_PROFILE = [
  { offset: 1, depth: 0, tone: 0.5 },
  { offset: 0.84, depth: 0.14, tone: 0.05 },
  { offset: 0.66, depth: 0.38, tone: -0.35 },
  { offset: 0.5, depth: 0.55, tone: -1.1 },
];
// The visible flats of a hexagon: the angle at which each starts, and its tone.
const HEX_FLATS = [
  { degrees: -102, tone: 0.35 },
  { degrees: 18, tone: -0.85 },
  { degrees: -42, tone: -0.25 },
];
const HEX_FLAT_TONES = { 0: 0.7, 35: 0.5, 75: 0.05, 100: 0.15 };

function traceCylinder(x, length, radius, tilt) {
  const arc = `A${radius * tilt} ${radius} 0 0 1`;
  return `M${x},${-radius} h${length} ${arc} ${x + length},${radius} h${-length} ${arc} ${x},${-radius}Z`;
}

function projectPoint(x, radius, degrees, tilt) {
  const [depth, y] = toCartesian(radius, degrees);
  return [x + depth * tilt, y];
}

/** Returns the axial position, from 0 to 1, at which `fraction` of the radius change is reached. */
function getTaperPosition({ radius, endRadius, isDomed }, fraction) {
  if (!isDomed) return fraction;
  if (endRadius > radius) return 1 - Math.sqrt(1 - fraction ** 2);
  return Math.sqrt(1 - (1 - fraction) ** 2);
}

/** Draws a cylinder, or a cone or dome as a stack of thin cylinders. */
function drawSmoothSurface(section) {
  const { length, radius, endRadius, finish, tilt, tone } = section;
  const paint = createRoundPaint(finish, tone);
  const radiusChange = Math.abs(endRadius - radius);
  const sliceCount =
    Math.ceil(Math.min(radiusChange * 2, Math.max(length, radiusChange) / 1.5)) || 1;
  const slices = repeatDrawing(sliceCount, (index) => {
    const start = length * getTaperPosition(section, index / sliceCount);
    const end = length * getTaperPosition(section, (index + 1) / sliceCount);
    const sliceRadius = radius + ((endRadius - radius) * (index + 0.5)) / sliceCount;
    return drawFill(traceCylinder(start, end - start, sliceRadius, tilt), paint);
  });
  return slices.reverse();
}

function drawThreadSurface({ length, radius, finish, tilt, isMirrored, pitch = radius * 0.3 }) {
  const threads = repeatDrawing(Math.round(length / pitch), (index) =>
    THREAD_PROFILE.map(({ offset, depth, tone }) => {
      const sliceRadius = radius - depth * pitch;
      return drawFill(
        traceEllipse((index + offset) * pitch, 0, sliceRadius * tilt, sliceRadius),
        createRoundPaint(finish, tone),
      );
    }),
  );
  const core = drawFill(
    traceCylinder(0, length - pitch / 2, radius - 0.55 * pitch, tilt),
    createRoundPaint(finish, -0.5),
  );
  const helixDegrees = ((isMirrored ? -14 : 14) * pitch) / radius;
  return [core, applyTransform(`skewX(${helixDegrees})`, threads.reverse())];
}

/** Draws a chamfered hexagonal prism; `radius` is half the width across flats. */
function drawHexSurface({ length, radius, finish, tilt }) {
  const chamfer = Math.min(radius * 0.065, length * 0.15);
  const projectCorner = (x, degrees) =>
    projectPoint(x, radius / Math.cos(Math.PI / 6), degrees, tilt);
  const projectMiddle = (x, degrees) => projectPoint(x, radius, degrees + 30, tilt);
  const traceNearEdge = (degrees) =>
    `Q${projectMiddle(-chamfer, degrees)} ${projectCorner(chamfer, degrees + 60)}`;

  const firstDegrees = HEX_FLATS[0].degrees;
  const nearEdges = repeatDrawing(6, (index) => traceNearEdge(firstDegrees + 60 * index));
  const nearEnd = `M${projectCorner(chamfer, firstDegrees)} ${nearEdges.join(' ')}Z`;
  const flats = HEX_FLATS.map(({ degrees, tone }) => {
    const outline = `M${projectCorner(chamfer, degrees)} ${traceNearEdge(degrees)}
      L${projectCorner(length - chamfer, degrees + 60)}
      Q${projectMiddle(length, degrees)} ${projectCorner(length - chamfer, degrees)}Z`;
    return [
      drawFill(outline, createFlatPaint({ ...finish, flatTones: HEX_FLAT_TONES }, tone)),
      drawStroke(outline, getToneColor(finish, -tone), 1.5, { opacity: 0.7 }),
    ];
  });
  return [drawFill(nearEnd, createRoundPaint(finish, -0.3)), flats];
}

function drawRibbedSurface(section) {
  const { length, radius, endRadius, finish, tilt, ribCount = 26 } = section;
  const ribDegrees = 180 / ribCount;
  const traceStripes = (start, end) =>
    repeatDrawing(ribCount, (index) => {
      const [first, second] = [start, end].map((fraction) => (index + fraction) * ribDegrees - 90);
      return tracePolygon([
        projectPoint(0, radius, first, tilt),
        projectPoint(length, endRadius, first, tilt),
        projectPoint(length, endRadius, second, tilt),
        projectPoint(0, radius, second, tilt),
      ]);
    }).join('');
  return [
    drawSmoothSurface(section),
    drawFill(traceStripes(0.2, 0.58), getToneColor(finish, -1), 0.58),
    drawFill(traceStripes(0.58, 0.76), getToneColor(finish, 1), 0.4),
  ];
}

function drawKnurledSurface(section) {
  const outline = traceCylinder(0, section.length, section.radius, section.tilt);
  return [
    drawSmoothSurface(section),
    drawHatching(outline, 9, 55, 0.4),
    drawHatching(outline, 9, -55, 0.4),
  ];
}

function drawGrainSurface(section) {
  return [
    drawSmoothSurface(section),
    drawGrain(traceCylinder(0, section.length, section.radius, section.tilt), 0.35),
  ];
}

/** Draws helical flutes, `pitch` apart, that each cross the visible side over `lead`. */
function drawFlutedSurface(section) {
  const { length, radius, finish, tilt, pitch, lead } = section;
  const listEdgePoints = (x) =>
    repeatDrawing(25, (index) => [
      x + (lead * index) / 24,
      -radius * Math.cos((Math.PI * index) / 24),
    ]);
  const flutes = repeatDrawing(Math.ceil(length / pitch), (index) => {
    const leadingEdge = listEdgePoints(index * pitch);
    const trailingEdge = listEdgePoints((index + 0.62) * pitch).reverse();
    const outline = tracePolygon([...leadingEdge, ...trailingEdge]);
    return [
      drawFill(outline, getToneColor(finish, -0.45)),
      applyClip(
        outline,
        drawSoftStroke(`M${leadingEdge.join(' L')}`, getToneColor(finish, -1), pitch * 0.5, 0.97),
        drawSoftStroke(
          `M${listEdgePoints((index + 0.48) * pitch).join(' L')}`,
          getToneColor(finish, 0.8),
          pitch * 0.14,
          0.7,
        ),
      ),
      drawStroke(outline, getToneColor(finish, 0.8), 2),
    ];
  });
  return [
    drawSmoothSurface(section),
    applyClip(traceCylinder(0, length, radius - 1, tilt), flutes),
  ];
}

const SURFACE_RENDERERS = {
  smooth: drawSmoothSurface,
  thread: drawThreadSurface,
  hex: drawHexSurface,
  ribbed: drawRibbedSurface,
  knurled: drawKnurledSurface,
  grain: drawGrainSurface,
  fluted: drawFlutedSurface,
};

/** Draws a through hole, threaded if it has a `pitch`. Its far opening shows the shaded floor. */
function drawBore({ radius, length, pitch, finish, tilt }) {
  const traceRing = (x) => traceEllipse(x, 0, radius * tilt, radius);
  const threadCount = pitch ? Math.ceil(Math.min(length, 2 * radius * tilt) / pitch) : 0;
  const threads = repeatDrawing(threadCount, (index) => [
    drawFill(traceRing((index + 0.4) * pitch), createConcavePaint(finish, -1)),
    drawFill(traceRing((index + 0.75) * pitch), createConcavePaint(finish, -0.3)),
    drawFill(traceRing((index + 1.15) * pitch), createConcavePaint(finish, 0.3)),
  ]);
  const depthShadows = repeatDrawing(12, (index) =>
    drawFill(traceRing((radius * tilt * (index + 2)) / 8), 'black', 0.06),
  );
  return [
    applyClip(
      traceRing(0),
      drawFill(traceRing(0), createConcavePaint(finish, -0.2)),
      threads,
      depthShadows,
      drawFill(traceRing(length), 'white'),
      drawSoftStroke(traceRing(length), '#1c2430', 40, 0.22),
    ),
    drawStroke(traceRing(0), createConcavePaint(finish, 0.2), 3.5),
  ];
}

/**
 * Draws `sections`, listed from the near end. A section has a `length`, a `radius` and optionally an
 * `endRadius`, `isDomed`, a `surface` (a key of SURFACE_RENDERERS), a `finish` and a `tone`.
 * `face` is a drawing for the near end, and `bore` is `{ radius, pitch?, finish? }`.
 * `isMirrored` keeps threads right-handed under a reflecting transform.
 */
function drawTurnedPart({ finish, tilt = 0.4, sections, face = [], bore, isMirrored = false }) {
  const projectFace = (drawing) => applyTransform(`scale(${tilt} 1)`, drawing);
  const layers = [];
  let x = 0;
  let previousRadius = 0;
  for (const settings of sections) {
    const section = {
      finish,
      tilt,
      isMirrored,
      surface: 'smooth',
      endRadius: settings.radius,
      ...settings,
    };
    const shoulder =
      section.radius > previousRadius ? projectFace(drawDisc(section.radius, section.finish)) : [];
    layers.unshift(applyOffset(x, 0, SURFACE_RENDERERS[section.surface](section), shoulder));
    x += section.length;
    previousRadius = section.endRadius;
  }
  return [layers, projectFace(face), bore ? drawBore({ finish, tilt, length: x, ...bore }) : []];
}

/** Draws a turned part standing on its far end, with the center of its top at the origin. */
function drawUprightPart(part) {
  return applyTransform('matrix(0 1 1 0 0 0)', drawTurnedPart({ ...part, isMirrored: true }));
}

/** Draws a turned part lying with its near end at the lower left. */
function drawDiagonalPart(part) {
  return applyRotation(-35, drawTurnedPart(part));
}

module.exports = { drawDiagonalPart, drawTurnedPart, drawUprightPart };
