import type { BackgroundScheduler, Clock } from '../../mobile/src/platform';
import type { PhoneStore } from './phoneState';

const periodicIntervalMs = 30 * 60_000;

export function createWorkManager(store: PhoneStore, clock: Clock) {
  let backgroundTask: (() => Promise<void>) | undefined;
  const getNowMs = () => clock.now().getTime();
  const isStarted = () => store.getState().periodicRunDueAtMs !== null;

  function schedulePeriodicRun() {
    store.setState({ periodicRunDueAtMs: getNowMs() + periodicIntervalMs });
  }

  const backgroundScheduler: BackgroundScheduler = {
    async start() {
      if (!isStarted()) schedulePeriodicRun();
    },
    async scheduleRun(dueAtMs, { requiresNetwork }) {
      const { scheduledRuns } = store.getState();
      const isQueued = scheduledRuns.some(
        (run) => run.dueAtMs === dueAtMs && run.requiresNetwork === requiresNetwork,
      );
      if (isQueued) return;
      store.setState({ scheduledRuns: [...scheduledRuns, { dueAtMs, requiresNetwork }] });
    },
    keepAlive: (task) => task(),
    stop: async () => store.setState({ periodicRunDueAtMs: null, scheduledRuns: [] }),
  };

  function listRunnableRuns() {
    const { scheduledRuns, isAirplaneMode } = store.getState();
    return scheduledRuns.filter((run) => !(run.requiresNetwork && isAirplaneMode));
  }

  /** Runs the task once for all work that is due. */
  async function runDueWork() {
    const { scheduledRuns, periodicRunDueAtMs } = store.getState();
    const dueRuns = listRunnableRuns().filter((run) => run.dueAtMs <= getNowMs());
    const isPeriodicRunDue = periodicRunDueAtMs !== null && periodicRunDueAtMs <= getNowMs();
    if (dueRuns.length === 0 && !isPeriodicRunDue) return;

    store.setState({ scheduledRuns: scheduledRuns.filter((run) => !dueRuns.includes(run)) });
    if (isPeriodicRunDue) schedulePeriodicRun();
    await backgroundTask?.();
  }

  return {
    backgroundScheduler,
    listRunnableRuns,
    runDueWork,
    async runAfterHangUp() {
      if (isStarted()) await backgroundTask?.();
    },
    setBackgroundTask(task: (() => Promise<void>) | undefined) {
      backgroundTask = task;
    },
  };
}
