const { drawDisc, drawScrewHead } = require('../graphics/faces');
const {
  FINISHES,
  createFlatPaint,
  createSpherePaint,
  getToneColor,
} = require('../graphics/finishes');
const {
  drawGlow,
  drawGrain,
  drawHatching,
  drawMolding,
  drawPlate,
  drawSoftStroke,
  drawTube,
} = require('../graphics/solids');
const {
  applyClip,
  applyOffset,
  applyRotation,
  applyTransform,
  drawFill,
  drawStroke,
  drawText,
  mirrorHorizontally,
  traceEllipse,
  traceRectangle,
} = require('../graphics/svg');
const { drawUprightPart } = require('../graphics/turned-parts');

const { black, brass, chrome, galvanized, gray, paper, rubber, white } = FINISHES;

const GLOVE_OUTLINE = `M-78,250 C-74,200 -76,170 -92,130 C-112,90 -150,56 -186,2 C-206,-30 -168,-56 -142,-28 C-124,-8 -110,14 -92,20
  C-86,-40 -98,-130 -100,-196 C-100,-236 -50,-238 -46,-198 L-34,-78 Q-29,-70 -26,-80 L-24,-232 C-22,-272 30,-272 32,-232 L32,-80 Q36,-70 41,-78
  L58,-204 C64,-242 112,-236 110,-196 L96,-56 Q99,-46 105,-54 L132,-136 C144,-168 186,-154 176,-118 C160,-60 144,-10 136,50 C130,110 104,150 100,190 L102,250 Q10,272 -78,250Z`;

/** Draws a hard hat's shell, facing left, on the `brim` outline. */
function drawHardHatShell(finish, brim) {
  const shell =
    'M-186,50 C-196,-90 -110,-182 20,-182 C150,-182 232,-90 232,56 C190,104 -80,130 -186,50Z';
  const crest = `M-172,30 C-174,-96 -96,-192 20,-192 C62,-192 100,-176 128,-154
    C30,-176 -52,-90 -62,62 Q-124,58 -172,30Z`;
  const ridge = 'M-142,24 C-140,-110 -56,-204 56,-192 C-36,-184 -102,-100 -108,36Z';
  const shadow = getToneColor(finish, -0.9);
  return [
    drawPlate(brim, finish, { depth: [0, 10], bevel: 5, tone: 0.02 }),
    applyClip(
      brim,
      drawSoftStroke(shell, shadow, 38, 0.5),
      drawGlow(-200, 108, 80, 24, 'white', 0.6),
    ),
    drawFill(shell, createSpherePaint(finish)),
    applyClip(
      shell,
      applyOffset(9, 4, drawSoftStroke(crest, shadow, 26, 0.55)),
      applyRotation(
        -24,
        drawGlow(110, -24, 54, 84, 'white', 0.5),
        drawGlow(110, -38, 18, 36, 'white', 0.8),
      ),
      drawSoftStroke(shell, shadow, 12, 0.35),
    ),
    drawFill(crest, createSpherePaint(finish)),
    applyClip(
      crest,
      drawSoftStroke(crest, shadow, 8, 0.3),
      applyOffset(6, 2, drawSoftStroke(ridge, shadow, 16, 0.5)),
    ),
    drawFill(ridge, createFlatPaint(finish, 0.12)),
    applyClip(ridge, drawGlow(-92, -112, 80, 110, 'white', 0.85)),
    ['M44,72 L112,64 L114,100 L44,110Z', 'M168,52 L208,38 L212,70 L170,88Z'].map((slot) =>
      drawPlate(slot, finish, { depth: [4, 4], tone: -0.25 }),
    ),
    drawStroke('M56,80 L102,74 M178,57 L201,49', shadow, 5),
  ];
}

function drawHardHat(finish) {
  const brim = `M-184,30 C-220,56 -280,82 -292,108 C-280,150 -130,176 -30,152
    C40,132 190,122 248,76 Q258,58 230,40Z`;
  const headband = 'M-40,110 L200,70 C216,110 226,150 206,168 C150,190 60,170 -40,110Z';
  return [
    drawMolding(headband, rubber, 14),
    drawMolding(traceEllipse(214, 146, 22, 32), black, 10),
    drawHardHatShell(finish, brim),
  ];
}

function drawFullBrimHardHat(finish) {
  return drawHardHatShell(finish, traceEllipse(12, 74, 300, 94));
}

function drawPadlock(finish) {
  const body = traceRectangle(-124, 0, 248, 290, 28);
  return applyRotation(
    12,
    drawPlate(body, finish, { depth: [34, -20] }),
    drawTube('M-58,-6 V-130 A74 74 0 0 1 90,-130 V-6', chrome, 36, 'butt'),
    drawMolding(body, finish, 18),
    drawPlate(traceRectangle(-90, 52, 180, 190, 10), white, { depth: [0, 0], tone: 0.4 }),
    drawFill(traceRectangle(-82, 60, 164, 54, 6), '#15171a'),
    drawText('DANGER', 0, 99, 34, 'white'),
    drawText('LOCKED', 0, 166, 36, '#15171a'),
    drawText('OUT', 0, 210, 36, '#15171a'),
  );
}

function drawSafetyGlasses(finish) {
  const lenses = mirrorHorizontally(
    'M0,-40 C80,-52 190,-50 258,-34 C268,20 246,84 190,102 C130,118 66,104 42,60 C30,34 20,14 0,14Z',
  );
  const temples = mirrorHorizontally(
    'M252,-36 C236,-90 196,-150 150,-178 C122,-190 96,-166 84,-128',
  );
  return applyRotation(
    -10,
    temples.map((temple) => drawTube(temple, black, 22)),
    mirrorHorizontally('M190,-144 C150,-196 104,-196 84,-128').map((tip) =>
      drawTube(tip, FINISHES.blue, 26),
    ),
    lenses.map((lens) => [
      drawFill(lens, createFlatPaint(finish, 0.12), 0.9),
      drawStroke(lens, getToneColor(finish, -0.5), 2.5),
    ]),
    applyClip(
      lenses.join(' '),
      [-170, 120].map((x) =>
        drawFill(`M${x},-60 h46 l-60,180 h-46Z M${x + 58},-60 h12 l-60,180 h-12Z`, 'white', 0.35),
      ),
    ),
    drawTube('M-42,62 C-30,30 -20,12 0,12 C20,12 30,30 42,62', rubber, 15),
    drawTube('M-258,-32 C-180,-56 -70,-50 0,-42 C70,-50 180,-56 258,-32', black, 28),
  );
}

function drawEarmuffs(finish) {
  return [
    drawTube('M-168,40 C-200,-290 200,-290 168,40', chrome, 12),
    drawTube('M-150,-104 C-100,-244 100,-244 150,-104', rubber, 52),
    mirrorHorizontally('M-104,-24 C-70,-40 -42,-24 -36,20 L-22,170 C-20,214 -50,232 -84,222Z').map(
      (cushion) => drawMolding(cushion, rubber, 24),
    ),
    mirrorHorizontally('M-100,-30 C-170,-30 -212,20 -206,108 C-200,190 -150,232 -76,226Z').map(
      (cup) => drawMolding(cup, finish, 40),
    ),
    mirrorHorizontally('M-168,-50 L-160,96').map((arm) => drawTube(arm, black, 24)),
    [-160, 160].map((x) => drawScrewHead(x, 96, 16, FINISHES.blackOxide)),
  ];
}

function drawGlovePair(glove) {
  return [
    applyTransform('translate(-90 -10) rotate(-16)', glove),
    applyTransform('translate(90 24) rotate(12)', glove),
  ];
}

function drawWorkGloves(finish) {
  const knit =
    'M-100,150 C-70,90 -76,20 -62,-30 C-20,-56 60,-50 104,-14 C116,40 110,110 116,160 V280 H-100Z';
  const decals = [
    drawGrain(GLOVE_OUTLINE, 0.12),
    drawFill(knit, createFlatPaint(gray, 0.35)),
    drawHatching(knit, 6, 0, 0.2),
    drawHatching(traceRectangle(-100, 176, 220, 100), 10, 0, 0.3),
  ];
  return drawGlovePair([
    drawMolding(GLOVE_OUTLINE, { ...finish, specularity: 0.25 }, 20, decals),
    drawTube('M-76,250 Q10,270 100,250', finish, 13),
  ]);
}

function drawDisposableGloves(finish) {
  const creases =
    'M-78,30 C-40,60 -24,100 -26,150 M-40,-20 C10,4 60,0 104,-14 M-40,196 Q10,184 70,200';
  const decals = [
    drawSoftStroke(creases, getToneColor(finish, -1), 14, 0.25),
    applyOffset(4, 8, drawSoftStroke(creases, 'white', 14, 0.14)),
    drawGlow(40, 70, 70, 90, 'white', 0.16),
  ];
  return drawGlovePair([
    drawMolding(GLOVE_OUTLINE, { ...finish, specularity: 0.45 }, 22, decals),
    drawTube('M-76,250 Q10,270 100,250', finish, 12),
  ]);
}

function drawSafetyVest(finish) {
  const fabric = { ...finish, specularity: 0.1 };
  const panels = mirrorHorizontally(
    'M2,-50 C30,-110 62,-180 70,-250 L146,-232 C140,-140 156,-70 204,-44 L208,236 Q100,258 2,250Z',
  );
  const stripes = 'M-108,-250 L-104,90 M108,-250 L104,90 M-210,100 Q0,120 210,100';
  const decals = [
    drawHatching(traceRectangle(-210, -250, 420, 510), 6, 45, 0.07),
    drawStroke(stripes, getToneColor(finish, -0.4), 56),
    drawStroke(stripes, createFlatPaint(galvanized, 0.45), 42),
  ];
  return [
    drawFill('M-72,-248 Q0,-206 72,-248 L90,0 H-90Z', createFlatPaint(finish, -0.42)),
    panels.map((panel) => [
      drawMolding(panel, fabric, 20, decals),
      drawStroke(panel, '#33363c', 6),
    ]),
    drawStroke('M-70,-248 Q0,-206 70,-248', '#33363c', 6),
    [-164, 60].map((x) =>
      drawStroke(
        `${traceRectangle(x, 156, 104, 68, 6)} M${x},174 h104`,
        getToneColor(finish, -0.55),
        2.5,
      ),
    ),
    drawStroke('M0,-46 V248', '#aeb5be', 6, { dashes: '2 3', cap: 'butt' }),
  ];
}

function drawTrafficCone(finish) {
  return [
    drawPlate(
      'M-206,410 L-50,338 Q-36,332 -20,336 L204,392 Q222,398 206,408 L50,496 Q36,502 20,498 L-204,426 Q-220,418 -206,410Z',
      rubber,
      { depth: [0, 24], tone: 0.2 },
    ),
    drawUprightPart({
      finish,
      tilt: 0.36,
      bore: { radius: 15 },
      sections: [
        { length: 90, radius: 24, endRadius: 45 },
        { length: 80, radius: 45, endRadius: 64, finish: white },
        { length: 46, radius: 64, endRadius: 75 },
        { length: 56, radius: 75, endRadius: 88, finish: white },
        { length: 130, radius: 88, endRadius: 118 },
        { length: 10, radius: 132 },
      ],
    }),
  ];
}

function drawFireExtinguisher(finish) {
  const cylinder = drawUprightPart({
    finish,
    tilt: 0.2,
    sections: [
      { length: 60, radius: 24, finish: chrome },
      { length: 76, radius: 28, endRadius: 92, isDomed: true },
      { length: 60, radius: 92 },
      { length: 170, radius: 92, finish: paper },
      { length: 90, radius: 92 },
      { length: 22, radius: 95, finish: black },
    ],
  });
  return [
    drawTube('M-20,26 C-120,20 -136,90 -132,300', rubber, 22),
    drawMolding('M-146,290 H-118 L-108,390 H-156Z', black, 12),
    cylinder,
    drawPlate('M-26,-2 L-22,-26 L30,-34 L136,-76 L142,-60 L40,-6Z', chrome, { depth: [0, 4] }),
    drawPlate('M20,4 L136,18 L134,36 L20,26Z', chrome, { depth: [0, 4] }),
    drawTube(traceEllipse(-44, -18, 20), brass, 6),
    applyOffset(
      0,
      30,
      drawDisc(24, chrome),
      drawDisc(18, white),
      drawFill('M0,4 L-9,-14 H9Z', '#1d9150'),
    ),
    drawText('FIRE', 0, 268, 52, '#b3161c'),
    drawStroke('M-56,350 H56 M-56,364 H30', '#4a5057', 4),
    ['#1d9150', '#d21f26', '#1a62c9'].map((color, index) =>
      drawFill(traceRectangle(-62 + index * 43, 288, 38, 42, 4), color),
    ),
  ];
}

module.exports = {
  drawHardHat,
  drawFullBrimHardHat,
  drawSafetyGlasses,
  drawEarmuffs,
  drawWorkGloves,
  drawDisposableGloves,
  drawSafetyVest,
  drawPadlock,
  drawTrafficCone,
  drawFireExtinguisher,
};
