// SVG markup helpers. A "drawing" is a markup string or a nested array of them, back to front.
// An "outline" is SVG path data.

const urlByDefinition = new Map();
const markupByUrl = new Map();

const joinMarkup = (drawing) => [drawing].flat(Infinity).join('');
const toRadians = (degrees) => (degrees * Math.PI) / 180;
const repeatDrawing = (count, drawItem) =>
  Array.from({ length: count }, (_, index) => drawItem(index));

/** Registers a gradient, pattern or clip path and returns its `url(#id)` reference. */
function registerDefinition(tag, attributes, content) {
  const definition = `${attributes}>${joinMarkup(content)}</${tag}>`;
  if (!urlByDefinition.has(definition)) {
    const id = `d${urlByDefinition.size}`;
    urlByDefinition.set(definition, `url(#${id})`);
    markupByUrl.set(`url(#${id})`, `<${tag} id="${id}" ${definition}`);
  }
  return urlByDefinition.get(definition);
}

/** Returns a square SVG file with `markup` and the definitions that it references. */
function createDocument(size, markup) {
  const definitions = [...new Set(markup.match(/url\(#d\d+\)/g))].map((url) =>
    markupByUrl.get(url),
  );
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" fill-rule="evenodd" stroke-linejoin="round">
      <defs>${joinMarkup(definitions)}</defs>${markup}</svg>`,
  );
}

function applyTransform(transform, ...drawings) {
  return `<g transform="${transform}">${joinMarkup(drawings)}</g>`;
}

const applyRotation = (degrees, ...drawings) => applyTransform(`rotate(${degrees})`, drawings);
const applyOffset = (x, y, ...drawings) => applyTransform(`translate(${x} ${y})`, drawings);

/** Rotates a long tool, drawn along +x, so that it points to the upper right. */
const applyDiagonalRotation = (...drawings) => applyRotation(-42, drawings);

function applyClip(outline, ...drawings) {
  const clipPath = registerDefinition('clipPath', '', `<path clip-rule="evenodd" d="${outline}"/>`);
  return `<g clip-path="${clipPath}">${joinMarkup(drawings)}</g>`;
}

/** Repeats `drawing` at `count` equal angles around the origin. */
function repeatRadially(count, drawing) {
  return repeatDrawing(count, (index) => applyRotation((360 * index) / count, drawing));
}

function drawFill(outline, paint, opacity = 1) {
  return `<path d="${outline}" fill="${paint}" fill-opacity="${opacity}"/>`;
}

function drawStroke(outline, paint, width, { opacity = 1, cap = 'round', dashes = 'none' } = {}) {
  return `<path d="${outline}" fill="none" stroke="${paint}" stroke-width="${width}"
    stroke-opacity="${opacity}" stroke-linecap="${cap}" stroke-dasharray="${dashes}"/>`;
}

/** Draws bold `text` centered on `x`, with its baseline at `y`. */
function drawText(text, x, y, fontSize, color) {
  return `<text x="${x}" y="${y}" font-size="${fontSize}" fill="${color}" font-weight="bold"
    font-family="Arial, sans-serif" text-anchor="middle">${text}</text>`;
}

function traceEllipse(x, y, radiusX, radiusY = radiusX) {
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  return `M${x},${y - radiusY} ${arc} ${x},${y + radiusY} ${arc} ${x},${y - radiusY}Z`;
}

function traceRectangle(x, y, width, height, radius = 0) {
  const [right, bottom] = [x + width, y + height];
  return `M${x + radius},${y} H${right - radius} Q${right},${y} ${right},${y + radius}
    V${bottom - radius} Q${right},${bottom} ${right - radius},${bottom} H${x + radius}
    Q${x},${bottom} ${x},${bottom - radius} V${y + radius} Q${x},${y} ${x + radius},${y}Z`;
}

const tracePolygon = (points) => `M${points.join(' L')}Z`;

function toCartesian(radius, degrees) {
  return [radius * Math.cos(toRadians(degrees)), radius * Math.sin(toRadians(degrees))];
}

/** Returns `count` repeats of `radii` at equal angles: a regular polygon, a star or a gear. */
function listRadialPoints(count, radii, { x = 0, y = 0, phase = 0 } = {}) {
  const pointCount = count * radii.length;
  return Array.from({ length: pointCount }, (_, index) => {
    const [offsetX, offsetY] = toCartesian(
      radii[index % radii.length],
      phase + (360 * index) / pointCount,
    );
    return [x + offsetX, y + offsetY];
  });
}

/** Scales an `outline` made of absolute `x,y` pairs. Unlike a transform, this keeps the lighting. */
function scaleOutline(outline, scaleX, scaleY) {
  return outline.replace(/(-?[\d.]+),(-?[\d.]+)/g, (_, x, y) => `${x * scaleX},${y * scaleY}`);
}

/** Returns `outline` and its top-to-bottom reflection. */
const mirrorVertically = (outline) => [outline, scaleOutline(outline, 1, -1)];

/** Returns `outline` and its left-to-right reflection. */
const mirrorHorizontally = (outline) => [outline, scaleOutline(outline, -1, 1)];

module.exports = {
  applyClip,
  applyDiagonalRotation,
  applyOffset,
  applyRotation,
  applyTransform,
  createDocument,
  drawFill,
  drawStroke,
  drawText,
  listRadialPoints,
  mirrorHorizontally,
  mirrorVertically,
  registerDefinition,
  repeatDrawing,
  repeatRadially,
  toCartesian,
  toRadians,
  traceEllipse,
  tracePolygon,
  traceRectangle,
};
