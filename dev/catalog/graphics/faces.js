// End faces and drive recesses, seen head-on and centered on the origin.
const { FINISHES, createFlatPaint, createSpherePaint, getToneColor } = require('./finishes');
const {
  applyClip,
  applyOffset,
  drawFill,
  drawStroke,
  listRadialPoints,
  repeatDrawing,
  toCartesian,
  toRadians,
  traceEllipse,
  tracePolygon,
} = require('./svg');

const SECTOR_DEGREES = 3;

/** Approximates the conic reflection of a lathe-turned surface with pairs of opposite sectors. */
function drawConicReflection(radius, finish) {
  return repeatDrawing(180 / SECTOR_DEGREES, (index) => {
    const degrees = index * SECTOR_DEGREES;
    const tone =
      0.28 +
      0.42 * Math.cos(toRadians(2 * degrees - 80)) +
      0.14 * Math.cos(toRadians(4 * degrees - 160));
    const traceSector = (start) =>
      tracePolygon([
        [0, 0],
        toCartesian(radius, start),
        toCartesian(radius, start + 1.6 * SECTOR_DEGREES),
      ]);
    return drawFill(traceSector(degrees) + traceSector(degrees + 180), getToneColor(finish, tone));
  });
}

function drawDisc(radius, finish) {
  const outline = traceEllipse(0, 0, radius);
  return [
    drawFill(outline, createFlatPaint(finish, 0.05)),
    finish.isMetal ? drawConicReflection(radius, finish) : [],
    drawStroke(traceEllipse(0, 0, radius - 1.5), getToneColor(finish, 0.9), 2.5, {
      opacity: finish.specularity * 0.8,
    }),
    drawStroke(outline, getToneColor(finish, -0.55), 1.2, { opacity: 0.8 }),
  ];
}

/** Draws a polygonal recess. Its floor is `points` scaled by `floorScale`, `depth` along +x. */
function drawRecess(points, finish, { depth, floorScale }) {
  const floorPoints = points.map(([x, y]) => [x * floorScale + depth, y * floorScale]);
  const walls = points.map((point, index) => {
    const nextIndex = (index + 1) % points.length;
    const direction = Math.atan2(points[nextIndex][1] - point[1], points[nextIndex][0] - point[0]);
    const wall = tracePolygon([
      point,
      points[nextIndex],
      floorPoints[nextIndex],
      floorPoints[index],
    ]);
    return drawFill(wall, getToneColor(finish, -0.52 - 0.45 * Math.cos(direction)));
  });
  const outline = tracePolygon(points);
  const shadow = getToneColor(finish, -1);
  return [
    applyClip(
      outline,
      drawFill(outline, shadow),
      walls,
      drawFill(tracePolygon(floorPoints), shadow),
    ),
    drawStroke(outline, getToneColor(finish, 0.85), 2),
  ];
}

function drawHexRecess(radius, finish) {
  return drawRecess(listRadialPoints(6, [radius], { phase: 20 }), finish, {
    depth: radius * 1.3,
    floorScale: 1,
  });
}

function drawPhillipsRecess(radius, finish) {
  const points = [20, 110, 200, 290].flatMap((degrees) => [
    toCartesian(radius, degrees - 11),
    toCartesian(radius, degrees + 11),
    toCartesian(radius * 0.38, degrees + 45),
  ]);
  return drawRecess(points, finish, { depth: radius * 0.15, floorScale: 0.55 });
}

/** Draws a small slotted screw head at `x`, `y`. */
function drawScrewHead(x, y, radius, finish = FINISHES.zinc) {
  const outline = traceEllipse(0, 0, radius);
  const slot = `M${toCartesian(radius * 0.8, -35)} L${toCartesian(radius * 0.8, 145)}`;
  const shadow = getToneColor(finish, -1);
  return applyOffset(
    x,
    y,
    drawFill(outline, createSpherePaint(finish)),
    drawStroke(outline, shadow, 1),
    drawStroke(slot, shadow, radius / 4),
  );
}

module.exports = { drawDisc, drawHexRecess, drawPhillipsRecess, drawScrewHead };
