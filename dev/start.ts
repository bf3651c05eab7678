import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createInbox } from './mail/inbox';
import { startMailServer } from './mail/startMailServer';
import { startBackend } from './stack/backend';
import { startChildServer } from './stack/childServer';
import { startControlServer } from './stack/controlServer';
import { ensureDevelopmentDatabase } from './stack/database';
import { loopbackHost, probePort } from './stack/httpServer';
import { mobileDirectory, rootDirectory } from './stack/paths';
import { checkBackendPrerequisites } from './stack/prerequisites';
import { startLivePreview } from './stack/previewServer';
import { createServerGroup } from './stack/serverGroup';
import { SetupError } from './stack/setupError';
import { startStubServer } from './stub-server/startStubServer';

const servers = createServerGroup();
const inbox = createInbox(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));

async function readPort(variableName: string, defaultPort: number) {
  const port = Number(process.env[variableName] || defaultPort);
  try {
    return await probePort(port);
  } catch {
    throw new SetupError(`Port ${port} is not available. Free it, or set ${variableName}.`);
  }
}

async function startRealApi(port: number) {
  checkBackendPrerequisites();
  const databaseUrl = await ensureDevelopmentDatabase();
  const smtpUrl = servers.add(await startMailServer(inbox)).url;
  return servers.add(await startBackend({ databaseUrl, smtpUrl, port, restartsOnChange: true }));
}

async function startStubApi(port: number) {
  const onCode = (to: string, code: string) =>
    inbox.addMessage(to, `${code} is your Ringnote code`);
  return servers.add(await startStubServer({ port, onCode }));
}

async function startMetro(port: number) {
  const url = `http://${loopbackHost}:${port}`;
  const cliPath = join(rootDirectory, 'node_modules/.bin/react-native');
  const nodeArguments = [cliPath, 'start', '--host', loopbackHost, '--port', String(port)];
  const command = { nodeArguments, cwd: mobileDirectory, isQuiet: true };
  servers.add(await startChildServer('Metro', `${url}/status`, command));
  return url;
}

async function startServers() {
  const { values: flags } = parseArgs({
    options: { stub: { type: 'boolean' }, 'no-metro': { type: 'boolean' } },
  });
  const apiPort = await readPort('PORT', 3000);
  const previewPort = await readPort('PREVIEW_PORT', 5173);
  const metroPort = flags['no-metro'] ? null : await readPort('METRO_PORT', 8081);

  const stubServer = flags.stub ? await startStubApi(apiPort) : null;
  const apiUrl = (stubServer ?? (await startRealApi(apiPort))).url;
  const controlUrl = servers.add(await startControlServer(inbox, stubServer)).url;
  const preview = servers.add(await startLivePreview({ port: previewPort, apiUrl, controlUrl }));
  const metroUrl = metroPort === null ? 'off' : await startMetro(metroPort);

  console.log(`
Ringnote is running. Ctrl-C stops it.

  Preview  ${preview.url}
  API      ${apiUrl}${stubServer ? ' (stub server)' : ''}
  Metro    ${metroUrl}

Sign-in codes appear here and in the preview's device panel.
`);
}

async function runUntilSignal() {
  // The listeners stay registered, because Ctrl-C delivers a signal twice: directly and through npm.
  const stopSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve);
  });
  try {
    await Promise.race([startServers().then(() => stopSignal), stopSignal]);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
  await servers.stopAll();
  process.exit();
}

void runUntilSignal();
