import fc from 'fast-check';
import { buildTask } from '../../../testing/recordBuilders';
import { createTestApp, stopTestApps, type TestApp } from '../../../testing/testApp';

const DEVICE_COUNT = 3;
const HOUR_MS = 3_600_000;

interface Step {
  action: keyof typeof actions;
  deviceIndex: number;
  /** Selects the task that the action edits. */
  taskIndex: number;
}

async function editTask(app: TestApp, { taskIndex }: Step, edit: (id: string) => Promise<void>) {
  const tasks = (await app.listRecords('tasks')).sort((a, b) => a.title.localeCompare(b.title));
  if (tasks.length === 0) return;
  // A pull can delete the task between the read and the edit.
  await edit(tasks[taskIndex % tasks.length].id).catch((error) =>
    expect(error.message).toBe('This task has been deleted.'),
  );
}

const actions = {
  create: (app: TestApp, _: Step, label: string) =>
    app.services.tasks.createTask(buildTask({ title: label })),
  edit: (app: TestApp, step: Step, label: string) =>
    editTask(app, step, (id) => app.services.tasks.updateTask(id, { note: label })),
  complete: (app: TestApp, step: Step) =>
    editTask(app, step, (id) => app.services.tasks.setTaskDone(id, true)),
  delete: (app: TestApp, step: Step) => editTask(app, step, app.services.tasks.deleteTask),
  sync: (app: TestApp) => app.services.sync.syncNow(),
  disconnect: (app: TestApp) => app.phone.setAirplaneMode(true),
  reconnect: (app: TestApp) => app.phone.setAirplaneMode(false),
  loseResponse: (app: TestApp) => app.server.addFault({ count: 1, dropsResponse: true }),
  failRequest: (app: TestApp) => app.server.addFault({ count: 1, errorCode: 'internal_error' }),
  refuseRequest: (app: TestApp) => app.server.addFault({ count: 1, errorCode: 'invalid_request' }),
  setClockAhead: (app: TestApp) =>
    app.phone.setClock(app.platform.clock.now().getTime() + 3 * HOUR_MS),
  setClockBack: (app: TestApp) =>
    app.phone.setClock(app.platform.clock.now().getTime() - 3 * HOUR_MS),
};

function generateSteps(actionNames: string[]) {
  const step = fc.record({
    action: fc.constantFrom('create', 'edit', 'sync', ...actionNames),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    taskIndex: fc.nat(2),
  });
  return fc.array(step, { minLength: 15, maxLength: 40 }) as fc.Arbitrary<Step[]>;
}

/** Runs `steps`, ends every fault, and returns the tasks on the server and on each device. */
async function runSteps(steps: Step[]) {
  // The server's clock follows this app's, which no step changes.
  const owner = await createTestApp({ syncPageSize: 3 });
  const { server, email } = owner;
  const devices: TestApp[] = [];
  while (devices.length < DEVICE_COUNT) devices.push(await createTestApp({ server, os: 'ios' }));

  for (const [stepIndex, step] of steps.entries()) {
    [owner, ...devices].forEach(({ phone, platform }) =>
      phone.setClock(platform.clock.now().getTime() + 1000),
    );
    await actions[step.action](devices[step.deviceIndex], step, `Step ${stepIndex}`);
  }

  server.clearFaults();
  for (const device of [...devices, ...devices]) {
    device.phone.setAirplaneMode(false);
    await device.services.sync.syncNow();
  }
  const serverTasks = server.listRecords(email, 'tasks').sort((a, b) => (a.id < b.id ? -1 : 1));
  const deviceTasks = await Promise.all(devices.map((device) => device.listRecords('tasks')));
  await stopTestApps();
  return { serverTasks, deviceTasks };
}

const parameters = { seed: 20270112, numRuns: 25 };

it('converges on every device under any order of edits and failures', async () => {
  const property = fc.asyncProperty(generateSteps(Object.keys(actions)), async (steps) => {
    const { serverTasks, deviceTasks } = await runSteps(steps);

    expect(deviceTasks).toEqual(Array(DEVICE_COUNT).fill(serverTasks));
  });

  await fc.assert(property, parameters);
}, 300_000);

it('neither loses nor copies a created task under any order of failures', async () => {
  const actionNames = Object.keys(actions).filter((name) => name !== 'delete');
  const property = fc.asyncProperty(generateSteps(actionNames), async (steps) => {
    const { serverTasks } = await runSteps(steps);

    const createdTitles = steps.flatMap(({ action }, index) =>
      action === 'create' ? `Step ${index}` : [],
    );
    expect(serverTasks.map(({ title }) => title).sort()).toEqual(createdTitles.sort());
  });

  await fc.assert(property, parameters);
}, 300_000);
