import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { SetupError } from './setupError';

const developmentDatabaseName = 'ringnote_development';
const unknownDatabaseCode = '3D000';

/** The usual local installations: a container or CI service, Homebrew, and a Linux package. */
function listDefaultServerUrls() {
  const userName = encodeURIComponent(userInfo().username);
  return [
    'postgres://postgres:postgres@localhost:5432/postgres',
    `postgres://${userName}@localhost:5432/postgres`,
    `postgres://${userName}@localhost/postgres?host=/var/run/postgresql`,
  ];
}

function replaceDatabaseName(databaseUrl: string, name: string) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function runQuery(databaseUrl: string, sql: string) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Resolves to the reason why `databaseUrl` cannot be used, or to null. */
function findConnectionError(databaseUrl: string): Promise<NodeJS.ErrnoException | null> {
  return runQuery(databaseUrl, 'SELECT 1').then(
    () => null,
    (error) => error,
  );
}

/** Resolves to the URL of a database on the server. That database may not exist yet. */
async function findServerUrl() {
  const { DATABASE_URL } = process.env;
  const reasons = [];
  for (const url of DATABASE_URL ? [DATABASE_URL] : listDefaultServerUrls()) {
    const error = await findConnectionError(url);
    if (!error || error.code === unknownDatabaseCode) return url;
    reasons.push(error.message || error.code);
  }
  const address = DATABASE_URL ? 'DATABASE_URL' : 'localhost:5432';
  throw new SetupError(
    `Cannot connect to PostgreSQL at ${address} (${reasons[0]}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/ringnote`,
  );
}

async function createDatabase(serverUrl: string, name: string) {
  try {
    await runQuery(
      replaceDatabaseName(serverUrl, 'postgres'),
      `CREATE DATABASE ${escapeIdentifier(name)}`,
    );
  } catch (error) {
    if (!(error instanceof DatabaseError)) throw error;
    throw new SetupError(
      `Cannot create the database ${name} (${error.message}). Set DATABASE_URL to a role with CREATEDB.`,
    );
  }
}

/** Resolves to the URL of the database that DATABASE_URL names, or of the default one. */
export async function ensureDevelopmentDatabase() {
  const serverUrl = await findServerUrl();
  const url = process.env.DATABASE_URL || replaceDatabaseName(serverUrl, developmentDatabaseName);
  if (await findConnectionError(url)) {
    await createDatabase(url, decodeURIComponent(new URL(url).pathname.slice(1)));
  }
  return url;
}

export async function createTemporaryDatabase() {
  const serverUrl = replaceDatabaseName(await findServerUrl(), 'postgres');
  const name = `ringnote_e2e_${randomBytes(6).toString('hex')}`;
  await createDatabase(serverUrl, name);
  return {
    url: replaceDatabaseName(serverUrl, name),
    stop: () => runQuery(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
