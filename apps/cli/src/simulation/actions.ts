import { calendarFor, nextPhaseChange, phaseAt } from '@sft/domain';
import { MAIN_BOOK } from '@sft/server';
import type { PlatformOrder } from '@sft/simulator';
import { INVESTORS, SYMBOL } from './stage';
import type { Request, World } from './world';

const CALENDAR = calendarFor('th_stock');
const confirmation = { pin: '' };
const RECENT = 6;

const baht = (satang: number) => (satang / 100).toFixed(2);
const somePrice = ({ dice }: World) => baht(1900 + dice.below(41) * 5);
const someQuantity = ({ dice }: World) => String(100 * (1 + dice.below(4)));
const someInvestor = ({ dice }: World) => dice.oneOf<{ id: string }>(...INVESTORS).id;
const recentReply = ({ dice, replies }: World) => dice.pick(replies.slice(-RECENT));
const openOrders = ({ venue }: World) =>
  venue.orders().filter(({ update }) => update.status === 'open');

function submit(world: World, request: Request) {
  const { userId, key, body } = request;
  const reply = world.node.orders.place(userId, key, body);
  world.launch(reply.then(({ id }) => world.replies.push({ userId, key, orderId: id })));
}

function newRequest(world: World, userId = someInvestor(world)): Request {
  const { dice, requests } = world;
  const type = dice.chance(0.75) ? 'limit' : dice.oneOf('market', 'market', 'ato', 'atc');
  const body = {
    instrumentId: world.stockId,
    side: dice.oneOf('buy', 'buy', 'sell'),
    type,
    quantity: someQuantity(world),
    limitPrice: type === 'limit' ? somePrice(world) : null,
    confirmation,
  } as const;
  const request = { userId, key: `key-${requests.length}`, body };
  requests.push(request);
  return request;
}

function fill(world: World, { place, update, fills }: Readonly<PlatformOrder>, quantity: number) {
  const improvement = (place.side === 'buy' ? -5 : 5) * world.dice.below(3);
  const price = baht(Math.round(Number(update.limitPrice ?? 20) * 100) + improvement);
  const lose = world.dice.chance(0.15) ? [world.dice.oneOf('fill', 'order_update')] : [];
  const fillId = `T${fills.length + 1}`;
  world.venue.fill({ orderId: place.orderId, quantity: String(quantity), price, fillId, lose });
}

function fillOpen(world: World, order = world.dice.pick(openOrders(world))) {
  if (order?.update.status !== 'open') return;
  const lotsLeft = (Number(order.update.quantity) - Number(order.update.filledQuantity)) / 100;
  fill(world, order, 100 * (1 + world.dice.below(lotsLeft)));
}

function cancel(world: World) {
  const reply = recentReply(world);
  if (reply) world.launch(world.node.orders.cancel(reply.userId, reply.orderId));
}

function amend(world: World) {
  const order = world.dice.pick(openOrders(world));
  if (!order) return;
  const change = { quantity: someQuantity(world), limitPrice: somePrice(world), confirmation };
  world.launch(world.node.orders.amend(order.place.account, order.place.orderId, change));
  return order;
}

function toNextPhase(world: World) {
  const now = world.clock.now();
  world.passSeconds((nextPhaseChange(CALENDAR, now).getTime() - now.getTime()) / 1000);
}

/** Everything that a step can do, with its weight. */
const ACTIONS: Record<string, [weight: number, act: (world: World) => unknown]> = {
  order: [22, (world) => submit(world, newRequest(world))],
  'double tap': [
    3,
    (world) => {
      const request = newRequest(world);
      submit(world, request);
      submit(world, request);
    },
  ],
  'competing orders': [
    3,
    (world) => {
      const userId = someInvestor(world);
      for (let count = 0; count < 3; count++) submit(world, newRequest(world, userId));
    },
  ],
  retry: [
    4,
    (world) => {
      const request = world.dice.pick(world.requests.slice(-RECENT));
      if (request) submit(world, request);
    },
  ],
  cancel: [8, cancel],
  'cancel all': [
    1,
    (world) => world.launch(world.node.orders.cancelAll(someInvestor(world), MAIN_BOOK, {})),
  ],
  amend: [6, amend],
  'amend crossing a fill': [2, (world) => fillOpen(world, amend(world))],

  fill: [18, (world) => fillOpen(world)],
  'repeated fill': [
    2,
    ({ dice, venue }) => {
      const earlier = dice.pick(venue.orders().flatMap(({ fills }) => fills));
      if (earlier) venue.emit(earlier);
    },
  ],
  'overfill or late fill': [
    1,
    (world) => {
      const order = world.dice.pick(world.venue.orders());
      if (!order || order.update.status === 'rejected') return;
      world.overfilled.add(order.place.orderId);
      fill(world, order, world.dice.oneOf(100, 500));
    },
  ],
  'unasked cancel': [
    2,
    (world) => {
      const order = world.dice.pick(openOrders(world));
      if (order) world.venue.cancel({ orderId: order.place.orderId });
    },
  ],
  'platform misbehaves': [
    3,
    ({ dice, venue }) =>
      venue.setMode(
        dice.oneOf('slow', 'unreachable', 'refuse', 'lose_ack', 'lose_order', 'silent'),
      ),
  ],
  'platform recovers': [9, ({ venue }) => venue.setMode('normal')],
  nonsense: [
    2,
    ({ clock, dice, venue }) => {
      const [at, orderId] = [clock.now().getTime(), dice.oneOf('no-such-order', INVESTORS[0].id)];
      venue.emit(
        dice.oneOf<unknown>(
          { type: 'fill', fillId: 'X', orderId, quantity: '100', price: '20', at },
          { type: 'quote', symbol: SYMBOL, price: '0', at },
          { type: 'order_update', orderId },
          42,
        ),
      );
    },
  ],
  'new band': [
    1,
    ({ dice, venue }) =>
      venue.quote({
        symbol: SYMBOL,
        price: '20.00',
        previousClose: dice.oneOf('15.50', '20.00', '20.00'),
      }),
  ],

  'connection cut': [2, ({ node }) => node.network.cutOne()],
  'event delayed': [4, ({ node }) => node.network.delayEvent()],
  'event repeated': [2, ({ node }) => node.network.repeatEvent()],
  'event garbled': [2, ({ node }) => node.network.garbleEvent()],

  crash: [1, (world) => world.crash()],
  'database down': [1, (world) => (world.databaseIsDown = true)],
  'database back': [12, (world) => (world.databaseIsDown = false)],
  'commit unanswered': [2, (world) => world.proceed('unanswered')],

  'seconds pass': [14, (world) => world.passSeconds(world.dice.oneOf(1, 1, 1, 6, 40))],
  'next phase': [1, toNextPhase],
  'a pause ends': [
    5,
    (world) => phaseAt(CALENDAR, world.clock.now()) === 'open' || toNextPhase(world),
  ],
};

const DECK = Object.entries(ACTIONS).flatMap(([name, [weight, act]]) =>
  Array.from({ length: weight }, () => ({ name, act })),
);

/** Does one thing, and says what it was. */
export async function act(world: World): Promise<string> {
  const action = world.dice.pick(DECK);
  await action?.act(world);
  return action?.name ?? '';
}
