const { drawDisc } = require('../graphics/faces');
const {
  FINISHES,
  createFlatPaint,
  createSpherePaint,
  getToneColor,
} = require('../graphics/finishes');
const { drawGrain, drawPlate, drawSoftStroke, drawTube } = require('../graphics/solids');
const {
  applyOffset,
  applyRotation,
  drawFill,
  drawStroke,
  drawText,
  listRadialPoints,
  repeatDrawing,
  repeatRadially,
  toCartesian,
  traceEllipse,
  traceRectangle,
} = require('../graphics/svg');
const { drawTurnedPart, drawUprightPart } = require('../graphics/turned-parts');

const { black, brass, copper, ivory, paper, rubber, toolSteel } = FINISHES;

function drawImpeller(finish) {
  const tilt = 0.62;
  const vanes = repeatDrawing(6, (vaneIndex) => {
    const points = repeatDrawing(16, (index) =>
      toCartesian(76 + index * 10.4, vaneIndex * 60 + index * 6),
    );
    return `M${points.map(([x, y]) => [x, y * tilt]).join(' L')}`;
  }).join(' ');
  const hub = drawUprightPart({
    finish,
    tilt,
    bore: { radius: 27, pitch: 8 },
    sections: [{ length: 62, radius: 50, endRadius: 58 }],
  });
  return [
    drawUprightPart({ finish, tilt, sections: [{ length: 20, radius: 244 }] }),
    drawSoftStroke(vanes, getToneColor(finish, -1), 30, 0.5),
    repeatDrawing(24, (index) =>
      applyOffset(
        0,
        -2 * index,
        drawStroke(vanes, getToneColor(finish, -0.75 + index * 0.025), 13),
      ),
    ),
    applyOffset(0, -48, drawStroke(vanes, createFlatPaint(finish, 0.35), 13)),
    applyOffset(0, -62, hub),
  ];
}

/** Draws an upright coil spring from y = 0 downward, around the drawing `core`. */
function drawCoils({ finish, radius, pitch, coilCount, wireDiameter, core = [] }) {
  const bulge = radius * 0.45;
  const drawHalfCoil = (startY, endY, offset) =>
    drawTube(
      `M${-radius},${startY} C${-radius},${startY + offset} ${radius},${endY + offset} ${radius},${endY}`,
      finish,
      wireDiameter,
    );
  return [
    repeatDrawing(coilCount + 1, (index) =>
      drawHalfCoil(index * pitch, Math.max(index - 0.5, 0) * pitch, -bulge),
    ),
    core,
    repeatDrawing(coilCount + 1, (index) =>
      drawHalfCoil(index * pitch, Math.min(index + 0.5, coilCount) * pitch, bulge),
    ),
  ];
}

function drawShaftSeal(finish) {
  const tilt = 0.4;
  const seat = drawUprightPart({
    finish,
    tilt,
    sections: [
      { length: 30, radius: 172 },
      { length: 28, radius: 164, finish: rubber },
    ],
  });
  const bellows = drawUprightPart({
    finish: rubber,
    tilt,
    sections: [{ length: 150, radius: 118 }],
  });
  const sealRing = drawUprightPart({
    finish,
    tilt,
    bore: { radius: 92, length: 300, finish: rubber },
    sections: [
      { length: 18, radius: 124, finish: ivory },
      { length: 16, radius: 146, finish: black },
      { length: 44, radius: 170 },
    ],
  });
  return applyRotation(
    20,
    applyOffset(0, 160, seat),
    drawCoils({ finish, radius: 148, pitch: 48, coilCount: 3, wireDiameter: 19, core: bellows }),
    applyOffset(0, -76, sealRing),
  );
}

function drawGasket(finish) {
  const tilt = 0.74;
  const boltHoles = listRadialPoints(8, [204], { phase: 22.5 }).map(([x, y]) =>
    traceEllipse(x, y * tilt, 19, 19 * tilt),
  );
  const outline = [
    traceEllipse(0, 0, 250, 250 * tilt),
    traceEllipse(0, 0, 156, 156 * tilt),
    ...boltHoles,
  ].join(' ');
  return applyRotation(-14, drawPlate(outline, finish, { depth: [0, 9] }), drawGrain(outline, 0.1));
}

function drawFilterElement(finish) {
  return drawUprightPart({
    finish: rubber,
    face: drawTube(traceEllipse(0, 0, 112), rubber, 18),
    bore: { radius: 88, finish: toolSteel, pitch: 14 },
    sections: [
      { length: 30, radius: 170 },
      { length: 270, radius: 160, surface: 'ribbed', finish },
      { length: 30, radius: 170 },
    ],
  });
}

function drawSpring(finish) {
  return applyRotation(
    38,
    drawCoils({ finish, radius: 100, pitch: 68, coilCount: 6, wireDiameter: 24 }),
  );
}

function drawCapacitor(finish) {
  const terminal = [
    drawUprightPart({ finish: black, tilt: 0.35, sections: [{ length: 22, radius: 32 }] }),
    [-20, 3].map((x) =>
      drawPlate(traceRectangle(x, -42, 17, 44, 4) + traceEllipse(x + 8.5, -29, 3.5), brass, {
        depth: [2, 0],
        bevel: 1,
      }),
    ),
  ];
  return [
    drawUprightPart({
      finish,
      tilt: 0.35,
      sections: [
        { length: 14, radius: 126 },
        { length: 80, radius: 120 },
        { length: 170, radius: 120, finish: paper },
        { length: 80, radius: 120 },
      ],
    }),
    [
      [0, -40],
      [-62, -14],
      [62, -14],
    ].map(([x, y]) => applyOffset(x, y, terminal)),
    drawText('CAPACITOR', 0, 190, 30, '#23272c'),
    drawText('50/60 Hz', 0, 226, 26, '#23272c'),
    drawStroke('M-66,262 H66', '#23272c', 30, { dashes: '2 3 5 2 2 4 3 2', cap: 'butt' }),
  ];
}

function drawFanBlade(finish) {
  const blade = [
    drawPlate(
      'M-26,-60 C-70,-110 -112,-170 -92,-222 C-50,-268 70,-262 116,-212 C124,-160 64,-100 26,-60Z',
      finish,
      { depth: [2, 3], tone: -0.1 },
    ),
    drawPlate('M-22,0 L-30,-122 Q0,-140 30,-122 L22,0Z', black, { depth: [0, 0] }),
    [
      [-14, -112],
      [14, -112],
      [0, -84],
    ].map(([x, y]) => drawFill(traceEllipse(x, y, 6), createSpherePaint(finish))),
  ];
  return [
    applyRotation(12, repeatRadially(5, blade)),
    drawDisc(54, black),
    drawTurnedPart({
      finish: brass,
      tilt: 0.95,
      bore: { radius: 15 },
      sections: [{ length: 8, radius: 34 }],
    }),
  ];
}

function drawCarbonBrushes(finish) {
  const lead = drawTube('M0,0 C14,60 -14,120 0,190', copper, 15);
  const brush = [
    drawPlate('M-66,190 H44 V380 Q-10,362 -66,380Z', finish, { depth: [36, -22] }),
    drawFill('M-66,190 L-30,168 H80 L44,190Z', createFlatPaint(finish, 0.3)),
    drawStroke('M-11,210 V340', getToneColor(finish, -0.6), 7),
    drawCoils({
      finish: FINISHES.stainless,
      radius: 34,
      pitch: 24,
      coilCount: 7,
      wireDiameter: 8,
      core: lead,
    }),
    applyOffset(0, -14, drawUprightPart({ finish: brass, sections: [{ length: 9, radius: 52 }] })),
  ];
  return applyRotation(24, brush, applyOffset(190, -30, brush));
}

module.exports = {
  drawImpeller,
  drawShaftSeal,
  drawGasket,
  drawFilterElement,
  drawSpring,
  drawCapacitor,
  drawFanBlade,
  drawCarbonBrushes,
};
