const {execFile, spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');
const readline = require('node:readline');
const {promisify} = require('node:util');
const {createDatabaseIfMissing} = require('./postgres');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const BINARY_PATH = path.join(PROJECT_DIRECTORY, 'build/server/canthus');
const RATE_LIMIT_NAMES = [
  'CODES_PER_EMAIL',
  'CODES_PER_ADDRESS',
  'SIGN_INS',
  'SYNC_WRITES',
  'SUBMISSIONS',
  'SHARE_LINKS',
  'POSTS',
  'REPORTS',
  'UPLOADS',
];

/** Returns the settings that development and the end-to-end tests share. */
function createLocalSettings({port, smtpPort}) {
  return {
    LISTEN_ADDRESS: `127.0.0.1:${port}`,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    SMTP_TLS: 'none',
    SMTP_FROM: 'canthus@example.com',
    FEED_ALLOWED_NETWORKS: '127.0.0.0/8',
    ...Object.fromEntries(RATE_LIMIT_NAMES.map((name) => [`RATE_LIMIT_${name}`, '100000'])),
  };
}

const exitController = new AbortController();
process.on('exit', () => exitController.abort());

function runProgram(file, args, settings) {
  return promisify(execFile)(file, args, {
    cwd: PROJECT_DIRECTORY,
    signal: exitController.signal,
    env: {...process.env, ...settings},
  });
}

/** Runs a command of the built server, such as ['migrate'], with settings as environment variables. */
const runServerCommand = (args, settings) => runProgram(BINARY_PATH, args, settings);

async function buildBinary() {
  try {
    await runProgram('go', ['-C', 'server', 'build', '-buildvcs=false', '-o', BINARY_PATH, './cmd/canthus']);
  } catch (error) {
    throw error.code === 'ENOENT' ? new Error('Go is not on PATH. Install it from https://go.dev/dl.') : error;
  }
}

async function prepareDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw new Error(
      `PostgreSQL is not usable (${error.message || error.code}). ` +
        'Start it with a role that may create databases, or set its address as .env.example shows.',
    );
  }
}

function waitUntilListening(serverProcess) {
  return new Promise((resolve, reject) => {
    serverProcess.on('exit', (exitCode) => reject(new Error(`"canthus serve" exited with code ${exitCode}.`)));
    readline.createInterface({input: serverProcess.stdout}).on('line', (line) => {
      if (line.includes('"msg":"listening"')) {
        resolve();
      } else if (line.includes('"level":"ERROR"')) {
        console.error(line);
      }
    });
  });
}

/**
 * Builds the Go server, creates and migrates its database, imports the content, and serves with settings as environment
 * variables. Resolves to {stop} once the server listens.
 */
async function startApiServer(settings) {
  await prepareDatabase(settings.DATABASE_URL);
  await buildBinary();
  await runServerCommand(['migrate'], settings);
  await runServerCommand(['import-content'], settings);
  const serverProcess = spawn(BINARY_PATH, ['serve'], {
    env: {...process.env, ...settings},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(serverProcess, 'exit');
  process.on('exit', () => serverProcess.kill());
  await waitUntilListening(serverProcess);
  return {
    async stop() {
      serverProcess.kill();
      await exitPromise;
    },
  };
}

module.exports = {createLocalSettings, runServerCommand, startApiServer};
