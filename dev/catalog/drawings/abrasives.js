const { drawDisc } = require('../graphics/faces');
const { FINISHES, createFlatPaint, getToneColor } = require('../graphics/finishes');
const { drawGrain, drawHatching } = require('../graphics/solids');
const {
  applyClip,
  applyRotation,
  drawFill,
  drawStroke,
  drawText,
  repeatRadially,
  traceEllipse,
  traceRectangle,
} = require('../graphics/svg');
const { drawTurnedPart } = require('../graphics/turned-parts');

const { castIron, paper, rubber, white, zinc, blue } = FINISHES;

/** Draws a wheel of radius 240 that stands on its edge, turned slightly to the left. */
function drawWheel({
  finish,
  thickness,
  face,
  surface = 'smooth',
  tilt = 0.86,
  bore = { radius: 40, finish: zinc },
}) {
  return applyRotation(
    -12,
    drawTurnedPart({
      finish,
      tilt,
      bore,
      face,
      sections: [{ length: thickness, radius: 240, surface }],
    }),
  );
}

function drawAbrasiveRing(innerRadius) {
  return drawGrain(traceEllipse(0, 0, 240) + traceEllipse(0, 0, innerRadius), 0.36);
}

function drawFlapDisc(finish) {
  const flap = [
    drawFill('M0,-128 L44,-238 L84,-227 L22,-126Z', createFlatPaint(finish)),
    drawStroke('M3,-128 L49,-236', 'black', 10, { opacity: 0.3, cap: 'butt' }),
    drawStroke('M0,-128 L44,-238', getToneColor(finish, 0.5), 2.5),
  ];
  return drawWheel({
    finish,
    thickness: 24,
    face: [
      repeatRadially(40, flap),
      drawAbrasiveRing(130),
      drawDisc(132, rubber),
      drawText('FLAP DISC', 0, -76, 28, 'white'),
      drawText('METAL', 0, 102, 26, '#fac50f'),
      drawDisc(62, zinc),
    ],
  });
}

function drawSandingDisc(finish) {
  const dustHole = [
    drawFill(traceEllipse(0, -132, 21), '#f1f2f4'),
    drawStroke(traceEllipse(0, -132, 21), getToneColor(finish, -0.7), 2.5),
  ];
  return drawWheel({
    finish,
    thickness: 6,
    bore: null,
    face: [drawAbrasiveRing(0), repeatRadially(8, dustHole)],
  });
}

function drawCutOffWheel(finish) {
  const mesh = [0, 90].map((degrees) => drawHatching(traceEllipse(0, 0, 236), 16, degrees, 0.16));
  return drawWheel({
    finish: castIron,
    thickness: 7,
    face: [
      drawAbrasiveRing(176),
      mesh,
      drawDisc(178, finish),
      applyClip(
        traceEllipse(0, 0, 176),
        drawFill(traceRectangle(-180, 30, 360, 160), createFlatPaint(white)),
      ),
      drawText('CUT-OFF', 0, -88, 48, 'white'),
      drawText('METAL', 0, 124, 38, '#23272c'),
      drawDisc(68, zinc),
    ],
  });
}

function drawGrindingWheel(finish) {
  return drawWheel({
    finish,
    thickness: 70,
    surface: 'grain',
    tilt: 0.74,
    face: [
      drawAbrasiveRing(126),
      drawDisc(128, paper),
      drawStroke(traceEllipse(0, 0, 116), getToneColor(blue, 0), 14),
      drawText('BENCH', 0, -56, 34, '#12408c'),
      drawText('VITRIFIED', 0, 76, 24, '#23272c'),
    ],
  });
}

module.exports = { drawFlapDisc, drawSandingDisc, drawCutOffWheel, drawGrindingWheel };
