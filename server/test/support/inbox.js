const { once } = require('node:events');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');
const { waitUntil } = require('./wait-until');

/** A real SMTP server on loopback. `take(address)` waits for the next mail to that address. */
async function startInbox(port = 0) {
  const messages = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) =>
      simpleParser(stream).then((message) => {
        messages.push(message);
        done();
      }, done),
  });
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1').unref(), 'listening');

  const take = (address, subject = /./) =>
    waitUntil(() => {
      const index = messages.findIndex(
        (mail) => mail.to.text.includes(address) && subject.test(mail.subject),
      );
      return index >= 0 && messages.splice(index, 1)[0];
    }, `mail to ${address}`);

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    take,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

module.exports = { startInbox };
