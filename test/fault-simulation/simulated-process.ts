import type { Adapters } from '../../src/ports/adapters';
import type { Services } from '../../src/services/create-services';
import type { TestPhone } from '../test-phone';

export type Outcome = 'resolved' | 'rejected' | 'killed';

/** One run of the app, which can be killed before any call to SQLite or to the scheduler. */
export interface SimulatedProcess {
  services: Services;
  isAlive: boolean;
  /** The process is killed at the first call after this many. */
  remainingCallCount: number;
  /** What became durable since `run` was last called: committed statements, and `journal`. */
  durableWrites: string[];
  run(operation: (services: Services) => Promise<unknown>): Promise<Outcome>;
  kill(): void;
}

export function startSimulatedProcess(phone: TestPhone): SimulatedProcess {
  let openStatements: string[] = [];

  /** After the kill, a call has no effect and never returns. */
  function guardCall<Arguments extends unknown[], Result>(
    call: (...args: Arguments) => Promise<Result>,
  ) {
    return (...args: Arguments): Promise<Result> => {
      if (simulated.isAlive && simulated.remainingCallCount-- <= 0) simulated.kill();
      return simulated.isAlive ? call(...args) : new Promise(() => {});
    };
  }

  function trackStatement(sql: string): void {
    if (sql === 'begin') openStatements = [];
    if (sql === 'commit') simulated.durableWrites.push(...openStatements);
    openStatements.push(sql);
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
        listPendingIds: guardCall(scheduler.listPendingIds),
        schedule: guardCall(scheduler.schedule),
        cancel: guardCall(scheduler.cancel),
        dismiss: guardCall(scheduler.dismiss),
      },
      sqlite: {
        async open() {
          const connection = await sqlite.open();
          return {
            execute: guardCall((sql, parameters) => {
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
    remainingCallCount: Infinity,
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
