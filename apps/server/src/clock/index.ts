/** The source of all business time. Socket timeouts use real time instead. */
export interface Clock {
  now(): Date;
}

export interface MovableClock extends Clock {
  moveTo(instant: Date): void;
}

export const systemClock: Clock = { now: () => new Date() };

/** Stands still until it is moved. */
export function createManualClock(start: Date): MovableClock {
  let nowMs = start.getTime();
  return { now: () => new Date(nowMs), moveTo: (instant) => void (nowMs = instant.getTime()) };
}

/** Runs with real time, ahead of it by however far it has been moved. */
export function createRunningClock(aheadMs = 0): MovableClock {
  return {
    now: () => new Date(Date.now() + aheadMs),
    moveTo: (instant) => void (aheadMs = instant.getTime() - Date.now()),
  };
}
