import { migrateDatabase } from '../database/migrations';
import { createRepositories } from '../database/repositories';
import type { Platform } from '../platform';
import { createAccountService } from './account/accountService';
import { createSessionManager } from './account/sessionManager';
import { createBackgroundSync } from './backgroundSync';
import { createCallItemService } from './calls/callItemService';
import { createCallService } from './calls/callService';
import { createChangeEmitter } from './changeFeed';
import { createContactService } from './contactService';
import type { ServiceContext, SessionContext } from './context';
import { createDeviceServices } from './device/createDeviceServices';
import { createEventService } from './eventService';
import { createLocalStore } from './localStore';
import { logFailure } from './logFailure';
import { createSettingsService, loadSettings } from './settingsService';
import { createSyncEngine } from './sync/syncEngine';
import { createTaskService } from './taskService';
import type { Services } from './types';

/** Migrates the database and builds the use cases. Call it once per process: it holds the locks. */
export async function createServices(platform: Platform): Promise<Services> {
  await migrateDatabase(platform.database);
  const repositories = createRepositories(platform.database);
  const changes = createChangeEmitter();

  const store = createLocalStore({
    platform,
    repositories,
    changes,
    onRecordsChanged: (contactIds) =>
      logFailure('apply changes', () => device.applyChanges(contactIds)),
    onLocalEdit: () => void syncEngine.syncNow(),
  });
  const serviceContext: ServiceContext = {
    platform,
    repositories,
    write: store.write,
    getSettings: () => loadSettings({ platform, repositories }),
  };
  const device = createDeviceServices(serviceContext);
  const session = createSessionManager({ ...serviceContext, changes, store, device });
  const context: SessionContext = { ...serviceContext, changes, store, device, session };

  const syncEngine = createSyncEngine(context, await platform.connectivity.isOnline());
  const { runBackgroundSync, resumeSession, start } = createBackgroundSync(context, syncEngine);
  const requestBackgroundSync = () => void runBackgroundSync();
  await session.clearOrphanedState();

  return {
    changes,
    account: createAccountService(context, { syncEngine, onSignedIn: resumeSession }),
    settings: createSettingsService(context, requestBackgroundSync),
    setup: device.setup,
    sync: syncEngine,
    events: createEventService(context),
    tasks: createTaskService(context),
    calls: createCallService(context, requestBackgroundSync),
    callItems: createCallItemService(context),
    contacts: createContactService(context),
    runBackgroundSync,
    start,
  };
}
