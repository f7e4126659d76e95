const { drawDisc } = require('../graphics/faces');
const { FINISHES, createFlatPaint, getToneColor } = require('../graphics/finishes');
const { drawMolding, drawPlate, drawTube } = require('../graphics/solids');
const {
  applyOffset,
  applyRotation,
  applyTransform,
  drawFill,
  drawStroke,
  traceEllipse,
  traceRectangle,
} = require('../graphics/svg');
const { drawTurnedPart, drawUprightPart } = require('../graphics/turned-parts');

const { galvanized, gray, paper, red, zinc } = FINISHES;

function drawCaster(finish) {
  const wheel = drawTurnedPart({
    finish,
    tilt: 0.84,
    face: [drawDisc(116, gray), drawTube(traceEllipse(0, 0, 104), gray, 16)],
    sections: [
      { length: 16, radius: 150, endRadius: 166, isDomed: true },
      { length: 56, radius: 166 },
    ],
  });
  const raceway = drawUprightPart({
    finish: zinc,
    tilt: 0.28,
    sections: [
      { length: 22, radius: 96 },
      { length: 22, radius: 108 },
    ],
  });
  const boltHoles = [
    [-56, -244],
    [136, -274],
    [228, -240],
    [40, -206],
  ].map(([x, y]) => traceEllipse(x, y, 17, 7));
  return [
    drawPlate('M110,-180 H192 C196,-110 160,-40 120,20 H70Z', zinc, { tone: -0.6 }),
    applyOffset(0, 30, wheel),
    applyOffset(84, -216, raceway),
    drawPlate('M-22,-170 Q50,-134 140,-146 C126,-80 60,-10 24,50 C4,80 -46,66 -44,26Z', zinc, {
      depth: [8, 0],
      bevel: 7,
    }),
    applyOffset(
      -22,
      30,
      drawTurnedPart({
        finish: zinc,
        tilt: 0.84,
        sections: [{ length: 14, radius: 23, surface: 'hex' }],
      }),
    ),
    drawPlate(
      `M-104,-240 Q-120,-248 -98,-252 L126,-288 Q144,-290 158,-285 L274,-242 Q288,-235 268,-231 L48,-190 Q30,-187 16,-192Z ${boltHoles.join('')}`,
      zinc,
      { depth: [0, 11] },
    ),
  ];
}

function drawShackle(finish) {
  const pinFinish = finish === galvanized ? red : finish;
  const pin = drawTurnedPart({
    finish: pinFinish,
    tilt: 0.15,
    sections: [
      { length: 40, radius: 30, surface: 'thread' },
      { length: 246, radius: 30 },
      { length: 16, radius: 44 },
    ],
  });
  return applyRotation(
    18,
    drawPlate(traceRectangle(140, 152, 88, 76, 34) + traceEllipse(194, 190, 13), pinFinish, {
      bevel: 8,
    }),
    applyOffset(-152, 190, pin),
    drawTube(
      'M-92,170 V120 C-92,76 -150,50 -150,-40 C-150,-236 150,-236 150,-40 C150,50 92,76 92,120 V170',
      finish,
      64,
    ),
    [-128, 56].map((x) => drawMolding(traceRectangle(x, 124, 72, 132, 32), finish, 22)),
  );
}

function drawStorageBin(finish) {
  const drawPanel = (outline, tone) => [
    drawFill(outline, createFlatPaint(finish, tone)),
    drawStroke(outline, getToneColor(finish, tone), 2),
  ];
  return [
    drawPanel('M30,-190 L260,-140 V40 L30,-10Z', -0.35),
    drawPanel('M-190,-80 L30,-190 V-10 L-240,130 V40Z', -0.55),
    drawPanel('M-240,130 L30,-10 L260,40 L0,196Z', -0.2),
    drawPanel('M0,100 L48,-22 L260,-140 V40 L0,196Z', -0.25),
    drawPanel('M-240,40 L0,100 V196 L-240,130Z', 0.08),
    drawStroke('M90,-28 V136 M160,-68 V94 M226,-104 V56', getToneColor(finish, -0.6), 6),
    drawTube('M-240,40 L-190,-80 L30,-190 L260,-140 L48,-22 L0,100Z', finish, 16),
    applyTransform('translate(-186 76) skewY(14.5)', drawBarcodeLabel(130, 52)),
  ];
}

function drawBarcodeLabel(width, height) {
  return [
    drawFill(traceRectangle(0, 0, width, height, 3), createFlatPaint(paper, 0.5)),
    drawStroke(`M12,${height / 2} H${width - 12}`, '#15171a', height * 0.55, {
      dashes: '2 3 5 2 2 4 3 2',
      cap: 'butt',
    }),
  ];
}

function drawShippingBox(finish) {
  return [
    drawFill('M-250,-110 L-20,-30 V240 L-250,140Z', createFlatPaint(finish, -0.02)),
    drawFill('M-20,-30 L260,-130 V120 L-20,240Z', createFlatPaint(finish, -0.35)),
    drawFill('M-250,-110 L30,-200 L260,-130 L-20,-30Z', createFlatPaint(finish, 0.4)),
    drawStroke('M-248,-109 L-20,-30 L258,-129 M-20,-30 V238', getToneColor(finish, 0.7), 2.5, {
      opacity: 0.7,
    }),
    drawStroke('M-135,-70 L145,-165', getToneColor(finish, -1), 3),
    drawFill(
      'M-162,-79 L119,-173 L171,-157 L-108,-61 V30 L-162,10Z',
      createFlatPaint(finish, -0.45),
      0.75,
    ),
    applyTransform('translate(110 80) skewY(-22)', drawBarcodeLabel(120, 66)),
    applyTransform(
      'translate(-224 70) skewY(22)',
      [0, 30].map((x) => drawFill(`M${x},16 l12,-20 l12,20 h-8 v30 h-8 v-30Z`, '#3b2812')),
    ),
  ];
}

module.exports = { drawCaster, drawShackle, drawStorageBin, drawShippingBox };
