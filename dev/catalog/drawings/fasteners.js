const { drawDisc, drawHexRecess, drawPhillipsRecess } = require('../graphics/faces');
const { FINISHES, createFlatPaint } = require('../graphics/finishes');
const { drawPlate, drawTube } = require('../graphics/solids');
const {
  applyOffset,
  applyRotation,
  drawFill,
  drawStroke,
  mirrorHorizontally,
  repeatRadially,
  traceEllipse,
} = require('../graphics/svg');
const { drawDiagonalPart, drawTurnedPart, drawUprightPart } = require('../graphics/turned-parts');

function drawHexBolt(finish) {
  const gradeMarks = repeatRadially(3, drawTube('M0,-34 V-62', finish, 8));
  return drawDiagonalPart({
    finish,
    tilt: 0.48,
    face: gradeMarks,
    sections: [
      { length: 62, radius: 82, surface: 'hex' },
      { length: 140, radius: 50 },
      { length: 240, radius: 50, surface: 'thread' },
    ],
  });
}

function drawSocketHeadScrew(finish) {
  return drawDiagonalPart({
    finish,
    tilt: 0.5,
    face: drawHexRecess(50, finish),
    sections: [
      { length: 6, radius: 78, endRadius: 84 },
      { length: 12, radius: 84 },
      { length: 80, radius: 84, surface: 'ribbed' },
      { length: 70, radius: 54 },
      { length: 243, radius: 54, surface: 'thread' },
    ],
  });
}

function drawFlatHeadScrew(finish) {
  return drawDiagonalPart({
    finish,
    tilt: 0.36,
    face: drawHexRecess(46, finish),
    sections: [
      { length: 7, radius: 112 },
      { length: 68, radius: 112, endRadius: 54, tone: -0.2 },
      { length: 275, radius: 54, surface: 'thread' },
    ],
  });
}

function drawSetScrew(finish) {
  return drawDiagonalPart({
    finish,
    tilt: 0.5,
    face: drawHexRecess(56, finish),
    sections: [
      { length: 8, radius: 84, endRadius: 100 },
      { length: 240, radius: 100, surface: 'thread', pitch: 24 },
      { length: 30, radius: 90, endRadius: 62 },
    ],
  });
}

function drawPanHeadScrew(finish) {
  return drawDiagonalPart({
    finish,
    tilt: 0.52,
    face: drawPhillipsRecess(58, finish),
    sections: [
      { length: 32, radius: 64, endRadius: 98, isDomed: true },
      { length: 20, radius: 98 },
      { length: 330, radius: 50, surface: 'thread' },
    ],
  });
}

function drawSelfDrillingScrew(finish) {
  return drawDiagonalPart({
    finish,
    sections: [
      { length: 52, radius: 54, surface: 'hex' },
      { length: 12, radius: 86 },
      { length: 300, radius: 42, surface: 'thread', pitch: 25 },
      { length: 80, radius: 30, surface: 'fluted', pitch: 90, lead: 90 },
      { length: 32, radius: 30, endRadius: 2 },
    ],
  });
}

function drawCarriageBolt(finish) {
  const head = drawTurnedPart({
    finish,
    tilt: 0.3,
    sections: [
      { length: 6, radius: 104 },
      { length: 58, radius: 104, endRadius: 4, isDomed: true },
    ],
  });
  const shank = drawTurnedPart({
    finish,
    tilt: 0.3,
    sections: [{ length: 350, radius: 46, surface: 'thread', pitch: 14 }],
  });
  const squareNeck = [
    drawFill('M346,-64 L368,-14 L354,64 L332,14Z', createFlatPaint(finish)),
    drawFill('M346,-64 h48 l22,50 h-48Z', createFlatPaint(finish, 0.3)),
    drawFill('M368,-14 h48 l-14,78 h-48Z', createFlatPaint(finish, -0.7)),
  ];
  return applyRotation(-35, applyOffset(398, 0, head), squareNeck, shank);
}

function drawEyeBolt(finish) {
  const shank = drawUprightPart({
    finish,
    tilt: 0.25,
    sections: [
      { length: 30, radius: 50, endRadius: 84 },
      { length: 20, radius: 84 },
      { length: 190, radius: 44, surface: 'thread' },
    ],
  });
  return applyRotation(
    28,
    applyOffset(0, 128, shank),
    drawTube(traceEllipse(0, 0, 114), finish, 62),
  );
}

function drawUBolt(finish) {
  const leg = drawUprightPart({
    finish,
    tilt: 0.3,
    sections: [
      { length: 88, radius: 21, surface: 'thread', pitch: 8 },
      { length: 36, radius: 37, surface: 'hex' },
      { length: 56, radius: 21, surface: 'thread', pitch: 8 },
    ],
  });
  return applyRotation(
    20,
    applyOffset(-135, 100, leg),
    applyOffset(135, 100, leg),
    drawTube('M-135,106 V0 A135 135 0 0 1 135,0 V106', finish, 41, 'butt'),
  );
}

function drawHexNut(finish) {
  return drawUprightPart({
    finish,
    tilt: 0.68,
    bore: { radius: 112, pitch: 21 },
    sections: [{ length: 128, radius: 190, surface: 'hex' }],
  });
}

function drawLockNut(finish) {
  return drawUprightPart({
    finish,
    tilt: 0.6,
    face: drawDisc(134, FINISHES.blue),
    bore: { radius: 98, pitch: 20 },
    sections: [
      { length: 26, radius: 150, endRadius: 178, isDomed: true },
      { length: 32, radius: 178 },
      { length: 140, radius: 190, surface: 'hex' },
    ],
  });
}

function drawWingNut(finish) {
  const wings = mirrorHorizontally(
    'M60,10 C90,-50 120,-150 195,-150 C265,-148 275,-60 230,-5 C195,40 140,80 85,115Z',
  );
  return applyRotation(
    -12,
    wings.map((wing) => drawPlate(wing, finish, { depth: [6, 14], bevel: 10 })),
    drawUprightPart({
      finish,
      tilt: 0.5,
      bore: { radius: 52, pitch: 12 },
      sections: [{ length: 115, radius: 76, endRadius: 100 }],
    }),
  );
}

function drawFlatWasher(finish) {
  return applyRotation(
    -14,
    drawUprightPart({
      finish,
      tilt: 0.72,
      bore: { radius: 104 },
      sections: [{ length: 22, radius: 240 }],
    }),
  );
}

function drawLockWasher(finish) {
  const ring = `M40,186 C-120,196 -230,110 -230,5 C-230,-100 -125,-170 0,-170 C125,-170 230,-105 230,-15 C230,50 180,105 104,128
    L66,70 C120,55 148,20 148,-15 C148,-70 80,-108 0,-108 C-85,-108 -148,-60 -148,5 C-148,70 -80,126 22,120Z`;
  return drawPlate(ring, finish, { depth: [0, 36], bevel: 5 });
}

function drawWedgeAnchor(finish) {
  const anchor = drawTurnedPart({
    finish,
    tilt: 0.35,
    sections: [
      { length: 60, radius: 34, surface: 'thread' },
      { length: 50, radius: 54, surface: 'hex' },
      { length: 9, radius: 82 },
      { length: 214, radius: 34, surface: 'thread' },
      { length: 90, radius: 34 },
      { length: 16, radius: 25 },
      { length: 72, radius: 37, finish: FINISHES.stainless },
      { length: 44, radius: 25, endRadius: 36 },
      { length: 10, radius: 36 },
    ],
  });
  const clipSlot = drawStroke('M478,-2 H522', '#23272c', 6);
  return applyRotation(-38, anchor, clipSlot);
}

function drawBlindRivet(finish) {
  return drawDiagonalPart({
    finish,
    sections: [
      { length: 22, radius: 14, endRadius: 33, isDomed: true, finish: FINISHES.stainless },
      { length: 8, radius: 24 },
      { length: 150, radius: 34 },
      { length: 26, radius: 72, endRadius: 20, isDomed: true },
      { length: 290, radius: 16, finish: FINISHES.stainless },
      { length: 28, radius: 16, endRadius: 2, finish: FINISHES.stainless },
    ],
  });
}

function drawThreadedRod(finish) {
  return drawDiagonalPart({
    finish,
    sections: [{ length: 680, radius: 36, surface: 'thread', pitch: 13 }],
  });
}

module.exports = {
  drawHexBolt,
  drawSocketHeadScrew,
  drawFlatHeadScrew,
  drawSetScrew,
  drawPanHeadScrew,
  drawSelfDrillingScrew,
  drawCarriageBolt,
  drawEyeBolt,
  drawUBolt,
  drawHexNut,
  drawLockNut,
  drawWingNut,
  drawFlatWasher,
  drawLockWasher,
  drawWedgeAnchor,
  drawBlindRivet,
  drawThreadedRod,
};
