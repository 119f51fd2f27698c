const {once} = require('node:events');
const {simpleParser} = require('mailparser');
const {SMTPServer} = require('smtp-server');

/** Accepts SMTP on a free loopback port and calls onMessage({to, code, receivedAt}). Resolves to {port, stop}. */
async function startMailSink(onMessage) {
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, finish) {
      simpleParser(stream).then(({text}) => {
        onMessage({to: envelope.rcptTo[0].address, code: /\b\d{6}\b/.exec(text)?.[0], receivedAt: Date.now()});
        finish();
      }, finish);
    },
  });
  sink.on('error', (error) => console.warn(`Mail sink: ${error.message}`));
  const listener = sink.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {port: listener.address().port, stop: () => new Promise((resolve) => sink.close(resolve))};
}

module.exports = {startMailSink};
