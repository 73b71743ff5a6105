import {
  type FromPlatform,
  fromPlatformSchema,
  type PlatformMessage,
} from '@sft/contract/protocols';
import { z } from 'zod';
import { STEP_MS } from './engine';
import { createVenue, type Venue, type VenueOptions } from './venue';

export const bangkok = (time: string, day = '2027-01-06') => new Date(`${day}T${time}:00+07:00`);

/** A logged-on client that checks every frame against the protocol. */
export function connect(venue: Venue, logon: object) {
  const heard: FromPlatform[] = [];
  const peer = venue.accept({
    send: (frame) => heard.push(...z.array(fromPlatformSchema).parse(JSON.parse(frame))),
    close: () => (client.isClosed = true),
  });
  const client = {
    heard,
    isClosed: false,
    send: (...messages: object[]) => peer.receive(JSON.stringify(messages)),
    all: <Type extends FromPlatform['type']>(type: Type) =>
      heard.filter((message): message is PlatformMessage<Type> => message.type === type),
    last: <Type extends FromPlatform['type']>(type: Type) => client.all(type).at(-1),
  };
  client.send({ type: 'logon', id: 0, version: 1, token: 'token', ...logon });
  return client;
}

/** A venue that lists PTT at 20 on a Wednesday morning, with a trader and a watcher logged on. */
export function openVenue({
  at = bangkok('10:30'),
  ...options
}: Partial<VenueOptions> & { at?: Date } = {}) {
  let now = at.getTime();
  const listings = options.listings ?? [{ symbol: 'PTT', lotSize: 100, price: '20' }];
  const symbol = listings[0]?.symbol;
  const clock = { now: () => new Date(now) };
  const venue = createVenue({
    assetClass: 'th_stock',
    token: 'token',
    clock,
    ...options,
    listings,
  });
  const trader = connect(venue, { role: 'trading', epoch: 1 });
  const watcher = connect(venue, { role: 'market_data' });
  watcher.send({ type: 'subscribe', id: 1, channel: 'quotes' });

  return {
    venue,
    trader,
    watcher,
    now: () => now,
    stateOf: (orderId: string) => venue.order(orderId)?.update,
    place(orderId: string, terms: Partial<PlatformMessage<'place'>> = {}) {
      const order = {
        side: 'buy',
        orderType: 'limit',
        quantity: '300',
        limitPrice: '20',
        ...terms,
      };
      trader.send({ type: 'place', orderId, account: 'a', symbol, sendBy: now + 5000, ...order });
    },
    amend(orderId: string, amendId: string, quantity: string, limitPrice: string) {
      trader.send({ type: 'amend', orderId, amendId, quantity, limitPrice, sendBy: now + 5000 });
    },
    book() {
      watcher.send({ type: 'book', id: 2, symbol });
      return watcher.last('book_result');
    },
    candles(interval: string, limit: number) {
      watcher.send({ type: 'candles', id: 3, symbol, interval, limit });
      return watcher.last('candles_result')?.candles;
    },
    moveTo(instant: Date) {
      now = instant.getTime();
      venue.advance();
    },
    run(seconds: number) {
      for (const until = now + seconds * 1000; now < until; now += STEP_MS) venue.step();
    },
  };
}
