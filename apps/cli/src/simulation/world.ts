import { setImmediate } from 'node:timers/promises';
import type { PlaceOrderBody } from '@sft/contract';
import { ApiError, createManualClock } from '@sft/server';
import { createVenue } from '@sft/simulator';
import type { Dice } from './dice';
import { createNetwork } from './network';
import type { PlantedBug } from './planted-bugs';
import { LISTINGS, loadServer, VENUE_TOKEN, type Stage } from './stage';
import { takeTurnsOn, type Outcome } from './turns';

/**
 * Until the server waits only on what the seed controls. Work left pending would race the real
 * database, whose speed would then decide the order of events.
 */
async function serverIsWaiting() {
  do await setImmediate();
  while (process.getActiveResourcesInfo().includes('Immediate'));
}

export interface Request {
  userId: string;
  key: string;
  body: PlaceOrderBody;
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/** One real server, one simulated platform, and everything between them under the seed's control. */
export async function createWorld(stage: Stage, dice: Dice, bug: PlantedBug = {}) {
  const startsAt = dice.oneOf(
    '09:20',
    '09:59',
    '10:30',
    '10:30',
    '12:29',
    '14:30',
    '16:29',
    '20:00',
  );
  const clock = createManualClock(new Date(`2027-01-06T${startsAt}:00+07:00`));
  const venue = createVenue({
    assetClass: 'th_stock',
    listings: LISTINGS,
    clock,
    token: VENUE_TOKEN,
  });
  const surprises: string[] = [];

  /** Lets a call run on by itself. A refusal or a lost connection is expected; nothing else is. */
  function launch(call: unknown) {
    Promise.resolve(call).catch((error: unknown) => {
      const isExpected = error instanceof ApiError || Object(error).code === 'ECONNRESET';
      if (!isExpected) surprises.push(`the server threw ${String(error)}`);
    });
  }

  async function boot() {
    const turns = takeTurnsOn(stage.database, bug.inQueries ?? ((query) => query));
    const network = createNetwork(venue, dice, bug.inFrames ?? ((frame) => frame));
    const backend = await loadServer(turns.database, clock, network.transport);
    // Hashing runs on other threads, whose timing no seed decides.
    backend.auth.confirm = async () => {};
    bug.inServer?.(backend);
    turns.start();
    launch(backend.quotes.start?.());
    launch(backend.orders.start());
    return { turns, network, orders: backend.orders };
  }

  await stage.reset();

  const world = {
    dice,
    clock,
    venue,
    launch,
    surprises,
    stockId: stage.stockId,
    node: await boot(),
    databaseIsDown: false,
    requests: new Array<Request>(),
    /** Each reply that named an order. */
    replies: new Array<{ userId: string; key: string; orderId: string }>(),
    /** Orders that the platform filled beyond their quantity or after their end. */
    overfilled: new Set<string>(),

    async crash(): Promise<void> {
      world.node.network.abandon();
      // As if the dead node's lease had run out.
      await stage.database.query('update venue_leases set expires_at = now()');
      world.node = await boot();
    },

    passSeconds(seconds: number): void {
      clock.moveTo(new Date(clock.now().getTime() + seconds * 1000));
      venue.advance();
      world.node.network.passTime(Math.min(seconds, 3) * 1000);
      launch(world.node.orders.runDue());
    },

    /** Lets one waiting thing happen: a frame arrives, or the database does one piece of work. */
    async proceed(outcome: Outcome): Promise<boolean> {
      await serverIsWaiting();
      const { network, turns } = world.node;
      const deliveries = outcome === 'unanswered' ? [] : network.deliveries();
      const choices = deliveries.length + turns.count();
      if (choices === 0) return false;
      const choice = dice.below(choices);
      if (choice < deliveries.length) deliveries[choice]?.();
      else await turns.give(choice - deliveries.length, outcome);
      return true;
    },

    /** True when nothing is left to happen. */
    async runFor(events: number): Promise<boolean> {
      const outcome = world.databaseIsDown ? 'down' : 'done';
      for (let done = 0; done < events; done++) if (!(await world.proceed(outcome))) return true;
      await serverIsWaiting();
      return false;
    },
  };
  return world;
}
