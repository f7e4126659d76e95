async function run(
  { mailer, settings },
  { to, replyTo, subject, heading, paragraphs, rows = [], code, action },
) {
  const text = [
    heading,
    ...paragraphs,
    code,
    rows.map((row) => row.join(': ')).join('\n'),
    action && `${action.label}: ${settings.publicUrl}${action.path}`,
  ];
  await mailer.sendMail({ to, replyTo, subject, text: text.filter(Boolean).join('\n\n') });
}

module.exports = { run };
