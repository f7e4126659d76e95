// Draws labels on US Letter stock with 30 labels of 2 5/8 x 1 inch (Avery 5160). Units are points.
const { setImmediate: yieldToEventLoop } = require('node:timers/promises');
const bwipjs = require('bwip-js');
const { formatCount } = require('@keyway/rules/format');
const { LABELS_PER_SHEET } = require('@keyway/rules/forms/bin-label');
const { drawMark, renderPdf } = require('../../utils/pdf');

const SHEET = { left: 13.5, top: 36, columnCount: 3, columnPitch: 198, rowPitch: 72 };
const LABEL_WIDTH = 189;
const PADDING = 9;
const CONTENT_WIDTH = LABEL_WIDTH - 2 * PADDING;
const INK = '#000000';

// Whole numbers of dots at 300 dpi, widest first.
const MODULE_WIDTHS = [1.2, 0.96, 0.72];
const QUIET_ZONE_MODULES = 10;
const BAR_TOP = 36;
const BAR_HEIGHT = 20;
const QR_SIZE = 44;

/** Returns the bar and space widths of `code` in Code 128, or null if they would be too narrow. */
function layOutCode128(code) {
  const [{ sbs: moduleCounts }] = bwipjs.raw({ bcid: 'code128', text: code });
  const symbolModules = moduleCounts.reduce((sum, count) => sum + count, 0);
  const moduleWidth = MODULE_WIDTHS.find(
    (width) => width * (symbolModules + 2 * QUIET_ZONE_MODULES) <= LABEL_WIDTH,
  );
  if (!moduleWidth) return null;
  return {
    left: (LABEL_WIDTH - symbolModules * moduleWidth) / 2,
    widths: Array.from(moduleCounts, (count) => count * moduleWidth),
  };
}

function drawCode128(doc, { left, widths }) {
  let x = left;
  widths.forEach((width, index) => {
    const isBar = index % 2 === 0;
    if (isBar) doc.rect(x, BAR_TOP, width, BAR_HEIGHT);
    x += width;
  });
  doc.fill(INK);
}

function drawQrCode(doc, code) {
  const [{ pixs: modules, pixx: sideLength }] = bwipjs.raw({ bcid: 'qrcode', text: code });
  const moduleSize = QR_SIZE / sideLength;
  const left = LABEL_WIDTH - PADDING - QR_SIZE;
  modules.forEach((isDark, index) => {
    const x = left + (index % sideLength) * moduleSize;
    const y = 7 + Math.floor(index / sideLength) * moduleSize;
    if (isDark) doc.rect(x, y, moduleSize, moduleSize);
  });
  doc.fill(INK);
}

/** Draws `text` within `width`, with an ellipsis if it needs more than `lineCount` lines. */
function drawText(doc, text, { x = PADDING, y, width, font, size, lineCount = 1, align }) {
  doc.font(font).fontSize(size).fillColor(INK);
  const height = doc.currentLineHeight(true) * lineCount + 1;
  doc.text(text, x, y, { width, height, align, ellipsis: true, lineGap: -1 });
}

function drawLabel(doc, { code, defaultQty, location, product }) {
  const bars = layOutCode128(code);
  if (bars) drawCode128(doc, bars);
  else drawQrCode(doc, code);

  const width = bars ? CONTENT_WIDTH : CONTENT_WIDTH - QR_SIZE - 7;
  const details = [
    `Qty ${formatCount(defaultQty)}`,
    `SKU ${product.sku}`,
    product.ownPartNo && `Your no. ${product.ownPartNo}`,
  ];
  drawText(doc, product.name, { y: 5, width, font: 'strong', size: 8, lineCount: 2 });
  drawText(doc, details.filter(Boolean).join(' · '), {
    y: 25,
    width,
    font: 'regular',
    size: 6.5,
    lineCount: bars ? 1 : 2,
  });
  if (!bars) drawText(doc, code, { y: 42, width, font: 'strong', size: 6, lineCount: 2 });

  const footer = [bars && code, location].filter(Boolean).join(' · ');
  drawMark(doc, PADDING, 58.5, 7, INK);
  drawText(doc, footer, {
    x: PADDING + 10,
    y: 57,
    width: CONTENT_WIDTH - 20,
    font: 'strong',
    size: 7.5,
    align: 'center',
  });
}

/** Resolves to a PDF of `labels`. The first is at `startPosition` (1 to 30), for a part-used sheet. */
function renderLabelSheets(labels, startPosition) {
  return renderPdf({ title: 'Bin labels', margin: 0, bufferPages: false }, async (doc) => {
    let slotIndex = startPosition - 1;
    for (const label of labels) {
      if (slotIndex === LABELS_PER_SHEET) {
        await yieldToEventLoop();
        doc.addPage();
        slotIndex = 0;
      }
      const x = SHEET.left + (slotIndex % SHEET.columnCount) * SHEET.columnPitch;
      const y = SHEET.top + Math.floor(slotIndex / SHEET.columnCount) * SHEET.rowPitch;
      doc.save().translate(x, y);
      drawLabel(doc, label);
      doc.restore();
      slotIndex += 1;
    }
  });
}

module.exports = { renderLabelSheets };
