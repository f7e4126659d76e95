// Mail clients need table layout and inline styles, and most do not render SVG.
const fs = require('node:fs');
const path = require('node:path');
const escapeHtml = require('escape-html');
const { BRAND_COLOR, TAGLINE } = require('@keyway/rules/brand');

const TEXT_COLOR = '#14202B';
const QUIET_COLOR = '#556270';
const BORDER = '1px solid #E2E8EC';
const FONT_FAMILY = "'IBM Plex Sans',-apple-system,'Segoe UI',Helvetica,Arial,sans-serif";
const LAYOUT_TABLE = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';

const MARK_ATTACHMENT = {
  cid: 'mark@keyway',
  filename: 'keyway.png',
  content: fs.readFileSync(path.join(__dirname, '../assets/mail-mark.png')),
};

const toHtmlText = (text) => escapeHtml(text).replace(/\r?\n/g, '<br>');

const renderParagraph = (text) => `<p style="margin:0 0 16px">${toHtmlText(text)}</p>`;

const renderCode = (code) => `
  <p style="margin:24px 0;padding:18px 8px;border-radius:12px;background:#E4F0F2;color:${BRAND_COLOR};font:600 28px/1.2 'IBM Plex Mono',Menlo,Consolas,monospace;letter-spacing:5px;text-align:center">${escapeHtml(code)}</p>`;

const renderRow = ([label, value]) => `
  <tr valign="top">
    <td style="padding:10px 16px 10px 0;border-top:${BORDER};color:${QUIET_COLOR}">${toHtmlText(label)}</td>
    <td align="right" style="padding:10px 0;border-top:${BORDER};font-weight:600">${toHtmlText(value)}</td>
  </tr>`;

const renderRows = (rows) => `
  <table width="100%" cellpadding="0" cellspacing="0" style="margin:8px 0 24px;border-bottom:${BORDER};font-size:15px">${rows.map(renderRow).join('')}</table>`;

const renderButton = ({ label, url }) => `
  <table role="presentation" cellpadding="0" cellspacing="0" style="margin:8px 0 16px"><tr>
    <td bgcolor="${BRAND_COLOR}" style="border-radius:12px;mso-padding-alt:14px 24px">
      <a href="${escapeHtml(url)}" style="display:inline-block;padding:14px 24px;color:#FFFFFF;font-weight:600;text-decoration:none">${escapeHtml(label)}</a>
    </td>
  </tr></table>`;

const renderFootnote = (text) =>
  `<p style="margin:24px 0 16px;color:${QUIET_COLOR};font-size:14px">${toHtmlText(text)}</p>`;

function renderHtml({ subject, heading, paragraphs, code, rows, link, footnote }) {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;background:#F6F8F9">
<table ${LAYOUT_TABLE}><tr><td align="center" style="padding:24px 12px">
  <table ${LAYOUT_TABLE} style="max-width:560px;table-layout:fixed;color:${TEXT_COLOR};font:16px/1.5 ${FONT_FAMILY};overflow-wrap:break-word">
    <tr><td bgcolor="${BRAND_COLOR}" style="padding:20px 28px;border-radius:12px 12px 0 0;color:#FFFFFF;font-size:22px;font-weight:600">
      <img src="cid:${MARK_ATTACHMENT.cid}" alt="" width="32" height="32" style="margin-right:6px;vertical-align:middle">
      <span style="vertical-align:middle">Keyway</span>
    </td></tr>
    <tr><td bgcolor="#FFFFFF" style="padding:28px 28px 12px;border:${BORDER};border-top:0;border-radius:0 0 12px 12px">
      <h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">${escapeHtml(heading)}</h1>
      ${paragraphs.map(renderParagraph).join('')}
      ${code ? renderCode(code) : ''}
      ${rows.length > 0 ? renderRows(rows) : ''}
      ${link ? renderButton(link) : ''}
      ${footnote ? renderFootnote(footnote) : ''}
    </td></tr>
    <tr><td align="center" style="padding:16px;color:${QUIET_COLOR};font-size:13px">Keyway · ${TAGLINE}</td></tr>
  </table>
</td></tr></table>
</body>
</html>`;
}

function renderText({ heading, paragraphs, code, rows, link, footnote }) {
  const blocks = [
    heading,
    ...paragraphs,
    code,
    rows.map((row) => row.join(': ')).join('\n'),
    link ? `${link.label}: ${link.url}` : '',
    footnote,
  ];
  return blocks.filter(Boolean).join('\n\n');
}

/** Returns nodemailer's `text`, `html` and `attachments` for a `queueMail` payload. */
function renderMail(mail, publicUrl) {
  const { action } = mail;
  const content = {
    ...mail,
    // A payload built in SQL holds null for an absent value.
    paragraphs: mail.paragraphs.filter(Boolean),
    rows: mail.rows ?? [],
    link: action ? { label: action.label, url: publicUrl + action.path } : null,
  };
  return { text: renderText(content), html: renderHtml(content), attachments: [MARK_ATTACHMENT] };
}

module.exports = { renderMail };
