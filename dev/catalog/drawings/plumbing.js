const { FINISHES, createRoundPaint, getToneColor } = require('../graphics/finishes');
const { drawMolding, drawPlate, drawSoftStroke, drawTube } = require('../graphics/solids');
const {
  applyOffset,
  applyRotation,
  applyTransform,
  drawFill,
  drawStroke,
  drawText,
  repeatDrawing,
  toCartesian,
  traceRectangle,
} = require('../graphics/svg');
const { drawDiagonalPart, drawTurnedPart, drawUprightPart } = require('../graphics/turned-parts');

const { blue, brass, yellow, zinc } = FINISHES;

/** Draws the banded female end of a pipe fitting, with its opening at the origin. */
function drawFittingEnd(finish, drawPart) {
  return drawPart({
    finish,
    tilt: 0.45,
    bore: {
      radius: 78,
      pitch: 12,
      length: 300,
      finish: finish.isMetal ? finish : FINISHES.toolSteel,
    },
    sections: [
      { length: 6, radius: 102, endRadius: 110 },
      { length: 44, radius: 110 },
    ],
  });
}

function drawPipeElbow(finish) {
  return [
    drawTube('M-170,90 H-50 A140 140 0 0 0 90,-50 V-170', finish, 186, 'butt'),
    applyOffset(-200, 90, drawFittingEnd(finish, drawTurnedPart)),
    applyOffset(90, -200, drawFittingEnd(finish, drawUprightPart)),
  ];
}

function drawPipeTee(finish) {
  const run = drawTurnedPart({
    finish,
    tilt: 0.45,
    sections: [
      { length: 340, radius: 92 },
      { length: 48, radius: 110 },
    ],
  });
  const branch = applyTransform(
    'matrix(0 1 1 0 0 0)',
    drawFill('M-160,-90 H-90 Q-30,-60 0,10 Q-30,64 -90,90 H-160Z', createRoundPaint(finish)),
  );
  return applyRotation(
    -8,
    applyOffset(-180, 0, run),
    branch,
    drawSoftStroke('M-88,-88 Q-60,-30 10,0 Q64,-30 88,-88', getToneColor(finish, -0.4), 12, 0.5),
    applyOffset(-220, 0, drawFittingEnd(finish, drawTurnedPart)),
    applyOffset(0, -206, drawFittingEnd(finish, drawUprightPart)),
  );
}

function drawPipeNipple(finish) {
  const thread = {
    length: 104,
    radius: 80,
    surface: 'thread',
    pitch: 13,
    finish: finish.isMetal ? finish : FINISHES.toolSteel,
  };
  return drawDiagonalPart({
    finish,
    tilt: 0.48,
    bore: { radius: 62 },
    sections: [thread, { length: 210, radius: 81 }, thread],
  });
}

function drawBallValve(finish) {
  const body = drawTurnedPart({
    finish,
    bore: { radius: 58, pitch: 11 },
    sections: [
      { length: 70, radius: 76, surface: 'hex' },
      { length: 36, radius: 74, endRadius: 98, isDomed: true },
      { length: 120, radius: 98 },
      { length: 30, radius: 98, endRadius: 76, isDomed: true },
      { length: 78, radius: 76, surface: 'hex' },
    ],
  });
  const stem = drawUprightPart({
    finish,
    tilt: 0.3,
    sections: [
      { length: 24, radius: 30, surface: 'hex' },
      { length: 44, radius: 40 },
    ],
  });
  const nut = drawUprightPart({
    finish: zinc,
    tilt: 0.3,
    sections: [
      { length: 12, radius: 13, surface: 'thread' },
      { length: 22, radius: 24, surface: 'hex' },
    ],
  });
  return applyRotation(
    -14,
    applyOffset(-176, 0, body),
    applyOffset(0, -146, stem),
    drawPlate('M-46,-166 H50 L96,-212 H170 V-190 H104 L58,-144 H-46Z', zinc, { depth: [0, 7] }),
    drawMolding(traceRectangle(116, -224, 250, 48, 20), finish === brass ? yellow : blue, 16),
    applyOffset(0, -190, nut),
    drawText('600', 24, 2, 36, getToneColor(finish, -0.65)),
  );
}

function drawHoseBarb(finish) {
  const barb = { length: 46, radius: 44, endRadius: 57 };
  return drawDiagonalPart({
    finish,
    bore: { radius: 33 },
    sections: [
      barb,
      barb,
      barb,
      barb,
      { length: 40, radius: 46 },
      { length: 66, radius: 90, surface: 'hex' },
      { length: 135, radius: 76, surface: 'thread', pitch: 15 },
    ],
  });
}

function drawHoseClamp(finish) {
  const tilt = 0.7;
  const band = drawUprightPart({
    finish,
    tilt,
    bore: { radius: 194 },
    sections: [{ length: 66, radius: 200 }],
  });
  const slots = repeatDrawing(15, (index) => {
    const [x, y] = toCartesian(200, 86 + index * 5.5);
    return drawStroke(`M${x},${y * tilt + 19} l2,30`, '#2e2e2e', 2 + y / 40);
  });
  const screw = drawTurnedPart({
    finish,
    face: drawStroke('M0,-28 V28', '#2e2e2e', 12),
    sections: [
      { length: 36, radius: 31, surface: 'hex' },
      { length: 8, radius: 38 },
      { length: 12, radius: 22 },
      { length: 112, radius: 43 },
      { length: 20, radius: 22 },
    ],
  });
  return [band, slots, applyTransform('translate(226 104) rotate(-22) scale(-1 1)', screw)];
}

module.exports = {
  drawBallValve,
  drawPipeElbow,
  drawPipeTee,
  drawPipeNipple,
  drawHoseBarb,
  drawHoseClamp,
};
