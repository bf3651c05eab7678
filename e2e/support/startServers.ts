import { createInbox } from '../../dev/mail/inbox';
import { startMailServer } from '../../dev/mail/startMailServer';
import { startBackend } from '../../dev/stack/backend';
import { startControlServer } from '../../dev/stack/controlServer';
import { createTemporaryDatabase } from '../../dev/stack/database';
import { probePort } from '../../dev/stack/httpServer';
import { checkBackendPrerequisites } from '../../dev/stack/prerequisites';
import { startBuiltPreview } from '../../dev/stack/previewServer';
import { createServerGroup } from '../../dev/stack/serverGroup';

/**
 * Starts the real backend on a temporary database and free ports, unless PREVIEW_URL names a
 * running preview. Playwright requires the default export, and calls its result as the teardown.
 */
export default async function startServers() {
  if (process.env.PREVIEW_URL) return;
  checkBackendPrerequisites();
  const servers = createServerGroup();
  const inbox = createInbox();

  try {
    const databaseUrl = servers.add(await createTemporaryDatabase()).url;
    const smtpUrl = servers.add(await startMailServer(inbox)).url;
    const controlUrl = servers.add(await startControlServer(inbox, null)).url;
    const backendOptions = {
      databaseUrl,
      smtpUrl,
      port: await probePort(0),
      restartsOnChange: false,
    };
    const apiUrl = servers.add(await startBackend(backendOptions)).url;
    const previewOptions = { port: await probePort(0), apiUrl, controlUrl };
    // The workers inherit this variable, and read the configuration again.
    process.env.PREVIEW_URL = servers.add(await startBuiltPreview(previewOptions)).url;
  } catch (error) {
    await servers.stopAll();
    throw error;
  }
  return servers.stopAll;
}
