import { ApiError, type Backend, type MovableClock } from '@sft/server';
import { ScriptError, type Simulator } from '@sft/simulator';

export type Scripts = ReturnType<typeof createScripts>;

/** Runs changes to the simulated world so that each has had its whole effect when it returns. */
export function createScripts(backend: Backend, simulator: Simulator, clock: MovableClock) {
  // One round delivers what the platform has said; the next, its answers to what that made us send.
  async function settle() {
    for (let round = 0; round < 3; round++) {
      await backend.venues.ping();
      await backend.idle();
    }
  }

  async function run(change: () => unknown) {
    // An order that was accepted a moment ago must have reached the platform first.
    await settle();
    try {
      await change();
    } catch (error) {
      if (!(error instanceof ScriptError)) throw error;
      throw new ApiError(404, 'not_found', { extra: { reason: error.message } });
    }
    await settle();
    // The change may have made work due: a plan buys once its sales have filled.
    await backend.runDue();
    await settle();
    return { ok: true as const };
  }

  const moveClock = (now: Date) =>
    run(async () => {
      if (now < clock.now()) throw new ApiError(422, 'clock_backwards', { field: 'now' });
      clock.moveTo(now);
      simulator.platform.advance();
      await settle();
      await backend.rates.refresh();
      await backend.runDue();
    });

  return { settle, run, moveClock };
}
