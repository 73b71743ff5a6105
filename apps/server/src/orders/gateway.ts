import { setTimeout as sleep } from 'node:timers/promises';
import type { PlatformCommand, PlatformEvent } from '@sft/contract/protocols';
import type { AssetClass } from '@sft/domain';
import { VenueFailure } from '../venues';
import { book, type Bulletin } from './booking';
import type { OrdersDeps } from './deps';
import { createGroupCommit } from './group-commit';
import type { News } from './news';
import { claimCommands, MAX_CLAIM } from './outbox';
import { createReconciler, isUnanswered } from './reconcile';
import { createWorker } from './worker';

const ASK_AFTER_MS = 5_000;
const RECONCILE_EVERY_MS = 60_000;
const DEFAULT_GATHER_MS = 10;
const MAX_UNBOOKED_NEWS = 100_000;

export type Gateway = ReturnType<typeof openGateway>;

/**
 * The lease holder's dealings with one venue. Nothing kept here has to survive: whatever is lost,
 * by a crash or a failed write, reconciling finds again.
 */
export function openGateway(deps: OrdersDeps, assetClass: AssetClass, epoch: number) {
  const { database, clock, venues } = deps;
  const { gatherCommandsMs = DEFAULT_GATHER_MS } = deps.settings;
  const log = deps.log.child({ venue: assetClass });
  const nowMs = () => clock.now().getTime();
  /** Orders that wait on the venue, with the time at which to ask after each. */
  const unanswered = new Map<string, { userId?: string; askAtMs: number }>();
  let reconcileAtMs = 0;
  let unreachable = false;
  let stopping = false;
  let closed = false;
  let lastFailure: unknown;
  let exchanges = 0;

  const reconcileSoon = () => void (reconcileAtMs = 0);
  function failed(err: unknown) {
    reconcileSoon();
    // All the news of a batch fails with one error, and one line tells of it.
    if (err instanceof VenueFailure || closed || err === lastFailure) return;
    lastFailure = err;
    log.error({ err }, 'work with the venue failed');
  }

  const inbox = createGroupCommit((bulletins: Bulletin[]) => book(deps, assetClass, bulletins));

  async function learn(orderId: string, news: News[]) {
    exchanges += 1;
    const booked = await inbox.add({ orderId, news, userId: unanswered.get(orderId)?.userId });
    const order = booked === 'accepted' ? undefined : booked;
    if (!booked) log.error({ news }, 'the venue spoke of an order that is not ours');
    if (order && isUnanswered(order)) expectAnswer(orderId, order.userId);
    else unanswered.delete(orderId);
    return order;
  }

  function expectAnswer(orderId: string, userId?: string) {
    if (!unanswered.has(orderId))
      unanswered.set(orderId, { userId, askAtMs: nowMs() + ASK_AFTER_MS });
  }

  function onEvent(event: PlatformEvent) {
    if (!('orderId' in event)) return;
    if (inbox.size() >= MAX_UNBOOKED_NEWS) return reconcileSoon();
    learn(event.orderId, [event]).catch(failed);
  }

  const link = venues.open(assetClass, {
    role: 'trading',
    epoch,
    onEvent,
    onMalformed: reconcileSoon,
    onUp() {
      unreachable = false;
      reconcileSoon();
      sending.wake();
      reconciling.wake();
    },
    onFenced: () => (closed = true),
  });

  function send(command: PlatformCommand) {
    const { orderId } = command;
    exchanges += 1;
    expectAnswer(orderId, command.type === 'place' ? command.account : undefined);
    const inTime = command.type === 'cancel' || nowMs() <= command.sendBy;
    // A cancel that cannot leave stays wanted, and reconciling sends it.
    if ((inTime && link.send(command)) || command.type === 'cancel') return;
    const amendId = command.type === 'amend' ? command.amendId : undefined;
    learn(orderId, [{ type: 'never_sent', orderId, amendId }]).catch(failed);
  }

  const sending = createWorker(async () => {
    // One fresh attempt to connect, so that a blink of the network rejects no order.
    if (!link.isUp()) unreachable = !(await link.ping());
    if (closed || stopping) return;
    const commands = await claimCommands(database, assetClass, epoch, link.isUp());
    commands.forEach(send);
    if (commands.length === MAX_CLAIM) sending.wake();
    else if (commands.length > 1 && gatherCommandsMs > 0) await sleep(gatherCommandsMs);
  }, failed);

  const reconciler = createReconciler({ database, log, assetClass, link, learn });
  const reconciling = createWorker(async () => {
    if (!link.isUp()) return;
    if (nowMs() >= reconcileAtMs) {
      reconcileAtMs = nowMs() + RECONCILE_EVERY_MS;
      return reconciler.all();
    }
    const overdue = [...unanswered].filter(([, { askAtMs }]) => askAtMs <= nowMs());
    // Those that the answer leaves in doubt are put back by `learn`.
    for (const [orderId] of overdue) unanswered.delete(orderId);
    await reconciler.some(overdue.map(([orderId]) => orderId));
  }, failed);

  async function drain() {
    await sending.idle();
    await reconciling.idle();
    await inbox.idle();
  }

  return {
    epoch,
    isClosed: () => closed,
    /** The last attempt to connect failed, and none has succeeded since. */
    isUnreachable: () => unreachable && !closed,
    unansweredCount: () => unanswered.size,
    send: sending.wake,
    /** Closing drops what the socket still buffers, so claimed commands are seen to arrive first. */
    async flush() {
      if (!link.isUp()) return;
      stopping = true;
      await sending.idle();
      await link.ping();
    },
    runDue() {
      sending.wake();
      reconciling.wake();
    },
    /** Until a whole round trip to the venue has nothing to carry either way. */
    async idle() {
      let before;
      reconciling.wake();
      do {
        before = exchanges;
        await drain();
        unreachable = !(await link.ping());
        await drain();
      } while (exchanges !== before);
    },
    drain,
    close() {
      closed = true;
      link.close();
    },
  };
}
