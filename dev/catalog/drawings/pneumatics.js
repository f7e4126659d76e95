const { drawDisc } = require('../graphics/faces');
const { FINISHES } = require('../graphics/finishes');
const { drawSoftStroke, drawTube } = require('../graphics/solids');
const {
  applyClip,
  applyOffset,
  applyRotation,
  applyTransform,
  drawFill,
  drawStroke,
  drawText,
  repeatDrawing,
  toCartesian,
  traceEllipse,
} = require('../graphics/svg');
const { drawDiagonalPart, drawTurnedPart, drawUprightPart } = require('../graphics/turned-parts');

const { brass, chrome, galvanized, rubber, zinc } = FINISHES;

function drawGaugeDial() {
  const ticks = repeatDrawing(51, (index) => {
    const degrees = 135 + index * 5.4;
    const isMajor = index % 5 === 0;
    return drawStroke(
      `M${toCartesian(isMajor ? 132 : 144, degrees)} L${toCartesian(156, degrees)}`,
      '#15171a',
      isMajor ? 4 : 2,
      { cap: 'butt' },
    );
  });
  const numbers = repeatDrawing(6, (index) => {
    const [x, y] = toCartesian(104, 135 + index * 54);
    return drawText(index * 20, x, y + 10, 28, '#15171a');
  });
  const outline = traceEllipse(0, 0, 170);
  return [
    applyClip(
      outline,
      drawFill(outline, '#fcfcfa'),
      drawSoftStroke(traceEllipse(4, 6, 176), 'black', 30, 0.4),
    ),
    ticks,
    numbers,
    drawText('psi', 0, 118, 30, '#d21f26'),
    applyRotation(-52, drawFill('M-48,-9 L146,0 L-48,9Z', '#15171a')),
    drawDisc(15, brass),
  ];
}

function drawPressureGauge(finish) {
  const stem = drawUprightPart({
    finish: brass,
    tilt: 0.15,
    sections: [
      { length: 70, radius: 40, surface: 'hex' },
      { length: 66, radius: 35, surface: 'thread' },
    ],
  });
  return [
    applyOffset(24, 180, stem),
    drawTurnedPart({
      finish,
      tilt: 0.94,
      face: [drawGaugeDial(), drawTube(traceEllipse(0, 0, 185), finish, 32)],
      sections: [{ length: 44, radius: 200 }],
    }),
  ];
}

function drawORing(finish) {
  return applyRotation(-18, drawTube(traceEllipse(0, 0, 220, 165), finish, 56));
}

function drawAirHose(finish) {
  const fitting = drawTurnedPart({
    finish: brass,
    tilt: 0.2,
    sections: [
      { length: 46, radius: 19, finish: rubber },
      { length: 36, radius: 20 },
      { length: 20, radius: 24, surface: 'hex' },
      { length: 32, radius: 18, surface: 'thread' },
    ],
  });
  const drawCoil = (y, radius) => drawTube(traceEllipse(0, y, radius, radius * 0.68), finish, 30);
  return [
    drawTube('M-205,70 C-190,200 -40,236 110,226', finish, 30),
    applyTransform('translate(105 226) rotate(-5)', fitting),
    drawCoil(50, 206),
    drawCoil(26, 212),
    drawCoil(10, 156),
    drawCoil(0, 214),
    drawCoil(-8, 184),
    drawTube('M-198,-20 C-190,-140 -40,-186 120,-186', finish, 30),
    applyOffset(115, -186, fitting),
  ];
}

function drawAirCoupler(finish) {
  return drawDiagonalPart({
    finish,
    tilt: 0.45,
    bore: { radius: 46 },
    sections: [
      { length: 16, radius: 72 },
      { length: 22, radius: 92 },
      { length: 70, radius: 92, surface: 'knurled' },
      { length: 30, radius: 92 },
      { length: 60, radius: 74 },
      { length: 84, radius: 78, surface: 'hex' },
      { length: 104, radius: 56, surface: 'thread', pitch: 13 },
    ],
  });
}

function drawAirCylinder(finish) {
  const body = drawTurnedPart({
    finish,
    sections: [
      { length: 48, radius: 16, surface: 'thread', pitch: 7 },
      { length: 110, radius: 16, finish: chrome },
      { length: 26, radius: 36, surface: 'thread', pitch: 8 },
      { length: 22, radius: 48, surface: 'hex', finish: zinc },
      { length: 62, radius: 66, finish: galvanized, tone: -0.2 },
      { length: 260, radius: 63 },
      { length: 62, radius: 66, finish: galvanized, tone: -0.2 },
      { length: 56, radius: 34, surface: 'thread', pitch: 8 },
    ],
  });
  const ports = [262, 584].map((x) =>
    applyOffset(x, -10, drawDisc(19, brass), drawFill(traceEllipse(0, 0, 12), '#15171a')),
  );
  return applyRotation(-35, body, ports);
}

module.exports = { drawPressureGauge, drawORing, drawAirHose, drawAirCoupler, drawAirCylinder };
