import type { SimulatedCall } from '../../dev/simulator/calls';
import {
  createSimulatedPhone,
  type SimulatedPhoneOptions,
} from '../../dev/simulator/createSimulatedPhone';
import { startStubServer, type StubServer } from '../../dev/stub-server/startStubServer';
import { createRepositories, type RecordTables } from '../src/database/repositories';
import { deriveCallId } from '../src/domain/ids';
import type { AnalysisItem } from '../src/domain/merge/proposals';
import { type RecordChanges, TABLE_NAMES, type TableName } from '../src/domain/records';
import { createServices } from '../src/services/createServices';
import { TEST_NOW } from './recordBuilders';

export const TEST_EMAIL = 'sam@example.com';
export const DANA = { number: '+12025550101', name: 'Dana Reyes' };

/**
 * The server clamps an edit's time to its own clock. Like a real one, that clock therefore never
 * shows the same time twice, and is ahead of the phone's stopped clock when a request arrives.
 */
function createServerClock(getPhoneTime: () => Date): () => Date {
  let leadMs = 10_000;
  return () => new Date(getPhoneTime().getTime() + (leadMs += 5));
}

export interface TestAppOptions extends Omit<SimulatedPhoneOptions, 'apiUrl'> {
  /** Defaults to `signedIn`, with Setup finished. */
  session?: 'signedOut' | 'needsSetup' | 'signedIn';
  email?: string;
  /** Another app's server, to act as a second device. A new server follows this phone's clock. */
  server?: StubServer;
  syncPageSize?: number;
}

export interface TestCall extends Partial<SimulatedCall> {
  summary?: string;
  /** What the server finds in the recording. `quote` defaults to the title. */
  items?: (Omit<AnalysisItem, 'quote'> & { quote?: string })[];
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

const cleanups: (() => Promise<void>)[] = [];

export async function stopTestApps() {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

afterEach(stopTestApps);

/** Runs the real services on a simulated phone, against the stub server. Both stop after the test. */
export async function createTestApp(options: TestAppOptions = {}) {
  const { session = 'signedIn', email = TEST_EMAIL, syncPageSize, ...otherOptions } = options;
  const { server: sharedServer, ...phoneOptions } = otherOptions;
  const getNow = createServerClock((): Date => phone.platform.clock.now());
  const server = sharedServer ?? (await startStubServer({ getNow, syncPageSize }));
  if (!sharedServer) cleanups.push(server.stop);

  const phone = await createSimulatedPhone({ now: TEST_NOW, ...phoneOptions, apiUrl: server.url });
  const { platform } = phone;
  const tables: RecordTables = createRepositories(platform.database);

  const app = {
    server,
    phone,
    platform,
    email,
    services: await createServices(platform),

    async signIn(signInEmail = email) {
      await app.services.account.requestCode(signInEmail);
      await app.services.account.verifyCode(signInEmail, server.getCode(signInEmail) ?? '');
    },

    /** Starts a new process on the same phone. */
    async restart() {
      app.services = await createServices(platform);
    },

    /** Stores records as unsynced edits, without notifying screens, reminders or snapshots. */
    async seedRecords(records: RecordChanges) {
      const createStatements = <Name extends TableName>(name: Name) =>
        tables[name].createSaveStatements(records[name] ?? [], { isUnsynced: true });
      await platform.database.executeBatch(TABLE_NAMES.flatMap(createStatements));
    },

    /** Lists a table's records that are not deleted, by ID. */
    listRecords: <Name extends TableName>(name: Name) =>
      tables[name].select('WHERE deleted = 0 ORDER BY id'),

    /** Makes a recorded call, by default with Dana, and resolves to its ID after the background sync. */
    async completeCall({ summary = 'A short call.', items, ...call }: TestCall = {}) {
      if (items) {
        server.queueAnalysis({
          summary,
          items: items.map((item) => ({ quote: item.title, ...item })),
        });
      }
      const caller = call.number === undefined ? DANA : { number: call.number };
      return deriveCallId(await phone.completeCall({ ...caller, ...call }));
    },
  };

  phone.setBackgroundTask(() => app.services.runBackgroundSync());
  cleanups.push(async () => {
    phone.setAirplaneMode(true);
    await app.services.runBackgroundSync();
    await app.services.sync.syncNow();
  });

  if (session !== 'signedOut') await app.signIn();
  if (session === 'signedIn') await app.services.account.finishSetup();
  return app;
}
