const { drawDisc, drawScrewHead } = require('../../graphics/faces');
const {
  FINISHES,
  createFlatPaint,
  createRoundPaint,
  createSpherePaint,
  getToneColor,
} = require('../../graphics/finishes');
const {
  drawHatching,
  drawMolding,
  drawPlate,
  drawSoftStroke,
  drawTube,
} = require('../../graphics/solids');
const {
  applyDiagonalRotation,
  applyOffset,
  applyRotation,
  applyTransform,
  drawFill,
  drawStroke,
  drawText,
  listRadialPoints,
  mirrorVertically,
  repeatDrawing,
  traceEllipse,
  tracePolygon,
  traceRectangle,
} = require('../../graphics/svg');
const { drawTurnedPart, drawUprightPart } = require('../../graphics/turned-parts');

const { black, blackOxide, chrome, rubber, stainless, toolSteel, wood, yellow } = FINISHES;

/** Draws a screwdriver or file handle that spans x = -270 to 0. */
function drawToolHandle(finish) {
  const outline =
    'M0,-24 C-8,-42 -28,-42 -40,-33 C-56,-22 -72,-26 -92,-36 C-130,-50 -200,-48 -240,-40 C-282,-30 -282,30 -240,40 C-200,48 -130,50 -92,36 C-72,26 -56,22 -40,33 C-28,42 -8,42 0,24Z';
  const inserts = [
    traceRectangle(-232, -10, 132, 20, 10),
    ...mirrorVertically('M-84,-40 C-110,-20 -210,-20 -244,-30 L-240,-60Z'),
  ];
  const decals =
    finish === wood
      ? drawWoodGrain()
      : inserts.map((insert) => drawFill(insert, getToneColor(rubber, 0)));
  return drawMolding(outline, finish, 32, decals);
}

function drawWoodGrain() {
  return repeatDrawing(9, (index) => {
    const y = index * 9 - 38;
    return drawStroke(
      `M-400,${y} C-250,${y + 12 - index * 2} -50,${y - 9} 260,${y + 4}`,
      '#7a4516',
      1 + (index % 3) * 0.6,
      { opacity: 0.28, dashes: `${90 + index * 23} 18` },
    );
  });
}

function drawScrewdriver(finish, tip) {
  const shank = drawFill(traceRectangle(-5, -11, 270, 22), createRoundPaint(chrome));
  return applyDiagonalRotation(shank, tip, drawToolHandle(finish));
}

function drawSlottedScrewdriver(finish) {
  const blade = 'M255,-11 L276,-16 L328,-11 V11 L276,16 L255,11Z';
  return drawScrewdriver(finish, drawPlate(blade, toolSteel, { depth: [0, 2], tone: -0.3 }));
}

function drawPhillipsScrewdriver(finish) {
  return drawScrewdriver(finish, [
    drawFill('M255,-11 H296 L320,-2 V2 L296,11 H255Z', createRoundPaint(toolSteel, -0.2)),
    mirrorVertically('M268,-5 L296,-9 L317,-2 L290,-2Z').map((flute) => drawFill(flute, 'black')),
  ]);
}

function drawCClamp(finish) {
  const frame = `M-230,-40 H-172 V70 Q-172,116 -126,116 H70 Q116,116 116,70 V-36 H180 V90
    Q180,180 90,180 H-140 Q-230,180 -230,90Z`;
  const web = drawSoftStroke(
    'M-202,10 V84 Q-202,149 -136,149 H84 Q149,149 149,84 V56',
    'black',
    24,
    0.45,
  );
  const screw = drawTurnedPart({
    finish: stainless,
    tilt: 0.2,
    sections: [
      { length: 10, radius: 36 },
      { length: 22, radius: 36, endRadius: 18 },
      { length: 300, radius: 20, surface: 'thread', pitch: 10 },
      { length: 48, radius: 24 },
    ],
  });
  return applyRotation(
    -35,
    drawTube('M286,-96 V96', chrome, 15),
    [-100, 100].map((y) => drawFill(traceEllipse(286, y, 13), createSpherePaint(chrome))),
    applyOffset(-74, 0, screw),
    drawFill(traceRectangle(-176, -34, 18, 68, 3), createRoundPaint(stainless)),
    drawMolding(frame, finish, 12, web),
  );
}

function drawHexKey(finish) {
  const traceFlat = (offset) =>
    `M-300,${offset} H180 A${60 - offset} ${60 - offset} 0 0 1 ${240 - offset},60 V190`;
  const drawFlat = (offset, width, tone) =>
    drawStroke(traceFlat(offset), createFlatPaint(finish, tone), width, { cap: 'butt' });
  return applyRotation(
    -35,
    drawFlat(0, 50, -0.8),
    drawFlat(-17, 15, 0.35),
    drawFlat(0, 23, -0.2),
    drawFlat(-11, 1.5, 0.9),
    applyTransform(
      'translate(-300 0) scale(0.45 1)',
      drawFill(
        tracePolygon(listRadialPoints(6, [25], { phase: 30 })),
        createFlatPaint(finish, 0.2),
      ),
    ),
  );
}

function drawHammerHandle(finish) {
  const shaft =
    'M262,-20 L170,-21 C80,-15 0,-17 -90,-25 C-180,-33 -260,-25 -345,-33 Q-362,0 -345,33 C-260,25 -180,33 -90,25 C0,17 80,15 170,21 L262,20Z';
  if (finish === wood) return drawMolding(shaft, wood, 22, drawWoodGrain());
  const grip =
    'M-60,-28 C-160,-40 -260,-28 -350,-40 Q-374,0 -350,40 C-260,28 -160,40 -60,28 Q-48,0 -60,-28Z';
  const dimples = drawStroke('M-320,-9 H-90 M-310,9 H-90', 'black', 7, { dashes: '0.1 20' });
  return [drawMolding(shaft, finish, 18), drawMolding(grip, rubber, 26, dimples)];
}

/** Draws a hammer's neck and striking face, pointing along +y from the origin. */
function drawStrikingFace() {
  return drawUprightPart({
    finish: stainless,
    tilt: 0.12,
    sections: [
      { length: 24, radius: 34, endRadius: 24, finish: toolSteel },
      { length: 18, radius: 24, endRadius: 36, finish: toolSteel },
      { length: 38, radius: 38 },
      { length: 6, radius: 38, endRadius: 32 },
    ],
  });
}

function drawClawHammer(finish) {
  const head =
    'M178,-28 L178,30 Q205,32 216,48 L282,48 C292,0 292,-50 270,-98 C250,-140 218,-172 176,-190 C204,-154 228,-110 226,-66 Q222,-32 178,-28Z';
  return applyRotation(
    -50,
    drawHammerHandle(finish),
    drawPlate('M270,-60 C250,-120 206,-160 156,-172 C190,-140 214,-100 218,-50Z', blackOxide, {
      depth: [0, 0],
    }),
    applyOffset(249, 44, drawStrikingFace()),
    drawMolding(
      head,
      stainless,
      15,
      drawSoftStroke('M236,40 C250,-20 256,-80 206,-160', 'black', 40, 0.45),
    ),
  );
}

function drawBallPeinHammer(finish) {
  return applyRotation(
    -50,
    drawHammerHandle(finish),
    applyOffset(228, 42, drawStrikingFace()),
    drawTube('M228,-40 V-80', toolSteel, 42),
    drawFill(traceEllipse(228, -100, 37), createSpherePaint(stainless)),
    drawMolding(traceRectangle(186, -50, 84, 100, 22), toolSteel, 18),
  );
}

function drawFile(finish) {
  const teeth = 'M70,-29 H330 L470,-23 V23 L330,29 H70Z';
  return applyDiagonalRotation(
    drawPlate('M0,-10 Q26,-12 36,-29 H330 L470,-23 V23 L330,29 H36 Q26,12 0,10Z', toolSteel, {
      depth: [-2, 7],
    }),
    drawHatching(teeth, 4.5, 25, 0.45),
    drawHatching(teeth, 6, -40, 0.15),
    applyTransform('scale(0.85)', drawToolHandle(finish)),
    drawFill(traceRectangle(-8, -22, 22, 44, 4), createRoundPaint(chrome)),
  );
}

function drawTapeMeasure(finish) {
  const housing =
    'M-160,110 V-10 C-160,-110 -90,-160 0,-160 C100,-160 160,-90 160,0 V120 Q160,150 130,150 H-120 Q-160,150 -160,110Z';
  return applyRotation(
    -10,
    drawPlate(traceRectangle(150, 92, 200, 46), yellow, { depth: [0, 2] }),
    drawStroke('M164,100 H345', 'black', 14, { dashes: '2 7', cap: 'butt' }),
    [2, 1].map((inches, index) => drawText(inches, 210 + index * 72, 132, 24, '#15171a')),
    drawPlate('M322,106 H348 V88 H358 V160 H348 V124 H322Z', chrome, { depth: [2, 2] }),
    drawPlate(housing, rubber, { depth: [-34, -16] }),
    applyRotation(-38, drawMolding(traceRectangle(140, -36, 40, 72, 12), finish, 10)),
    drawMolding(housing, rubber, 22),
    drawMolding(
      'M-132,0 C-132,-90 -70,-134 0,-134 C80,-134 134,-76 134,0 V70 C90,70 70,124 0,124 C-80,124 -132,76 -132,0Z',
      finish,
      28,
    ),
    drawDisc(84, chrome),
    drawDisc(76, black),
    drawText('TAPE', 0, 4, 40, 'white'),
    drawText('ft / in', 0, 38, 24, '#c9ced6'),
    drawScrewHead(-126, 118, 9),
    drawScrewHead(126, 118, 9),
  );
}

module.exports = {
  drawPhillipsScrewdriver,
  drawSlottedScrewdriver,
  drawHexKey,
  drawClawHammer,
  drawBallPeinHammer,
  drawFile,
  drawCClamp,
  drawTapeMeasure,
};
