// Usage: npm run dev. Starts the Go server, the mail sink, Metro and the browser preview; Ctrl-C stops them all.
const {spawn} = require('node:child_process');
const {API_URL, startDevelopmentServer} = require('./servers/developmentServer');
const {startPreviewServer} = require('./servers/previewServer');
const {TEST_LOGINS} = require('./testLogins');

require('dotenv').config({quiet: true});

const METRO_PORT = 8081;
const previewPort = Number(process.env.PREVIEW_PORT ?? 8090);
const mailbox = {messages: [], serverNotice: 'Starting. The first build takes a few minutes.'};

function startMetro() {
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--dev-client', '--port', METRO_PORT],
    {
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.on('exit', () => metro.kill());
  console.log(`Metro:   http://localhost:${METRO_PORT}`);
}

async function startServer() {
  try {
    await startDevelopmentServer((message) => {
      mailbox.messages.push(message);
      console.log(`Mail:    code ${message.code} for ${message.to}`);
    });
    mailbox.serverNotice = null;
    console.log(`Server:  ${API_URL}`);
    console.log(`Logins:  ${TEST_LOGINS.clinician.email}, ${TEST_LOGINS.editor.email} (codes are printed here)`);
  } catch (error) {
    mailbox.serverNotice = `Not started, so the app uses its bundled content. ${error.message.trim()}`;
    console.error(`Server:  ${mailbox.serverNotice}`);
  }
}

async function startPreview() {
  const preview = await startPreviewServer({
    port: previewPort,
    apiUrl: API_URL,
    getMailbox: () => mailbox,
    reloadsOnChange: true,
  });
  console.log(`Preview: ${preview.url}`);
}

['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => process.exit()));
startMetro();
startServer();
startPreview();
