const { drawDisc } = require('../graphics/faces');
const { FINISHES, createFlatPaint, getToneColor } = require('../graphics/finishes');
const { drawMolding, drawPlate, drawTube } = require('../graphics/solids');
const {
  applyRotation,
  drawFill,
  drawStroke,
  drawText,
  traceEllipse,
  traceRectangle,
} = require('../graphics/svg');
const { drawTurnedPart, drawUprightPart } = require('../graphics/turned-parts');

const { black, chrome, kraft, red, white, yellow } = FINISHES;

function drawAerosolCan(finish) {
  const can = drawUprightPart({
    finish,
    tilt: 0.22,
    sections: [
      { length: 36, radius: 19, finish: white },
      { length: 12, radius: 38, finish: chrome },
      { length: 50, radius: 38, endRadius: 88, isDomed: true, finish: chrome },
      { length: 10, radius: 97, finish: chrome },
      { length: 90, radius: 94 },
      { length: 130, radius: 94, finish: white },
      { length: 16, radius: 94, finish: black },
      { length: 140, radius: 94 },
      { length: 10, radius: 97, finish: chrome },
    ],
  });
  return [
    drawTube('M14,16 L190,-4', red, 8),
    can,
    drawText('LUBE', 0, 290, 54, getToneColor(finish, -0.3)),
    drawText('SPRAY', 0, 326, 26, '#23272c'),
    drawFill(
      'M0,392 C10,416 28,432 28,450 C28,486 -28,486 -28,450 C-28,432 -10,416 0,392Z',
      'white',
      0.92,
    ),
  ];
}

function drawGreaseCartridge(finish) {
  const cartridge = drawTurnedPart({
    finish,
    face: [
      drawStroke(traceEllipse(0, 0, 60), '#70757c', 3),
      drawTube(traceEllipse(0, 14, 26), chrome, 10),
    ],
    sections: [
      { length: 12, radius: 76, finish: chrome },
      { length: 70, radius: 73, finish: black },
      { length: 12, radius: 73, finish: yellow },
      { length: 330, radius: 73 },
      { length: 50, radius: 73, finish: black },
      { length: 34, radius: 77, finish: white },
    ],
  });
  return applyRotation(-38, cartridge, drawText('GREASE', 286, 24, 62, 'white'));
}

function drawThreadlocker(finish) {
  const nozzle = drawUprightPart({
    finish: white,
    tilt: 0.25,
    sections: [
      { length: 120, radius: 8, endRadius: 26 },
      { length: 64, radius: 48, surface: 'ribbed', ribCount: 14 },
    ],
  });
  const bottle =
    'M-40,180 C-50,214 -122,210 -122,280 V500 Q-122,536 -84,538 H84 Q122,536 122,500 V280 C122,210 50,214 40,180Z';
  return [
    drawMolding(bottle, finish, 40),
    drawPlate(traceRectangle(-92, 300, 184, 190, 10), white, { depth: [0, 0], tone: 0.3 }),
    nozzle,
    drawText('THREAD', 0, 350, 36, '#23272c'),
    drawText('LOCKER', 0, 388, 36, '#23272c'),
    drawFill(traceRectangle(-62, 414, 26, 54, 4), getToneColor(finish, 0)),
    drawStroke('M-34,441 H64', getToneColor(finish, 0), 30, { dashes: '7 3', cap: 'butt' }),
  ];
}

function drawDuctTape(finish) {
  const windings = [166, 182, 198].map((radius) =>
    drawStroke(traceEllipse(0, 0, radius), 'black', 1.5, { opacity: 0.14 }),
  );
  return applyRotation(
    -14,
    drawTurnedPart({
      finish,
      tilt: 0.7,
      face: [
        drawFill(traceEllipse(0, 0, 212), createFlatPaint(finish, -0.15)),
        windings,
        drawDisc(148, kraft),
      ],
      bore: { radius: 138, finish: kraft },
      sections: [{ length: 140, radius: 215 }],
    }),
  );
}

module.exports = { drawAerosolCan, drawGreaseCartridge, drawThreadlocker, drawDuctTape };
