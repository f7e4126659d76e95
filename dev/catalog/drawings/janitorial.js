const { FINISHES, getToneColor } = require('../graphics/finishes');
const { drawGlow, drawMolding, drawPlate, drawTube } = require('../graphics/solids');
const {
  applyClip,
  applyOffset,
  drawFill,
  drawStroke,
  drawText,
  listRadialPoints,
  repeatDrawing,
  traceEllipse,
  tracePolygon,
  traceRectangle,
} = require('../graphics/svg');
const { drawUprightPart } = require('../graphics/turned-parts');

const { black, chrome, kraft, white } = FINISHES;

function drawSprayBottle(finish) {
  const bottle =
    'M-30,-110 C-30,-30 -106,20 -108,100 V270 Q-108,300 -76,300 H76 Q108,300 108,270 V90 C104,20 34,-20 32,-110Z';
  const collar = drawUprightPart({
    finish: white,
    tilt: 0.2,
    sections: [{ length: 40, radius: 40, surface: 'ribbed', ribCount: 14 }],
  });
  return [
    drawMolding(bottle, finish, 36),
    drawMolding('M-70,-196 C-72,-160 -90,-126 -112,-100 C-80,-104 -46,-150 -36,-196Z', finish, 10),
    drawMolding(traceRectangle(-146, -240, 40, 46, 8), finish, 10),
    applyOffset(0, -142, collar),
    drawMolding(
      'M-112,-246 H20 C70,-246 92,-210 92,-184 C56,-190 34,-176 30,-140 H-30 L-38,-186 H-112Z',
      white,
      16,
    ),
    drawPlate(traceRectangle(-80, 100, 160, 160, 16), white, { depth: [0, 0], tone: 0.4 }),
    drawFill(tracePolygon(listRadialPoints(4, [42, 12], { y: 156 })), getToneColor(finish, 0)),
    drawText('CLEANER', 0, 234, 28, '#23272c'),
  ];
}

function drawPail(finish) {
  return [
    drawUprightPart({
      finish,
      tilt: 0.3,
      bore: { radius: 188 },
      sections: [
        { length: 14, radius: 202 },
        { length: 28, radius: 190 },
        { length: 7, radius: 198 },
        { length: 28, radius: 188 },
        { length: 7, radius: 196 },
        { length: 320, radius: 186, endRadius: 158 },
      ],
    }),
    drawTube('M-196,70 C-216,330 216,330 196,70', chrome, 9),
    drawTube('M-56,260 Q0,270 56,260', black, 26),
  ];
}

function drawPaperTowel(finish) {
  const windings = repeatDrawing(9, (index) =>
    drawStroke(traceEllipse(0, 0, 62 + index * 12), getToneColor(finish, -0.5), 1.5, {
      opacity: 0.4,
    }),
  );
  const sheet = 'M0,61 C90,62 170,44 262,62 V402 C170,384 90,402 0,401Z';
  return [
    drawUprightPart({
      finish,
      tilt: 0.36,
      face: windings,
      bore: { radius: 46, finish: kraft },
      sections: [{ length: 340, radius: 170 }],
    }),
    drawFill(sheet, getToneColor(finish, 0.05)),
    applyClip(sheet, drawGlow(190, 230, 90, 420, getToneColor(finish, -1), 0.22)),
    drawStroke('M0,61 C90,62 170,44 262,62 V402', getToneColor(finish, -0.4), 1.5),
  ];
}

module.exports = { drawSprayBottle, drawPail, drawPaperTowel };
