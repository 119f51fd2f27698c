const {randomBytes} = require('node:crypto');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const {createLocalSettings, startApiServer} = require('../../dev/servers/apiServer');
const {startMailSink} = require('../../dev/servers/mailSink');
const {getLocalDatabaseUrl, replaceDatabaseName} = require('../../dev/servers/postgres');
const {startPreviewServer} = require('../../dev/servers/previewServer');
const {writeInstalledDatabase} = require('./installedDatabase');

/**
 * Starts the mail sink, the Go server on a new database, and the preview, on free ports, unless PREVIEW_URL names a
 * running preview. Resolves to the function that stops them.
 */
module.exports = async function startServers() {
  await writeInstalledDatabase();
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const {default: getPort} = await import('get-port');
  const messages = [];
  const mailSink = await startMailSink((message) => messages.push(message));
  const settings = {
    ...createLocalSettings({port: await getPort(), smtpPort: mailSink.port}),
    DATABASE_URL: replaceDatabaseName(
      process.env.TEST_DATABASE_URL ?? getLocalDatabaseUrl('postgres'),
      `canthus_e2e_${randomBytes(6).toString('hex')}`,
    ),
    MEDIA_DIRECTORY: await fs.mkdtemp(path.join(os.tmpdir(), 'canthus-e2e-')),
    TOKEN_SECRET: randomBytes(32).toString('hex'),
  };
  process.env.E2E_DATABASE_URL = settings.DATABASE_URL;
  process.env.E2E_MEDIA_DIRECTORY = settings.MEDIA_DIRECTORY;
  const [preview, apiServer] = await Promise.allSettled([
    startPreviewServer({port: await getPort(), apiUrl: settings.PUBLIC_URL, getMailbox: () => ({messages})}),
    startApiServer(settings),
  ]);

  async function stopServers() {
    await Promise.all([preview.value?.stop(), apiServer.value?.stop()]);
    await mailSink.stop();
  }

  const startError = preview.reason ?? apiServer.reason;
  if (startError) {
    await stopServers();
    throw startError;
  }
  process.env.PREVIEW_URL = preview.value.url;
  process.env.E2E_API_URL = settings.PUBLIC_URL;
  return stopServers;
};
