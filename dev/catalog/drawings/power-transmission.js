const { drawDisc, drawHexRecess } = require('../graphics/faces');
const {
  FINISHES,
  createFlatPaint,
  createSpherePaint,
  getToneColor,
} = require('../graphics/finishes');
const { drawMolding, drawPlate, drawTube } = require('../graphics/solids');
const {
  applyOffset,
  applyRotation,
  applyTransform,
  drawFill,
  drawStroke,
  drawText,
  listRadialPoints,
  repeatDrawing,
  traceEllipse,
  tracePolygon,
  traceRectangle,
} = require('../graphics/svg');
const { drawTurnedPart, drawUprightPart } = require('../graphics/turned-parts');

const { black, blackOxide, brass, chrome, stainless, white, zinc } = FINISHES;

/** Draws a bearing's face, of radius 230. A brass `closureFinish` shows the cage and balls. */
function drawBearingFace(closureFinish) {
  const balls = listRadialPoints(9, [160]).map(([x, y]) =>
    drawFill(traceEllipse(x, y, 35), createSpherePaint(chrome)),
  );
  const cage = [drawStroke(traceEllipse(0, 0, 160), createFlatPaint(brass, -0.2), 28), balls];
  const seal = [
    drawDisc(188, closureFinish),
    drawTube(traceEllipse(0, 0, 176), closureFinish, 9),
    drawTube(traceEllipse(0, 0, 142), closureFinish, 9),
  ];
  return [
    drawFill(traceEllipse(0, 0, 193), '#15171a'),
    closureFinish === brass ? cage : seal,
    drawFill(traceEllipse(0, 0, 132), '#15171a'),
    drawDisc(128, chrome),
  ];
}

function drawBallBearing(finish) {
  return applyRotation(
    -16,
    drawTurnedPart({
      finish: chrome,
      tilt: 0.78,
      face: drawBearingFace(finish),
      bore: { radius: 92 },
      sections: [
        { length: 6, radius: 226, endRadius: 232 },
        { length: 84, radius: 232 },
      ],
    }),
  );
}

function drawPillowBlock(finish) {
  const insert = drawTurnedPart({
    finish: chrome,
    tilt: 0.92,
    bore: { radius: 56, length: 76 },
    sections: [
      { length: 22, radius: 76 },
      { length: 1, radius: 100, finish: black },
      { length: 2, radius: 116 },
    ],
  });
  const greaseFitting = drawUprightPart({
    finish: brass,
    sections: [
      { length: 14, radius: 6, endRadius: 12, isDomed: true },
      { length: 12, radius: 8 },
      { length: 16, radius: 16, surface: 'hex' },
    ],
  });
  const housing =
    'M-190,116 C-160,100 -152,50 -152,0 C-152,-204 152,-204 152,0 C152,50 160,100 190,116 V160 H-190Z';
  return applyTransform(
    'skewY(5)',
    drawPlate(traceRectangle(-310, 116, 610, 54, 10), finish, { depth: [56, -56] }),
    drawFill('M-304,116 L-250,62 H350 L296,116Z', createFlatPaint(finish, 0.15)),
    [-222, 276].map((x) => drawFill(traceEllipse(x, 90, 36, 14), getToneColor(finish, -1))),
    drawPlate(housing, finish, { depth: [40, -40] }),
    drawMolding(housing, finish, 18),
    drawMolding(traceRectangle(-310, 116, 610, 54, 10), finish, 9),
    applyOffset(-22, -10, insert),
    applyOffset(22, -212, greaseFitting),
  );
}

function drawShaftCollar(finish) {
  return [
    drawUprightPart({
      finish,
      tilt: 0.62,
      bore: { radius: 116 },
      sections: [
        { length: 8, radius: 196, endRadius: 205 },
        { length: 124, radius: 205 },
      ],
    }),
    applyTransform(
      'translate(66 190) skewY(-12) scale(0.95 0.85)',
      drawFill(traceEllipse(0, 0, 48), '#15171a'),
      drawDisc(41, blackOxide),
      drawHexRecess(24, blackOxide),
    ),
  ];
}

function drawSprocket(finish) {
  const teeth = tracePolygon(listRadialPoints(18, [246, 243, 222, 203, 197, 197, 203, 222, 243]));
  const hub = drawTurnedPart({
    finish,
    tilt: 0.82,
    bore: { radius: 58, finish: stainless },
    face: drawFill(traceRectangle(-15, -78, 30, 30), '#08090b'),
    sections: [{ length: 60, radius: 116 }],
  });
  return applyRotation(
    -14,
    applyTransform(
      'scale(0.82 1)',
      drawPlate(teeth, finish, { depth: [22, 0] }),
      drawDisc(184, finish),
    ),
    applyOffset(-60, 0, hub),
  );
}

function drawRollerChain(finish) {
  const pitch = 104;
  const link = `M0,-44 C30,-44 34,-30 52,-30 C70,-30 74,-44 104,-44 C162,-44 162,44 104,44 C74,44 70,30 52,30 C34,30 30,44 0,44 C-58,44 -58,-44 0,-44Z`;
  const drawLinks = (indexes, tone) =>
    indexes.map((index) =>
      applyOffset(index * pitch, 0, drawPlate(link, finish, { depth: [3, -8], tone })),
    );
  const rollers = repeatDrawing(6, (index) =>
    drawTube(`M${index * pitch + 6},-16 l18,-56`, stainless, 54),
  );
  const pins = repeatDrawing(6, (index) => applyOffset(index * pitch - 1, 3, drawDisc(16, chrome)));
  return applyRotation(
    -30,
    applyOffset(32, -98, drawLinks([0, 2, 4], -0.3)),
    applyOffset(29, -88, drawLinks([1, 3], -0.4)),
    rollers,
    applyOffset(3, -10, drawLinks([1, 3], -0.35)),
    drawLinks([0, 2, 4], 0),
    pins,
  );
}

function drawVBelt(finish) {
  const loop =
    'M-170,-120 C-40,-130 90,-104 200,-82 C320,-56 320,56 200,82 C90,104 -40,130 -170,120 C-350,104 -350,-104 -170,-120Z';
  return applyRotation(
    -30,
    repeatDrawing(18, (index) =>
      applyOffset(
        0,
        36 - index * 2,
        drawStroke(loop, createFlatPaint(finish, -0.3 + index * 0.02), 12 + index * 0.6),
      ),
    ),
    drawStroke(loop, createFlatPaint(finish, 0.45), 22),
    drawStroke(loop, '#8a7a62', 2, { dashes: '3 4' }),
    applyTransform(
      'translate(-20 148) rotate(-5)',
      drawText('V-BELT · OIL RESISTANT', 0, 0, 18, '#fac50f'),
    ),
  );
}

function drawMotor(finish) {
  const body = drawTurnedPart({
    finish,
    tilt: 0.5,
    sections: [
      { length: 104, radius: 24, finish: chrome },
      { length: 18, radius: 54 },
      { length: 34, radius: 122, endRadius: 156, isDomed: true },
      { length: 16, radius: 162 },
      { length: 210, radius: 158, surface: 'ribbed', ribCount: 15 },
      { length: 84, radius: 166 },
      { length: 26, radius: 166, endRadius: 140, isDomed: true },
    ],
  });
  const bolts = listRadialPoints(4, [104], { phase: 45 }).map(([x, y]) =>
    drawFill(traceEllipse(122 + x / 2, y, 7, 11), createSpherePaint(zinc)),
  );
  return applyRotation(
    -10,
    drawPlate('M190,130 H400 L456,196 H226Z', finish, { depth: [0, 18], tone: -0.2 }),
    [262, 410].map((x) => drawFill(traceEllipse(x, 182, 15, 6), '#15171a')),
    body,
    bolts,
    drawPlate(traceRectangle(246, -196, 130, 70, 8), finish, { depth: [-30, -20] }),
    drawPlate(traceRectangle(296, -44, 116, 72, 4), white, { depth: [0, 2] }),
    drawStroke('M310,-24 h60 M310,-8 h88 M310,8 h74', '#4a5057', 5),
  );
}

module.exports = {
  drawBallBearing,
  drawPillowBlock,
  drawShaftCollar,
  drawSprocket,
  drawRollerChain,
  drawVBelt,
  drawMotor,
};
