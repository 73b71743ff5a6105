import { dec, floorToTick, maxOf, minOf } from '@sft/domain';
import type { CheckContext } from './check';
import { orderChecks } from './order-checks';
import { openProbe, type Probe, type Target } from './probe';
import { sessionChecks } from './session-checks';

const SEND_WITHIN_MS = 30_000;

export interface ConformanceOptions extends Target {
  symbol: string;
  account: string;
  /** The first trading epoch to use. Each trading logon takes the next. */
  epoch: number;
  /** Runs only the checks whose names contain this. */
  only?: string;
  onResult?(result: CheckResult): void;
}

export interface CheckResult {
  name: string;
  failure: string | null;
}

/** Checks one endpoint during continuous trading. It places orders, and one of them trades. */
export async function runConformance(options: ConformanceOptions): Promise<CheckResult[]> {
  const { symbol, account } = options;
  const probes: Probe[] = [];
  const orderIds: string[] = [];
  let nextEpoch = options.epoch;

  async function connect() {
    const probe = await openProbe(options);
    probes.push(probe);
    return probe;
  }

  async function logOn(fields: object) {
    const probe = await connect();
    await probe.ask(probe.logon(fields), 'logged_on');
    return probe;
  }

  async function termsAt(probe: Probe, shareOfPrice: string) {
    const snapshot = await probe.ask({ type: 'snapshot', symbols: [symbol] }, 'snapshot_result');
    const [[quote], [reference]] = [snapshot.quotes, snapshot.references];
    if (!quote || !reference) throw new Error(`The snapshot has no ${symbol}`);
    const wanted = dec(quote.price).times(shareOfPrice);
    const ticks = reference.tickSize ? [{ from: '0', tick: reference.tickSize }] : snapshot.ticks;
    const price = ticks.length > 0 ? floorToTick(ticks, wanted) : wanted;
    const limit = minOf(
      maxOf(price, dec(reference.floor ?? price)),
      dec(reference.ceiling ?? price),
    );
    return {
      quantity: reference.lotSize,
      limitPrice: String(limit),
      sendBy: snapshot.market.at + SEND_WITHIN_MS,
    };
  }

  const context: CheckContext = {
    symbol,
    connect,
    watcher: () => logOn({ role: 'market_data' }),
    async trader() {
      const epoch = nextEpoch++;
      return { ...(await logOn({ role: 'trading', epoch })), epoch };
    },
    async restingOrder(probe) {
      const orderId = crypto.randomUUID();
      orderIds.push(orderId);
      const terms = await termsAt(probe, '0.93');
      return { type: 'place', orderId, account, symbol, side: 'buy', orderType: 'limit', ...terms };
    },
    boldPrice: async (probe) => (await termsAt(probe, '1.03')).limitPrice,
  };

  async function run(name: string, check: () => Promise<void>): Promise<CheckResult> {
    const failure = await check().then(
      () => null,
      (error: Error) => error.message || String(error),
    );
    for (const probe of probes.splice(0)) probe.close();
    options.onResult?.({ name, failure });
    return { name, failure };
  }

  async function cancelLeftovers() {
    const probe = await context.trader();
    probe.send(...orderIds.map((orderId) => ({ type: 'cancel', orderId })));
    await probe.ask({ type: 'ping' }, 'pong');
  }

  const results: CheckResult[] = [];
  for (const [name, check] of Object.entries({ ...sessionChecks, ...orderChecks })) {
    if (name.includes(options.only ?? '')) results.push(await run(name, () => check(context)));
  }
  if (orderIds.length > 0)
    results.push(await run("takes cancels for the suite's orders", cancelLeftovers));
  return results;
}
