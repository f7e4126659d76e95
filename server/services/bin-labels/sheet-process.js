// The child process of sheet-renderer.js. Reads `{ labels, startPosition }` as JSON from stdin, and
// writes the PDF to stdout.
const { json } = require('node:stream/consumers');
const { renderLabelSheets } = require('./sheet');

async function renderFromStdin() {
  const { labels, startPosition } = await json(process.stdin);
  process.stdout.write(await renderLabelSheets(labels, startPosition));
}

renderFromStdin();
