// Usage: npm run dev. Starts Metro and the browser preview; Ctrl-C stops both.
const {spawn} = require('node:child_process');
const {startPreviewServer} = require('./servers/previewServer');

require('dotenv').config({quiet: true});

const METRO_PORT = 8081;
const API_PORT = 8080;
const previewPort = Number(process.env.PREVIEW_PORT ?? 8090);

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

async function startDevelopment() {
  ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, () => process.exit()));
  startMetro();
  const preview = await startPreviewServer({
    port: previewPort,
    apiUrl: `http://127.0.0.1:${API_PORT}`,
    reloadsOnChange: true,
  });
  console.log(`Preview: ${preview.url}`);
}

startDevelopment();
