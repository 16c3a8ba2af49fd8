import type { Adapters } from '../../src/ports/adapters';
import type { Services } from '../../src/services/create-services';
import type { TestPhone } from '../test-phone';

export type Outcome = 'resolved' | 'rejected' | 'killed';

/** The process is killed at the first call after `remainingCallCount` counted calls. */
export interface KillPlan {
  /**
   * Which calls count. With `scheduler`, the scheduler stalls first and SQLite finishes its work,
   * as when the OS is the slower of the two.
   */
  counter: 'all' | 'afterCommit' | 'scheduler';
  remainingCallCount: number;
}

/** One run of the app, which can be killed before any call to SQLite or to the scheduler. */
export interface SimulatedProcess {
  services: Services;
  isAlive: boolean;
  killPlan: KillPlan | null;
  /** What became durable since `run` was last called: committed statements, and `journal`. */
  durableWrites: string[];
  run(operation: (services: Services) => Promise<unknown>): Promise<Outcome>;
  kill(): void;
}

export function startSimulatedProcess(phone: TestPhone): SimulatedProcess {
  let openStatements: string[] = [];
  let isSchedulerStalled = false;

  function countCall(port: 'sqlite' | 'scheduler'): void {
    const plan = simulated.killPlan;
    if (!plan || (plan.counter !== 'all' && plan.counter !== port)) return;
    if (plan.remainingCallCount-- > 0) return;
    simulated.killPlan = null;
    if (plan.counter === 'all') return simulated.kill();
    isSchedulerStalled = true;
    process.nextTick(simulated.kill);
  }

  /** After the kill, a call has no effect and never returns. */
  function guardCall<Arguments extends unknown[], Result>(
    port: 'sqlite' | 'scheduler',
    call: (...args: Arguments) => Promise<Result>,
  ) {
    return (...args: Arguments): Promise<Result> => {
      countCall(port);
      const isAnswered = simulated.isAlive && !(port === 'scheduler' && isSchedulerStalled);
      return isAnswered ? call(...args) : new Promise(() => {});
    };
  }

  function trackStatement(sql: string): void {
    if (sql === 'begin') openStatements = [];
    openStatements.push(sql);
    if (sql !== 'commit') return;
    simulated.durableWrites.push(...openStatements);
    if (simulated.killPlan?.counter === 'afterCommit') simulated.killPlan.counter = 'all';
  }

  function decorateAdapters(adapters: Adapters): Adapters {
    const { clock, journal, scheduler, sqlite } = adapters;
    return {
      ...adapters,
      clock: {
        ...clock,
        setTimer: (...args) => (simulated.isAlive ? clock.setTimer(...args) : () => {}),
      },
      journal: {
        read: journal.read,
        clear: () => void (simulated.isAlive && journal.clear()),
        write(text) {
          if (!simulated.isAlive) return;
          simulated.durableWrites.push('journal');
          journal.write(text);
        },
      },
      scheduler: {
        ...scheduler,
        listPendingIds: guardCall('scheduler', scheduler.listPendingIds),
        schedule: guardCall('scheduler', scheduler.schedule),
        cancel: guardCall('scheduler', scheduler.cancel),
        dismiss: guardCall('scheduler', scheduler.dismiss),
      },
      sqlite: {
        async open() {
          const connection = await sqlite.open();
          return {
            execute: guardCall('sqlite', (sql, parameters) => {
              trackStatement(sql);
              return connection.execute(sql, parameters);
            }),
          };
        },
      },
    };
  }

  const simulated: SimulatedProcess = {
    services: phone.startProcess(decorateAdapters),
    isAlive: true,
    killPlan: null,
    durableWrites: [],
    async run(operation) {
      simulated.durableWrites = [];
      let outcome: Outcome | undefined;
      let failure: Error | undefined;
      operation(simulated.services).then(
        () => (outcome = 'resolved'),
        (error) => ([outcome, failure] = ['rejected', error]),
      );
      await phone.settle();
      if (failure && !failure.message.startsWith('SQLITE_FULL')) throw failure;
      if (!simulated.isAlive) return 'killed';
      if (!outcome) throw new Error('The operation never settled.');
      return outcome;
    },
    kill() {
      simulated.isAlive = false;
      phone.kill();
    },
  };
  return simulated;
}
