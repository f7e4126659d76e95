const { drawHexRecess } = require('../../graphics/faces');
const { FINISHES, createConcavePaint } = require('../../graphics/finishes');
const { drawPlate } = require('../../graphics/solids');
const {
  applyDiagonalRotation,
  applyOffset,
  drawFill,
  listRadialPoints,
  traceEllipse,
  tracePolygon,
  traceRectangle,
} = require('../../graphics/svg');
const { drawDiagonalPart, drawUprightPart } = require('../../graphics/turned-parts');

const { stainless } = FINISHES;

const traceTwelvePointOpening = (x, radius) =>
  tracePolygon(listRadialPoints(12, [radius, radius * 0.88], { x }));

function drawForgedWrench(finish, outline) {
  return applyDiagonalRotation(
    drawPlate(outline, finish, { bevel: 8, depth: [-5, 11], tone: -0.08 }),
    drawFill(traceRectangle(-150, -11, 300, 22, 11), createConcavePaint(finish), 0.55),
  );
}

function drawCombinationWrench(finish) {
  const outline = `M-246,-32 Q-234,-21 -200,-21 L170,-26 C236,-26 228,-78 290,-82
    C320,-84 346,-72 362,-56 L290,-38 C262,-28 274,26 306,24 L378,6 C368,46 330,72 290,70
    C240,68 236,26 170,26 L-200,21 Q-234,21 -246,32 A55 55 0 1 1 -246,-32Z`;
  return drawForgedWrench(finish, outline + traceTwelvePointOpening(-291, 40));
}

function drawBoxEndWrench(finish) {
  const outline = `M-246,-28 Q-234,-16 -206,-17 L-160,-22 H160 L206,-19 Q234,-18 246,-32
    A59 59 0 1 1 246,32 Q234,18 206,19 L160,22 H-160 L-206,17 Q-234,16 -246,28
    A52 52 0 1 1 -246,-28Z`;
  return drawForgedWrench(
    finish,
    outline + traceTwelvePointOpening(-290, 37) + traceTwelvePointOpening(295.5, 43),
  );
}

function drawAdjustableWrench(finish) {
  const body = `M-290,-36 L90,-30 C140,-32 150,-84 205,-98 C255,-110 315,-88 346,-48 L250,-40 L236,40 L262,78 C235,104 185,100 155,74 C130,50 120,32 80,32 L-290,38 C-342,38 -342,-36 -290,-36Z`;
  const wormScrew = drawUprightPart({
    finish: stainless,
    tilt: 0.1,
    sections: [{ length: 60, radius: 20, surface: 'thread', pitch: 12 }],
  });
  return applyDiagonalRotation(
    drawPlate('M232,20 L346,12 C334,48 296,76 250,82 L225,50Z', finish, { bevel: 5, tone: -0.2 }),
    drawPlate(body + traceEllipse(-290, 1, 18), finish, { bevel: 8, depth: [-5, 13] }),
    drawFill(traceRectangle(-250, -15, 320, 32, 16), createConcavePaint(finish), 0.55),
    drawFill(traceRectangle(168, -10, 48, 72, 6), '#15171a'),
    applyOffset(192, -5, wormScrew),
  );
}

function drawSocket(finish) {
  return drawDiagonalPart({
    finish,
    tilt: 0.55,
    face: drawHexRecess(72, finish),
    sections: [
      { length: 6, radius: 86, endRadius: 92 },
      { length: 220, radius: 92 },
      { length: 7, radius: 92, tone: -0.9 },
      { length: 34, radius: 92, surface: 'knurled' },
      { length: 60, radius: 92 },
    ],
  });
}

module.exports = { drawCombinationWrench, drawBoxEndWrench, drawAdjustableWrench, drawSocket };
