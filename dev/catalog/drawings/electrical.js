const { drawDisc, drawScrewHead } = require('../graphics/faces');
const {
  FINISHES,
  createFlatPaint,
  createRoundPaint,
  createSpherePaint,
  getToneColor,
} = require('../graphics/finishes');
const { drawGlow, drawPlate, drawTube } = require('../graphics/solids');
const {
  applyOffset,
  applyRotation,
  applyTransform,
  drawFill,
  drawStroke,
  drawText,
  mirrorVertically,
  repeatDrawing,
  traceEllipse,
  traceRectangle,
} = require('../graphics/svg');
const { drawDiagonalPart, drawTurnedPart, drawUprightPart } = require('../graphics/turned-parts');

const { brass, copper, gray, kraft, paper, white, zinc } = FINISHES;
const SLOT_COLOR = '#15171a';

function drawWireSpool(finish) {
  const drawFlange = (bore) =>
    drawUprightPart({
      finish: gray,
      bore,
      face: drawDisc(110, paper),
      sections: [{ length: 14, radius: 210 }],
    });
  const windings = repeatDrawing(13, (index) =>
    drawTube(`M-172,${250 - index * 18} a172 69 0 0 0 344,0`, finish, 19),
  );
  return [
    applyOffset(0, 262, drawFlange()),
    windings,
    drawTube('M250,150 L286,112', copper, 11),
    drawTube('M40,227 C140,220 200,200 250,150', finish, 19),
    drawFlange({ radius: 40, length: 270 }),
  ];
}

function drawCableTie(finish) {
  const strap = 'M-60,130 C-250,110 -270,-170 -50,-180 C130,-186 150,20 -20,124';
  const tail = 'M-70,150 C-120,184 -190,226 -290,250';
  return applyRotation(
    -160,
    repeatDrawing(12, (index) =>
      applyOffset(
        index * 1.2,
        index * 2 - 12,
        drawStroke(`${strap} ${tail}`, createFlatPaint(finish, index === 11 ? 0.4 : 0), 8),
      ),
    ),
    applyOffset(
      6,
      -2,
      drawStroke(`${strap} ${tail}`, getToneColor(finish, -0.9), 9, {
        dashes: '2.5 5',
        cap: 'butt',
        opacity: 0.6,
      }),
    ),
    drawPlate(traceRectangle(-76, 104, 66, 62, 8), finish, { depth: [-10, -16], tone: 0.1 }),
    drawFill(traceRectangle(-60, 122, 34, 24, 3), getToneColor(finish, -1)),
  );
}

function drawWireConnector(finish) {
  const standing = drawUprightPart({
    finish,
    tilt: 0.35,
    sections: [
      { length: 10, radius: 44, endRadius: 54, isDomed: true },
      { length: 200, radius: 54, endRadius: 88, surface: 'ribbed', ribCount: 11 },
      { length: 76, radius: 96, endRadius: 104 },
    ],
  });
  const lying = drawDiagonalPart({
    finish,
    tilt: 0.55,
    bore: { radius: 80, pitch: 14, finish: zinc },
    sections: [
      { length: 66, radius: 102, endRadius: 96 },
      { length: 190, radius: 88, endRadius: 52, surface: 'ribbed', ribCount: 11 },
    ],
  });
  return [standing, applyOffset(160, 320, lying)];
}

function drawElectricalTape(finish) {
  const windings = [150, 170, 190].map((radius) =>
    drawStroke(traceEllipse(0, 0, radius), 'white', 1.5, { opacity: 0.12 }),
  );
  return drawUprightPart({
    finish,
    tilt: 0.62,
    face: [windings, drawDisc(130, kraft)],
    bore: { radius: 120, finish: paper },
    sections: [{ length: 96, radius: 215 }],
  });
}

function drawOutlet(finish) {
  return [
    drawPlate('M-52,-62 H52 C90,-30 90,30 52,62 H-52 C-90,30 -90,-30 -52,-62Z', finish, {
      depth: [6, 5],
      tone: 0.1,
    }),
    drawFill(traceRectangle(-35, -38, 11, 44, 2) + traceRectangle(24, -33, 11, 35, 2), SLOT_COLOR),
    drawFill('M-13,46 V32 C-13,14 13,14 13,32 V46Z', SLOT_COLOR),
  ];
}

function drawReceptacle(finish) {
  const yokes = mirrorVertically(
    'M-36,-150 L-36,-196 L-72,-200 L-72,-246 L-30,-246 L-24,-234 L24,-234 L30,-246 L72,-246 L72,-200 L36,-196 L36,-150Z',
  );
  return applyRotation(
    12,
    yokes.map((yoke) => drawPlate(yoke, zinc, { depth: [4, 3] })),
    [-208, 208].map((y) => drawScrewHead(0, y, 15)),
    drawPlate(traceRectangle(-90, -166, 180, 332, 18), finish, { depth: [44, 14], tone: -0.12 }),
    [-60, 70].map((y) => drawScrewHead(114, y, 17, brass)),
    [-90, 90].map((y) => applyOffset(-4, y, drawOutlet(finish))),
    drawScrewHead(0, 2, 10),
  );
}

function drawFuse(finish) {
  const body = drawTurnedPart({
    finish: paper,
    sections: [
      { length: 6, radius: 68, endRadius: 75, finish: copper },
      { length: 90, radius: 75, finish: copper },
      { length: 36, radius: 70 },
      { length: 200, radius: 70, finish },
      { length: 30, radius: 70 },
      { length: 94, radius: 75, finish: copper },
    ],
  });
  return applyRotation(-35, body, drawText('FUSE', 258, 22, 54, 'white'));
}

function drawCircuitBreaker(finish) {
  const drawPole = (x) => [
    drawPlate(traceRectangle(x, -210, 100, 420, 6), white, { depth: [0, 0] }),
    [-160, 164].map((y) => [
      drawFill(traceEllipse(x + 50, y, 27), '#4a5057'),
      drawScrewHead(x + 52, y + 1, 19),
    ]),
  ];
  return applyTransform(
    'skewY(6)',
    drawPlate(traceRectangle(-100, -210, 200, 420, 6), white, { depth: [130, -60] }),
    drawFill('M-98,-210 L32,-270 H228 L98,-210Z', createFlatPaint(white, -0.1)),
    [
      [140, -170],
      [200, -196],
      [140, 140],
      [200, 112],
    ].map(([x, y]) => drawFill(traceEllipse(x, y, 7, 10), createSpherePaint(brass))),
    drawPole(-100),
    drawPole(0),
    drawPlate(traceRectangle(-134, -92, 200, 216, 6), white, { depth: [34, -16], tone: 0.3 }),
    drawFill(traceRectangle(-134, -74, 200, 14), getToneColor(finish, 0)),
    drawText('I · ON', -34, -18, 28, SLOT_COLOR),
    [-112, -12].map((x) =>
      drawFill(traceRectangle(x, 6, 56, 92, 5), createRoundPaint(FINISHES.black)),
    ),
    drawPlate(traceRectangle(-142, 22, 180, 36, 8), finish, { depth: [18, -6] }),
  );
}

function drawLightBulb(finish) {
  const base = drawUprightPart({
    finish: white,
    tilt: 0.12,
    sections: [
      { length: 130, radius: 142, endRadius: 74 },
      { length: 44, radius: 74, endRadius: 66 },
      { length: 90, radius: 64, surface: 'thread', pitch: 18, finish: zinc },
      { length: 24, radius: 54, endRadius: 26, finish: FINISHES.black },
      { length: 9, radius: 22, endRadius: 12, finish: zinc },
    ],
  });
  const globe = 'M-142,0 A156 156 0 1 1 142,0 A142 17 0 0 1 -142,0Z';
  return applyRotation(
    24,
    base,
    drawFill(globe, createSpherePaint(finish)),
    drawStroke(globe, getToneColor(finish, -0.6), 1.5),
    drawGlow(-56, -130, 60, 48, 'white', 1),
  );
}

module.exports = {
  drawWireSpool,
  drawCableTie,
  drawWireConnector,
  drawElectricalTape,
  drawReceptacle,
  drawFuse,
  drawCircuitBreaker,
  drawLightBulb,
};
