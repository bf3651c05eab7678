import { spawnNode, startChildServer } from './childServer';
import { loopbackHost } from './httpServer';
import { backendDirectory } from './paths';
import { SetupError } from './setupError';

interface BackendOptions {
  databaseUrl: string;
  smtpUrl: string;
  port: number;
  restartsOnChange: boolean;
}

const developmentSecretKey = 'de'.repeat(32);

/** Migrates the database and starts the backend from its sources. */
export async function startBackend({
  databaseUrl,
  smtpUrl,
  port,
  restartsOnChange,
}: BackendOptions) {
  const url = `http://${loopbackHost}:${port}`;
  const env = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Ringnote <sign-in@ringnote.test>',
    SECRET_KEY: process.env.SECRET_KEY || developmentSecretKey,
    HOST: loopbackHost,
    PORT: String(port),
    // The preview's proxy, through which each end-to-end test acts as a separate client.
    TRUSTED_PROXIES: loopbackHost,
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  };

  const buildCommand = (...tsxArguments: string[]) => ({
    nodeArguments: [require.resolve('tsx/cli'), ...tsxArguments],
    cwd: backendDirectory,
    env,
  });

  const migration = spawnNode({ ...buildCommand('src/commands/migrate.ts'), isQuiet: true });
  if ((await migration.exitCode) !== 0) {
    throw new SetupError('The migration failed. Its output is above.');
  }

  const watchArguments = restartsOnChange ? ['watch', '--clear-screen=false'] : [];
  const command = buildCommand(...watchArguments, 'src/main.ts');
  return { url, ...(await startChildServer('The backend', `${url}/health`, command)) };
}
