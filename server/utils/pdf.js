// Building blocks for branded PDFs. Each `draw` function starts at `doc.y` and advances it.
const { buffer } = require('node:stream/consumers');
const PDFDocument = require('pdfkit');
const { BRAND_COLOR, MARK_PATH, MARK_SIZE, TAGLINE } = require('@keyway/rules/brand');
const { FONT_FILES } = require('./font-files');

const PDF_COLORS = { brand: BRAND_COLOR, text: '#14202B', quiet: '#556270', border: '#E2E8EC' };
const MARGIN = 48;
const COLUMN_GAP = 12;
const ROW_PADDING = 7;

const TEXT_STYLES = {
  title: { font: 'strong', size: 18, color: PDF_COLORS.text },
  brand: { font: 'strong', size: 18, color: PDF_COLORS.brand },
  total: { font: 'strong', size: 12, color: PDF_COLORS.text },
  body: { font: 'regular', size: 9.5, color: PDF_COLORS.text },
  detail: { font: 'regular', size: 8.5, color: PDF_COLORS.quiet },
  label: { font: 'strong', size: 8.5, color: PDF_COLORS.quiet },
};

function setTextStyle(doc, styleName) {
  const { font, size, color } = TEXT_STYLES[styleName];
  return doc.font(font).fontSize(size).fillColor(color);
}

const getContentWidth = (doc) => doc.page.width - 2 * MARGIN;

const hasSpace = (doc, height) => doc.y + height <= doc.page.maxY();

function drawRule(doc, left = MARGIN) {
  doc.moveTo(left, doc.y).lineTo(doc.page.width - MARGIN, doc.y);
  doc.lineWidth(0.75).stroke(PDF_COLORS.border);
}

function drawMark(doc, x, y, size, color = PDF_COLORS.brand) {
  doc.save();
  doc.translate(x, y).scale(size / MARK_SIZE);
  doc.path(MARK_PATH).fill(color, 'even-odd');
  doc.restore();
}

/** Draws the logo at the top left, and `title` over `subtitle` at the top right. */
function drawLetterhead(doc, { title, subtitle }) {
  const rightAligned = { width: getContentWidth(doc), align: 'right' };
  drawMark(doc, MARGIN, MARGIN, 36);
  setTextStyle(doc, 'brand').text('Keyway', MARGIN + 44, MARGIN - 1);
  setTextStyle(doc, 'detail').text(TAGLINE, MARGIN + 44, MARGIN + 22);
  setTextStyle(doc, 'title').text(title, MARGIN, MARGIN - 1, rightAligned);
  setTextStyle(doc, 'detail').text(subtitle, MARGIN, MARGIN + 22, rightAligned);
  doc.y = MARGIN + 52;
  drawRule(doc);
  doc.y += 16;
}

/** Draws `facts`, a list of `[label, text]`, side by side in equal columns. */
function drawFacts(doc, facts) {
  const top = doc.y;
  const columnWidth = getContentWidth(doc) / facts.length;
  const options = { width: columnWidth - COLUMN_GAP };
  let bottom = top;
  facts.forEach(([label, text], index) => {
    const x = MARGIN + index * columnWidth;
    setTextStyle(doc, 'label').text(label, x, top, options);
    setTextStyle(doc, 'body').text(text, x, top + 13, options);
    bottom = Math.max(bottom, doc.y);
  });
  doc.y = bottom + 16;
}

function layOutColumns(doc, columns) {
  const fixedWidth = columns.reduce((sum, column) => sum + (column.width ?? 0), 0);
  const flexibleWidth = getContentWidth(doc) - fixedWidth - COLUMN_GAP * (columns.length - 1);
  let nextX = MARGIN;
  return columns.map(({ title, width = flexibleWidth, align = 'left' }) => {
    const x = nextX;
    nextX += width + COLUMN_GAP;
    return { title, x, width, align };
  });
}

function drawTableHeader(doc, layout) {
  const top = doc.y;
  for (const { title, x, width, align } of layout) {
    setTextStyle(doc, 'label').text(title, x, top, { width, align });
  }
  doc.y = top + 16;
  drawRule(doc);
}

function measureCell(doc, { text, detail }, width) {
  const textHeight = setTextStyle(doc, 'body').heightOfString(text, { width });
  if (!detail) return textHeight;
  return textHeight + setTextStyle(doc, 'detail').heightOfString(detail, { width });
}

/**
 * Draws a table and repeats its header on each page. `columns` are `{ title, width?, align? }`; the
 * one without `width` takes the remaining space. A cell of `rows` is a string or `{ text, detail }`.
 */
function drawTable(doc, columns, rows) {
  const layout = layOutColumns(doc, columns);
  drawTableHeader(doc, layout);
  for (const row of rows) {
    const cells = row.map((cell) => (typeof cell === 'string' ? { text: cell } : cell));
    const cellHeights = cells.map((cell, index) => measureCell(doc, cell, layout[index].width));
    const rowHeight = Math.max(...cellHeights) + 2 * ROW_PADDING;
    if (!hasSpace(doc, rowHeight)) {
      doc.addPage();
      drawTableHeader(doc, layout);
    }
    const top = doc.y;
    cells.forEach(({ text, detail }, index) => {
      const { x, width, align } = layout[index];
      setTextStyle(doc, 'body').text(text, x, top + ROW_PADDING, { width, align });
      if (detail) setTextStyle(doc, 'detail').text(detail, x, doc.y, { width, align });
    });
    doc.y = top + rowHeight;
    drawRule(doc);
  }
  doc.y += 12;
}

/** Draws `rows`, a list of `[label, amount]`, at the right. The last row is the grand total. */
function drawTotals(doc, rows) {
  const width = 220;
  const rowHeight = 18;
  const x = doc.page.width - MARGIN - width;
  if (!hasSpace(doc, rows.length * rowHeight)) doc.addPage();
  rows.forEach(([label, amount], index) => {
    const top = doc.y;
    setTextStyle(doc, index === rows.length - 1 ? 'total' : 'body');
    doc.text(label, x, top, { width }).text(amount, x, top, { width, align: 'right' });
    doc.y = top + rowHeight;
  });
  doc.y += 12;
}

function drawNote(doc, text) {
  setTextStyle(doc, 'detail').text(text, MARGIN, doc.y, { width: getContentWidth(doc) });
  doc.y += 4;
}

/** Draws the document title and page number on every page. Call it last. */
function drawPageNumbers(doc) {
  const pageCount = doc.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    doc.switchToPage(pageIndex);
    const text = `${doc.info.Title} · Page ${pageIndex + 1} of ${pageCount}`;
    setTextStyle(doc, 'detail').text(text, MARGIN, doc.page.height - 36, { lineBreak: false });
  }
}

/**
 * Resolves to the bytes of a US Letter PDF drawn by `draw(doc)`, which may be async. The fonts
 * 'regular' and 'strong' are registered. `documentOptions` are passed to PDFKit.
 */
async function renderPdf({ title, ...documentOptions }, draw) {
  const doc = new PDFDocument({
    size: 'LETTER',
    margin: MARGIN,
    bufferPages: true,
    font: null,
    lang: 'en-US',
    info: { Title: title, Author: 'Keyway' },
    ...documentOptions,
  });
  doc.registerFont('regular', FONT_FILES.regular).registerFont('strong', FONT_FILES.strong);
  doc.font('regular');
  await draw(doc);
  doc.end();
  return buffer(doc);
}

module.exports = {
  renderPdf,
  drawMark,
  drawLetterhead,
  drawFacts,
  drawTable,
  drawTotals,
  drawNote,
  drawPageNumbers,
};
