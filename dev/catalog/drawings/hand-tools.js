const { drawDisc, drawHexRecess, drawScrewHead } = require('../graphics/faces');
const {
  FINISHES,
  createConcavePaint,
  createFlatPaint,
  createRoundPaint,
  createSpherePaint,
  getToneColor,
} = require('../graphics/finishes');
const { drawHatching, drawMolding, drawPlate, drawTube } = require('../graphics/solids');
const {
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
} = require('../graphics/svg');
const { drawDiagonalPart, drawUprightPart } = require('../graphics/turned-parts');

// Long tools are drawn along the x axis with the working end at +x, then rotated.
const TOOL_DEGREES = -42;
const { black, blackOxide, chrome, rubber, stainless, toolSteel, wood, yellow } = FINISHES;

function drawPlierHandles(finish) {
  return [
    mirrorVertically('M120,30 C80,0 50,-14 0,-28 L8,-58 C50,-42 80,-36 120,-40Z').map((neck) =>
      drawPlate(neck, toolSteel),
    ),
    mirrorVertically(
      `M34,-24 L46,-62 Q38,-76 22,-68 C-70,-108 -190,-112 -322,-88 C-352,-80 -348,-46 -318,-48 C-190,-66 -80,-62 8,-26 Q24,-14 34,-24Z`,
    ).map((grip) => drawMolding(grip, finish, 19)),
  ];
}

function drawPivot(x, radius) {
  return applyOffset(x, 0, drawDisc(radius, toolSteel), drawDisc(radius * 0.5, chrome));
}

function drawLinemanPliers(finish) {
  const jaws = mirrorVertically(
    'M80,-1 L78,-34 C92,-54 112,-59 140,-58 L205,-53 L296,-30 Q306,-26 306,-14 L306,-1Z',
  );
  return applyRotation(
    TOOL_DEGREES,
    drawPlierHandles(finish),
    jaws.map((jaw) => drawPlate(jaw, stainless, { bevel: 7, tone: -0.15 })),
    mirrorVertically('M172,0 L178,-28 L210,-26 L218,0Z').map((cutter, index) =>
      drawFill(cutter, getToneColor(toolSteel, index - 0.7)),
    ),
    drawFill(traceEllipse(238, 0, 15, 10), '#1b1d21'),
    drawStroke(`M254,0 ${'l4,-3 l4,3 '.repeat(6)}`, '#1b1d21', 3.5),
    drawPivot(128, 43),
  );
}

function drawLongNosePliers(finish) {
  const jaws = mirrorVertically(
    'M80,0 L78,-28 C92,-46 120,-48 150,-44 C220,-36 300,-28 372,-19 Q380,-14 372,-9 L170,0Z',
  );
  return applyRotation(
    TOOL_DEGREES,
    drawPlierHandles(finish),
    jaws.map((jaw) => drawPlate(jaw, stainless, { bevel: 6, depth: [-2, 6], tone: -0.2 })),
    mirrorVertically('M270,-6 L370,-11').map((teeth) =>
      drawStroke(teeth, '#1b1d21', 5, { dashes: '2 4', cap: 'butt' }),
    ),
    drawFill('M164,0 L170,-20 H198 L204,0 L198,20 H170Z', createConcavePaint(toolSteel)),
    drawPivot(122, 36),
  );
}

function drawScissors(finish) {
  const blades = mirrorVertically(
    'M-70,14 L-10,-24 C90,-58 220,-78 345,-78 C250,-42 120,-4 20,22 L-56,46Z',
  );
  const thumbLoop = `M-44,-14 L-56,-48 C-100,-60 -120,-80 -140,-116 C-175,-175 -280,-182 -296,-118 C-308,-62 -240,-18 -170,-24 C-120,-28 -90,-24 -44,-14Z
    M-160,-78 C-170,-130 -248,-152 -262,-112 C-272,-72 -170,-34 -160,-78Z`;
  const fingerLoop = `M-44,14 L-56,48 C-90,60 -100,84 -124,116 C-175,182 -335,196 -346,118 C-352,52 -250,18 -170,22 C-120,26 -90,24 -44,14Z
    M-146,80 C-160,136 -300,166 -311,114 C-316,68 -150,30 -146,80Z`;
  return applyRotation(
    TOOL_DEGREES,
    drawPlate(blades[1], chrome, { depth: [-1, 4], tone: -0.3 }),
    drawPlate(blades[0], chrome, { depth: [-1, 4] }),
    drawFill('M345,-78 C250,-42 120,-4 50,14 L52,3 C130,-16 250,-50 345,-78Z', 'white', 0.75),
    [thumbLoop, fingerLoop].map((loop) => drawMolding(loop, finish, 15)),
    drawScrewHead(4, 0, 14),
  );
}

function drawUtilityKnife(finish) {
  const body =
    'M-270,-22 C-250,-62 -120,-58 0,-56 L170,-50 Q196,-48 200,-34 L176,34 C120,52 70,30 10,38 C-90,52 -190,84 -250,60 C-282,44 -284,6 -270,-22Z';
  const grip = 'M-240,14 C-160,0 -60,-2 60,10 L90,60 L-250,100Z';
  return applyRotation(
    -32,
    drawPlate('M170,-34 H246 L306,24 H160Z', chrome, { depth: [0, 2] }),
    drawFill('M170,13 H295 L306,24 H170Z', createRoundPaint(chrome, 0.3)),
    drawMolding(
      traceRectangle(30, -74, 84, 34, 12),
      black,
      9,
      drawHatching(traceRectangle(30, -74, 84, 34), 10, 0, 0.5),
    ),
    drawMolding(body, finish, 26, [
      drawFill(grip, getToneColor(rubber, 0)),
      drawHatching(grip, 18, 20, 0.25),
    ]),
    drawStroke('M0,-26 H130', getToneColor(finish, -0.85), 8),
    drawScrewHead(-60, -20, 13),
  );
}

function drawBoxEnd(x, radius, finish) {
  const opening = tracePolygon(listRadialPoints(12, [radius * 0.7, radius * 0.61], { x }));
  return drawPlate(traceEllipse(x, 0, radius) + opening, finish, { depth: [-8, 15], bevel: 6 });
}

function drawWrenchShank(finish) {
  return [
    drawPlate(
      'M-250,-30 Q-220,-22 -180,-22 L170,-25 Q215,-25 246,-38 L246,38 Q215,25 170,25 L-180,22 Q-220,22 -250,30Z',
      finish,
      { bevel: 9 },
    ),
    drawFill(traceRectangle(-140, -10, 280, 20, 10), createConcavePaint(finish), 0.55),
  ];
}

function drawCombinationWrench(finish) {
  const openEnd =
    'M200,-27 C230,-36 236,-78 290,-82 C320,-84 346,-72 362,-56 L290,-38 C262,-28 274,26 306,24 L378,6 C368,46 330,72 290,70 C245,68 232,32 200,27 Q188,0 200,-27Z';
  return applyRotation(
    TOOL_DEGREES,
    drawWrenchShank(finish),
    drawPlate(openEnd, finish, { bevel: 6 }),
    drawBoxEnd(-290, 57, finish),
  );
}

function drawBoxEndWrench(finish) {
  return applyRotation(
    TOOL_DEGREES,
    drawWrenchShank(finish),
    drawBoxEnd(-288, 53, finish),
    drawBoxEnd(289, 60, finish),
  );
}

function drawAdjustableWrench(finish) {
  const body = `M-290,-36 L90,-30 C140,-32 150,-84 205,-98 C255,-110 315,-88 346,-48 L250,-40 L236,40 L262,78 C235,104 185,100 155,74 C130,50 120,32 80,32 L-290,38 C-342,38 -342,-36 -290,-36Z`;
  const wormScrew = drawUprightPart({
    finish: stainless,
    tilt: 0.1,
    sections: [{ length: 60, radius: 20, surface: 'thread', pitch: 12 }],
  });
  return applyRotation(
    TOOL_DEGREES,
    drawPlate('M232,20 L346,12 C334,48 296,76 250,82 L225,50Z', finish, { bevel: 5, tone: -0.2 }),
    drawPlate(body + traceEllipse(-290, 1, 18), finish, { bevel: 8, depth: [-5, 13] }),
    drawFill(traceRectangle(-250, -15, 320, 32, 16), createConcavePaint(finish), 0.55),
    drawFill(traceRectangle(168, -10, 48, 72, 6), '#15171a'),
    applyOffset(192, -5, wormScrew),
  );
}

function drawSocket(finish) {
  return drawDiagonalPart({
    finish,
    tilt: 0.55,
    face: drawHexRecess(72, finish),
    sections: [
      { length: 6, radius: 86, endRadius: 92 },
      { length: 220, radius: 92 },
      { length: 7, radius: 92, tone: -0.9 },
      { length: 34, radius: 92, surface: 'knurled' },
      { length: 60, radius: 92 },
    ],
  });
}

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

function drawScrewdriver(finish) {
  return applyRotation(
    TOOL_DEGREES,
    drawFill(traceRectangle(-5, -11, 270, 22), createRoundPaint(chrome)),
    drawPlate('M255,-11 L280,-17 L328,-11 V11 L280,17 L255,11Z', toolSteel, {
      depth: [0, 2],
      tone: -0.3,
    }),
    drawToolHandle(finish),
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
    drawMolding(head, toolSteel, 15),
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
  return applyRotation(
    TOOL_DEGREES,
    drawPlate('M0,-10 Q26,-12 36,-29 H330 L470,-23 V23 L330,29 H36 Q26,12 0,10Z', toolSteel, {
      depth: [-2, 7],
    }),
    drawHatching(teeth, 6, 25, 0.5),
    drawHatching(teeth, 8, -40, 0.25),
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
  drawLinemanPliers,
  drawLongNosePliers,
  drawScissors,
  drawUtilityKnife,
  drawCombinationWrench,
  drawBoxEndWrench,
  drawAdjustableWrench,
  drawSocket,
  drawScrewdriver,
  drawHexKey,
  drawClawHammer,
  drawBallPeinHammer,
  drawFile,
  drawTapeMeasure,
};
