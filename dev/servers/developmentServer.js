const {randomBytes} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {seedDemoData} = require('../demo/seedDemoData');
const {TEST_LOGINS} = require('../testLogins');
const {createLocalSettings, startApiServer} = require('./apiServer');
const {startMailSink} = require('./mailSink');
const {getLocalDatabaseUrl} = require('./postgres');
const {createServerClient} = require('./serverClient');

const API_PORT = 8080;
const API_URL = `http://127.0.0.1:${API_PORT}`;
const DATA_DIRECTORY = path.resolve(__dirname, '../../build/dev');

// The secret is kept between runs, so that a restart signs nobody out.
function loadTokenSecret() {
  const secretPath = path.join(DATA_DIRECTORY, 'token-secret');
  if (!fs.existsSync(secretPath)) {
    fs.mkdirSync(DATA_DIRECTORY, {recursive: true});
    fs.writeFileSync(secretPath, randomBytes(32).toString('hex'), {mode: 0o600});
  }
  return fs.readFileSync(secretPath, 'utf8');
}

/** Starts the mail sink and the Go server, and creates the test logins. onMessage receives the mail after that. */
async function startDevelopmentServer(onMessage) {
  const setupMessages = [];
  let isSetUp = false;
  const mailSink = await startMailSink((message) => (isSetUp ? onMessage(message) : setupMessages.push(message)));
  const settings = {
    ...createLocalSettings({port: API_PORT, smtpPort: mailSink.port}),
    DATABASE_URL: getLocalDatabaseUrl('canthus_dev'),
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, 'media'),
    TOKEN_SECRET: loadTokenSecret(),
    ...process.env,
  };
  await startApiServer(settings);

  const client = createServerClient({
    apiUrl: API_URL,
    databaseUrl: settings.DATABASE_URL,
    listMessages: () => setupMessages,
  });
  try {
    const clinician = await client.createAccount(TEST_LOGINS.clinician);
    const editor = await client.createEditor(TEST_LOGINS.editor);
    await seedDemoData({...client, apiUrl: API_URL, clinician, editor});
  } catch (error) {
    console.warn(`The test logins and demo data are incomplete: ${error.message}`);
  }
  isSetUp = true;
}

module.exports = {API_URL, startDevelopmentServer};
