import { execa } from 'execa';
import { startChildServer } from './childServer';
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

  const migration = await execa('tsx', ['src/commands/migrate.ts'], {
    cwd: backendDirectory,
    env,
    stderr: 'inherit',
    preferLocal: true,
    reject: false,
  });
  if (migration.failed) throw new SetupError('The migration failed. Its output is above.');

  const watchArguments = restartsOnChange ? ['watch', '--clear-screen=false'] : [];
  const { stop } = await startChildServer({
    name: 'The backend',
    command: ['tsx', ...watchArguments, 'src/main.ts'],
    healthUrl: `${url}/health`,
    cwd: backendDirectory,
    env,
  });
  return { url, stop };
}
