const { drawDisc, drawScrewHead } = require('../graphics/faces');
const {
  FINISHES,
  createFlatPaint,
  createSpherePaint,
  getToneColor,
} = require('../graphics/finishes');
const { drawGrain, drawHatching, drawMolding, drawPlate, drawTube } = require('../graphics/solids');
const {
  applyOffset,
  applyRotation,
  applyTransform,
  drawFill,
  drawStroke,
  drawText,
  repeatDrawing,
  traceEllipse,
  traceRectangle,
} = require('../graphics/svg');
const { drawTurnedPart, drawUprightPart } = require('../graphics/turned-parts');

const { black, blackOxide, castIron, chrome, galvanized, rubber } = FINISHES;

function drawVents(x, y, count) {
  return repeatDrawing(count, (index) => drawStroke(`M${x},${y + index * 15} h34`, '#0a0b0c', 6));
}

/** Draws the housing, grip and battery of a pistol-grip tool whose spindle is at (-90, -190). */
function drawPistolBody(finish) {
  const housing = `M-92,-252 C-20,-266 110,-266 170,-254 C204,-246 206,-140 172,-128 C140,-120 122,-112 124,-80 C128,-20 156,50 164,104
    Q190,116 190,160 H-50 Q-52,126 -16,118 C30,110 62,108 62,80 C56,30 36,-10 24,-50 L-6,-112 C-30,-126 -60,-124 -92,-128Z`;
  const grip =
    'M130,-124 C84,-120 66,-96 72,-60 C50,-50 30,-48 20,-50 L60,96 C90,108 130,104 172,96Z';
  const endCap = 'M160,-270 Q140,-190 160,-116 H220 V-270Z';
  return [
    drawMolding('M-16,-116 C-2,-96 -6,-76 -16,-58 Q10,-44 44,-52 L30,-120Z', black, 10),
    drawMolding(traceRectangle(-10, -272, 62, 22, 6), black, 6),
    drawMolding(
      'M-70,176 L-44,150 H186 Q200,150 200,168 V236 Q200,254 182,254 H-56 Q-74,254 -74,236Z',
      black,
      16,
      drawStroke('M-80,228 H210', getToneColor(finish, 0), 9),
    ),
    drawMolding('M-68,178 L-50,160 H-18 V198 H-68Z', finish, 7),
    drawText('LITHIUM-ION', 84, 206, 23, '#e9ebee'),
    drawMolding(housing, finish, 28, [
      drawFill(grip, getToneColor(rubber, 0)),
      drawHatching(grip, 9, 60, 0.16),
      drawFill(endCap, getToneColor(rubber, 0)),
    ]),
    drawPlate('M-52,-214 H86 L74,-168 H-52Z', black, { depth: [0, 0], bevel: 2 }),
    drawText('CORDLESS', 14, -184, 20, 'white'),
    drawVents(102, -222, 5),
    drawMolding(traceRectangle(22, -138, 40, 17, 8), black, 5),
    [
      [-70, -144],
      [110, 134],
      [-10, 140],
    ].map(([x, y]) => drawScrewHead(x, y, 6, blackOxide)),
  ];
}

function drawCordlessDrill(finish) {
  const chuck = drawTurnedPart({
    finish: black,
    tilt: 0.16,
    sections: [
      { length: 92, radius: 8, surface: 'fluted', pitch: 26, lead: 30, finish: chrome },
      { length: 16, radius: 10, endRadius: 18, finish: chrome },
      { length: 24, radius: 28, endRadius: 42, finish: chrome },
      { length: 60, radius: 42, endRadius: 46, surface: 'ribbed', ribCount: 12 },
      { length: 10, radius: 46, finish: chrome },
      { length: 46, radius: 54, endRadius: 62, surface: 'ribbed', ribCount: 7 },
      { length: 14, radius: 63, finish: galvanized },
    ],
  });
  return applyRotation(6, drawPistolBody(finish), applyOffset(-348, -190, chuck));
}

function drawImpactWrench(finish) {
  const hammerCase = drawTurnedPart({
    finish: galvanized,
    tilt: 0.16,
    sections: [
      { length: 16, radius: 25, finish: blackOxide },
      { length: 56, radius: 34, endRadius: 62, isDomed: true },
      { length: 40, radius: 62 },
      { length: 16, radius: 66, finish: rubber },
    ],
  });
  return applyRotation(
    6,
    drawPistolBody(finish),
    applyOffset(-212, -190, hammerCase),
    drawPlate(traceRectangle(-256, -210, 46, 36, 4), blackOxide, { depth: [0, 6] }),
    drawFill(traceEllipse(-236, -192, 6), createSpherePaint(chrome)),
  );
}

function drawBatteryPack(finish) {
  const depth = [110, -84];
  return applyTransform(
    'skewY(7)',
    drawPlate(traceRectangle(-200, 0, 340, 150, 22), castIron, { depth }),
    drawFill('M-184,0 L-78,-82 H232 L126,0Z', createFlatPaint(castIron, 0.1)),
    drawPlate('M-90,-18 L-70,-58 H130 V-18Z', black, { depth: [62, -48] }),
    drawFill('M-70,-58 L-8,-106 H192 L130,-58Z', createFlatPaint(castIron)),
    repeatDrawing(4, (index) =>
      drawStroke(`M${76 + index * 13},${-67 - index * 10} h56`, '#cda23f', 4),
    ),
    drawPlate('M-160,-22 L-96,-72 H-44 L-106,-22Z', finish, { depth: [0, 10] }),
    drawMolding(
      traceRectangle(-200, 0, 340, 150, 22),
      black,
      16,
      drawFill('M-200,38 H96 L66,116 H-200Z', createFlatPaint(finish)),
    ),
    drawText('LITHIUM-ION', -58, 90, 36, 'white'),
    drawStroke('M112,50 V116', '#53d769', 16, { dashes: '11 6', cap: 'butt' }),
  );
}

function drawAngleGrinder(finish) {
  const wheel = drawUprightPart({
    finish: castIron,
    tilt: 0.42,
    face: [drawGrain(traceEllipse(0, 0, 150), 0.4), drawDisc(92, finish)],
    sections: [{ length: 9, radius: 150 }],
  });
  const sideHandle = drawUprightPart({
    finish: rubber,
    tilt: 0.3,
    sections: [
      { length: 12, radius: 32 },
      { length: 116, radius: 27, surface: 'ribbed', ribCount: 7 },
      { length: 10, radius: 42 },
      { length: 30, radius: 16 },
    ],
  });
  const body =
    'M-130,-62 H90 C130,-62 150,-50 190,-50 H290 Q320,-48 320,0 Q320,48 290,50 H190 C150,50 130,62 90,62 H-130Z';
  return applyRotation(
    -16,
    drawTube('M310,0 H370 C420,0 430,60 390,110', rubber, 17),
    drawTube('M310,0 H362', rubber, 32),
    applyOffset(-215, 112, wheel),
    drawPlate('M-300,42 C-210,10 -56,36 -54,96 C-54,124 -90,146 -140,154 L-215,96Z', blackOxide, {
      depth: [0, 26],
    }),
    drawTube('M-215,40 V76', galvanized, 68),
    applyTransform('translate(-160 -206) rotate(12)', sideHandle),
    drawMolding(
      'M-120,-64 H-190 C-250,-60 -276,-20 -272,30 Q-270,60 -240,60 H-120Z',
      galvanized,
      26,
    ),
    drawMolding(body, finish, 38, drawFill('M170,-70 L130,70 H340 V-70Z', getToneColor(rubber, 0))),
    drawMolding(traceRectangle(-80, -74, 74, 22, 8), black, 7),
    drawPlate('M-84,-16 H90 L80,26 H-84Z', black, { depth: [0, 0], bevel: 2 }),
    drawText('11,000 RPM', 0, 14, 24, 'white'),
    drawVents(236, -22, 4),
    drawVents(-176, -24, 4),
  );
}

module.exports = { drawCordlessDrill, drawImpactWrench, drawBatteryPack, drawAngleGrinder };
