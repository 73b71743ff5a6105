import { setImmediate } from 'node:timers/promises';

export interface Worker {
  /** Runs the task soon. Calls made during a run cause one more run. */
  wake(): void;
  idle(): Promise<void>;
}

export function createWorker(task: () => Promise<void>, onError: (error: unknown) => void): Worker {
  let wanted = false;
  let running: Promise<void> | null = null;

  async function run() {
    while (wanted) {
      // Whatever else arrived in this turn of the event loop joins the same run.
      await setImmediate();
      wanted = false;
      await task().catch(onError);
    }
    running = null;
  }

  return {
    wake() {
      wanted = true;
      running ??= run();
    },
    async idle() {
      while (running) await running;
    },
  };
}
