// A local SMTP server that keeps mail in memory, with a web page for reading it.
const { once } = require('node:events');
const escapeHtml = require('escape-html');
const express = require('express');
const { BRAND_COLOR, MARK_PATH, MARK_SIZE } = require('@keyway/rules/brand');
const { startInbox } = require('../server/test/support/inbox');

const POLL_INTERVAL_MS = 2000;

const STYLES = `
  body { margin: 0; height: 100dvh; display: grid; grid-template: auto 1fr / 340px 1fr;
         background: #F6F8F9; color: #14202B; font: 15px/1.4 system-ui, sans-serif; }
  h1 { grid-column: 1 / -1; display: flex; align-items: center; gap: 10px; margin: 0;
       padding: 14px 16px; background: #FFF; border-bottom: 1px solid #E2E8EC; font-size: 18px; }
  nav { overflow: auto; background: #FFF; border-right: 1px solid #E2E8EC; }
  nav a { display: grid; padding: 12px 16px; border-bottom: 1px solid #E2E8EC;
          color: inherit; text-decoration: none; overflow-wrap: anywhere; }
  nav a:hover, nav a[aria-current="true"] { background: #E4F0F2; }
  nav p { margin: 16px; }
  small, p { color: #556270; }
  iframe { width: 100%; height: 100%; border: 0; }
  @media (max-width: 800px) { body { grid-template: auto 25dvh 1fr / 1fr; } }`;

const renderListItem = (message, index, selectedIndex) => `
  <a href="/?message=${index}" aria-current="${index === selectedIndex}">
    <strong>${escapeHtml(message.subject)}</strong>
    <small>To ${escapeHtml(message.to.text)} · ${message.date.toLocaleTimeString()}</small>
  </a>`;

function renderPage(messages, selectedIndex) {
  const listItems = messages.map((message, index) => renderListItem(message, index, selectedIndex));
  const messageFrame = `<iframe title="Message" src="/messages/${selectedIndex}"
    sandbox="allow-popups allow-popups-to-escape-sandbox"></iframe>`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>Keyway mail catcher (${messages.length})</title>
<style>${STYLES}</style>
<h1>
  <svg width="28" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}" aria-hidden="true">
    <path d="${MARK_PATH}" fill="${BRAND_COLOR}" fill-rule="evenodd"/>
  </svg>
  Mail catcher
</h1>
<nav>${listItems.reverse().join('') || '<p>No mail yet. New mail appears here by itself.</p>'}</nav>
${messages[selectedIndex] ? messageFrame : ''}
<script>
  setInterval(async () => {
    const response = await fetch('/message-count');
    if ((await response.json()) !== ${messages.length}) location.reload();
  }, ${POLL_INTERVAL_MS});
</script>`;
}

function createViewerApp(messages) {
  const app = express();
  app.get('/', (req, res) => {
    const selectedIndex = Number(req.query.message ?? messages.length - 1);
    res.send(renderPage(messages, selectedIndex));
  });
  app.get('/message-count', (req, res) => res.json(messages.length));
  app.get('/messages/:index', (req, res) => {
    const message = messages[Number(req.params.index)];
    if (!message) return res.sendStatus(404);
    const html = message.html || message.textAsHtml;
    return res.send(`${html}<base target="_blank">`);
  });
  return app;
}

/** SMTP listens on loopback and the page on `host`. Resolves to `{ smtpUrl, url, stop }`. */
async function startMailCatcher({ smtpPort, httpPort, host = '127.0.0.1' }) {
  const inbox = await startInbox(smtpPort);
  const server = createViewerApp(inbox.messages).listen(httpPort, host);
  await once(server, 'listening');

  async function stop() {
    server.close();
    server.closeAllConnections();
    await inbox.stop();
  }
  return { smtpUrl: inbox.url, url: `http://127.0.0.1:${server.address().port}`, stop };
}

module.exports = { startMailCatcher };
