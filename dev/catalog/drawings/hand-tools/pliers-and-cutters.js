const { drawDisc, drawScrewHead } = require('../../graphics/faces');
const {
  FINISHES,
  createConcavePaint,
  createRoundPaint,
  getToneColor,
} = require('../../graphics/finishes');
const { drawHatching, drawMolding, drawPlate } = require('../../graphics/solids');
const {
  applyDiagonalRotation,
  applyOffset,
  applyRotation,
  drawFill,
  drawStroke,
  mirrorVertically,
  traceEllipse,
  traceRectangle,
} = require('../../graphics/svg');

const { black, chrome, rubber, stainless, toolSteel } = FINISHES;

const TOOTH_COLOR = '#1b1d21';

/** Draws pliers. `jawEdge` traces the upper jaw from the pivot at (120, -46) to the center line. */
function drawPliers(finish, jawEdge, details) {
  const halves = mirrorVertically(
    `M74,0 C52,-14 28,-22 0,-30 L8,-62 C40,-54 62,-36 84,-37 Q102,-38 120,-46 ${jawEdge}Z`,
  );
  const grips = mirrorVertically(`M26,-22 L40,-62 Q32,-78 14,-72 C-70,-104 -190,-106 -322,-82
    C-354,-74 -350,-36 -318,-38 C-190,-56 -80,-54 2,-24 Q18,-12 26,-22Z`);
  const gripInlays = mirrorVertically('M-20,-30 C-90,-56 -190,-58 -290,-42');
  return applyDiagonalRotation(
    halves.map((half) => drawPlate(half, stainless, { bevel: 5, depth: [-2, 7], tone: -0.3 })),
    details,
    applyOffset(122, 0, drawDisc(40, toolSteel), drawDisc(20, chrome)),
    grips.map((grip, index) =>
      drawMolding(grip, finish, 19, drawStroke(gripInlays[index], getToneColor(rubber, 0), 26)),
    ),
  );
}

function drawLinemanPliers(finish) {
  return drawPliers(finish, 'Q138,-56 160,-55 L210,-50 L296,-29 Q306,-26 306,-14 L306,0', [
    drawFill('M168,0 L174,-28 H208 L216,0 L208,28 H174Z', createConcavePaint(toolSteel)),
    drawFill(traceEllipse(238, 0, 15, 10), TOOTH_COLOR),
    drawStroke(`M166,0 H254 ${'l4,-3 l4,3 '.repeat(6)}`, TOOTH_COLOR, 3),
  ]);
}

function drawLongNosePliers(finish) {
  return drawPliers(finish, 'C170,-46 280,-28 372,-19 Q380,-14 372,-9 L170,0', [
    drawStroke('M270,-6 L370,-11 M270,6 L370,11', TOOTH_COLOR, 5, { dashes: '2 4', cap: 'butt' }),
    drawFill('M166,0 L172,-20 H198 L204,0 L198,20 H172Z', createConcavePaint(toolSteel)),
  ]);
}

function drawDiagonalCutters(finish) {
  return drawPliers(finish, 'C160,-66 226,-52 268,-6 L268,0', [
    drawFill('M168,-28 C200,-36 240,-24 266,0 C240,24 200,36 168,28Z', createConcavePaint(chrome)),
    drawStroke('M166,0 H267', TOOTH_COLOR, 2.5),
  ]);
}

function drawScissors(finish) {
  const blades = mirrorVertically(
    'M-70,14 L-10,-24 C90,-58 220,-78 345,-78 C250,-42 120,-4 20,22 L-56,46Z',
  );
  const thumbLoop = `M-44,-14 L-56,-48 C-100,-60 -120,-80 -140,-116 C-175,-175 -280,-182 -296,-118 C-308,-62 -240,-18 -170,-24 C-120,-28 -90,-24 -44,-14Z
    M-160,-78 C-170,-130 -248,-152 -262,-112 C-272,-72 -170,-34 -160,-78Z`;
  const fingerLoop = `M-44,14 L-56,48 C-90,60 -100,84 -124,116 C-175,182 -335,196 -346,118 C-352,52 -250,18 -170,22 C-120,26 -90,24 -44,14Z
    M-146,80 C-160,136 -300,166 -311,114 C-316,68 -150,30 -146,80Z`;
  return applyDiagonalRotation(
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

module.exports = {
  drawLinemanPliers,
  drawLongNosePliers,
  drawDiagonalCutters,
  drawScissors,
  drawUtilityKnife,
};
