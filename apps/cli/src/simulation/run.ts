import { createHash } from 'node:crypto';
import { MAIN_BOOK } from '@sft/server';
import { act } from './actions';
import { readBooks } from './books';
import { checkAlways, checkAtRest, type Evidence } from './checker';
import { createDice } from './dice';
import type { PlantedBug } from './planted-bugs';
import { INVESTORS, type Stage } from './stage';
import { createWorld, type World } from './world';

export const DEFAULT_STEPS = 200;
const EVENTS_TO_COME_TO_REST = 5_000;
const UUIDS = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

export interface RunOptions {
  seed: number;
  steps?: number;
  bug?: PlantedBug;
}

export interface RunResult {
  violations: string[];
  /** What each step did, up to the first violation. */
  trace: string[];
  /** Of the books after every step: a replay has the same one. */
  digest: string;
  orders: number;
  fills: number;
}

/** Time enough to reconnect, to pass every send-by time, and for the timer's reconciling. */
async function comeToRest(world: World) {
  for (const seconds of [3, 3, 61, 6, 61]) {
    world.passSeconds(seconds);
    if (!(await world.runFor(EVENTS_TO_COME_TO_REST)))
      world.surprises.push('the server never came to rest');
  }
}

/** Plays one seed, and stops at its first violation. */
export async function runSeed(stage: Stage, options: RunOptions): Promise<RunResult> {
  const { seed, steps = DEFAULT_STEPS, bug } = options;
  const dice = createDice(seed);
  const world = await createWorld(stage, dice, bug);
  const digest = createHash('sha256');
  const trace: string[] = [];
  let books = await readBooks(stage.database);

  const evidence = (): Evidence => ({
    ...world,
    investors: INVESTORS,
    venueOrders: world.venue.orders(),
  });

  async function judge(step: string): Promise<string[]> {
    const before = books;
    books = await readBooks(stage.database);
    trace.push(step);
    // Order ids are the one thing that differs in a replay. Their order does not.
    digest.update(step + JSON.stringify(books).replaceAll(UUIDS, ''));
    return [...world.surprises, ...checkAlways(books, before, evidence())];
  }

  async function play(): Promise<string[]> {
    await world.runFor(EVENTS_TO_COME_TO_REST);
    for (let step = 0; step < steps; step++) {
      const name = await act(world);
      // Often too few to finish, so that the next step lands in the middle of this one.
      await world.runFor(dice.oneOf(0, 1, 2, 4, 8, 16));
      const violations = await judge(name);
      if (violations.length > 0) return violations;
    }

    world.databaseIsDown = false;
    world.venue.setMode('normal');
    await comeToRest(world);
    const unsettled = [...(await judge('every fault ends')), ...checkAtRest(books, evidence())];
    if (unsettled.length > 0) return unsettled;

    for (const { id } of INVESTORS) world.launch(world.node.orders.cancelAll(id, MAIN_BOOK, {}));
    await comeToRest(world);
    const violations = [
      ...(await judge('everything is cancelled')),
      ...checkAtRest(books, evidence()),
    ];
    return books.balances.some(({ held }) => held > 0)
      ? [...violations, 'a hold is stranded']
      : violations;
  }

  const violations = await play();
  const fills = books.orders.flatMap((order) => order.fills).length;
  return { violations, trace, digest: digest.digest('hex'), orders: books.orders.length, fills };
}
