const fs = require('node:fs');
const os = require('node:os');
const {Client, escapeIdentifier} = require('pg');

// Debian's socket directory. Homebrew and source builds use /tmp.
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const UNKNOWN_DATABASE_CODE = '3D000';
const CONNECTION_TIMEOUT_MS = 30_000;

/** Returns the address of databaseName on the local socket, as the current user. */
function getLocalDatabaseUrl(databaseName) {
  const host = fs.existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : '/tmp';
  return `postgres:///${databaseName}?${new URLSearchParams({host, user: os.userInfo().username})}`;
}

function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), {pathname: `/${databaseName}`}).href;
}

/** Runs one statement on its own connection, and resolves to the rows. */
async function queryDatabase(databaseUrl, sql, parameters) {
  const client = new Client({connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS});
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

const getQuotedName = (databaseUrl) => escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), `CREATE DATABASE ${getQuotedName(databaseUrl)}`);
  }
}

function dropDatabase(databaseUrl) {
  const sql = `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`;
  return queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

module.exports = {createDatabaseIfMissing, dropDatabase, getLocalDatabaseUrl, queryDatabase, replaceDatabaseName};
