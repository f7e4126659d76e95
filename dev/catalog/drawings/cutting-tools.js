const { drawDisc } = require('../graphics/faces');
const {
  FINISHES,
  createConcavePaint,
  createFlatPaint,
  createRoundPaint,
  getToneColor,
} = require('../graphics/finishes');
const { drawPlate, drawSoftStroke } = require('../graphics/solids');
const {
  applyDiagonalRotation,
  applyOffset,
  applyRotation,
  applyTransform,
  drawFill,
  drawStroke,
  drawText,
  repeatDrawing,
  repeatRadially,
  toCartesian,
  traceEllipse,
  tracePolygon,
  traceRectangle,
} = require('../graphics/svg');
const { drawTurnedPart, drawUprightPart } = require('../graphics/turned-parts');

const { blackOxide, chrome, stainless } = FINISHES;

function drawDrillBit(finish) {
  return applyDiagonalRotation(
    drawTurnedPart({
      finish,
      tilt: 0.2,
      sections: [
        { length: 190, radius: 34 },
        { length: 470, radius: 34, surface: 'fluted', pitch: 122, lead: 150 },
        { length: 24, radius: 34, endRadius: 1 },
      ],
    }),
  );
}

function drawEndMill(finish) {
  const body = drawTurnedPart({
    finish,
    tilt: 0.22,
    sections: [
      { length: 6, radius: 44, endRadius: 50, finish: stainless },
      { length: 220, radius: 50, finish: stainless },
      { length: 310, radius: 50, surface: 'fluted', pitch: 76, lead: 170 },
    ],
  });
  return applyDiagonalRotation(
    drawFill('M520,-49 H554 L546,-6 L554,0 L546,8 L554,49 H520Z', createRoundPaint(finish, -0.3)),
    body,
  );
}

function drawHandTap(finish) {
  const body = drawTurnedPart({
    finish,
    tilt: 0.2,
    sections: [
      { length: 250, radius: 32 },
      { length: 260, radius: 44, surface: 'thread', pitch: 13 },
      { length: 26, radius: 39, endRadius: 29 },
    ],
  });
  return applyDiagonalRotation(
    body,
    drawFill(
      'M205,0 Q225,-16 270,-16 H541 V16 H270 Q225,16 205,0Z',
      createConcavePaint(finish, -0.15),
    ),
    drawPlate(traceRectangle(-62, -25, 64, 34, 3), finish, { depth: [0, 16] }),
  );
}

function drawHoleSaw(finish) {
  const tilt = 0.42;
  const drawTooth = (degrees) => {
    const [start, end] = [degrees, degrees + 10].map((angle) => toCartesian(160, angle));
    const tooth = tracePolygon([
      [start[0], start[1] * tilt + 3],
      [start[0], start[1] * tilt - 24],
      [end[0], end[1] * tilt + 3],
    ]);
    return [drawFill(tooth, createFlatPaint(stainless, -0.2)), drawStroke(tooth, '#33363c', 1)];
  };
  const cup = drawUprightPart({
    finish,
    tilt,
    bore: { radius: 155 },
    sections: [
      { length: 16, radius: 160, finish: stainless },
      { length: 190, radius: 160 },
      { length: 90, radius: 56, finish: blackOxide },
      { length: 100, radius: 22, surface: 'hex', finish: chrome },
    ],
  });
  const pilotBit = drawUprightPart({
    finish: chrome,
    tilt: 0.1,
    sections: [
      { length: 12, radius: 2, endRadius: 17 },
      { length: 192, radius: 17, surface: 'fluted', pitch: 56, lead: 66 },
    ],
  });
  return applyRotation(
    40,
    repeatDrawing(18, (index) => drawTooth(180 + index * 10)),
    cup,
    applyOffset(0, -140, pilotBit),
    repeatDrawing(18, (index) => drawTooth(index * 10)),
    drawStroke('M10,130 L56,210', getToneColor(finish, -1), 24),
  );
}

function drawTurningInsert(finish) {
  const outline =
    'M-236,10 L-22,-128 Q0,-140 22,-130 L236,-22 Q256,-10 236,4 L22,136 Q0,148 -22,138 L-236,34 Q-256,22 -236,10Z';
  return [
    drawPlate(outline + traceEllipse(0, 4, 66, 44), finish, { depth: [0, 92], bevel: 5 }),
    drawFill('M-246,28 L-8,143 V235 L-246,120Z', getToneColor(finish, 0.5), 0.35),
    applyTransform('scale(0.8)', drawSoftStroke(outline, getToneColor(finish, -0.9), 30, 0.65)),
    applyTransform('scale(0.68)', drawStroke(outline, getToneColor(finish, 0.9), 4)),
    applyRotation(90, drawFill(traceEllipse(4, 0, 44, 66), createConcavePaint(finish, -1))),
    drawStroke(traceEllipse(0, 4, 70, 47), createConcavePaint(finish), 10),
  ];
}

function drawSawBlade(finish) {
  const tooth = [
    drawFill(
      'M-30,-222 C-16,-222 -14,-236 -20,-262 L16,-250 Q24,-226 36,-220Z',
      createFlatPaint(stainless, -0.35),
    ),
    drawFill('M-25,-266 L-13,-263 L-11,-244 L-20,-244Z', '#33363c'),
  ];
  return [
    repeatRadially(28, tooth),
    drawDisc(228, stainless),
    drawDisc(176, finish),
    drawStroke(traceEllipse(0, 0, 162), 'white', 3),
    repeatRadially(4, drawStroke('M160,-160 L140,-136 q-8,14 6,14', '#23272c', 3)),
    drawText('CARBIDE', 0, -76, 44, 'white'),
    drawText('THIN KERF', 0, 108, 30, 'white'),
    drawDisc(54, stainless),
    drawFill(traceEllipse(0, 0, 22), '#33363c'),
    drawFill(traceEllipse(0, 2, 20), 'white'),
  ];
}

module.exports = {
  drawDrillBit,
  drawHoleSaw,
  drawEndMill,
  drawTurningInsert,
  drawHandTap,
  drawSawBlade,
};
