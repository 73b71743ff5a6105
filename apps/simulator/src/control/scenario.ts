import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { applyControl, type Controlled, controlSchema } from './control';

const LOOK_FOR_ORDER_EVERY_MS = 25;

const stepSchema = z.discriminatedUnion('do', [
  ...controlSchema.options,
  z.object({ do: z.literal('pause'), ms: z.number().int().min(0).max(3_600_000) }),
  /** Waits for an order that no earlier step has claimed. Later steps use `as` for its id. */
  z.object({ do: z.literal('await_order'), as: z.string(), symbol: z.string().optional() }),
]);

const scenarioSchema = z.object({ about: z.string().optional(), steps: z.array(stepSchema) });

export type Scenario = z.infer<typeof scenarioSchema>;

/** Throws an error that names the file and the faulty step. */
export async function readScenario(file: string): Promise<Scenario> {
  try {
    return scenarioSchema.parse(JSON.parse(await readFile(file, 'utf8')));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${file} is not a scenario:\n${cause}`, { cause: error });
  }
}

interface PlayOptions {
  /** Lets a server in this process catch up before the next step. */
  afterStep?(step: Scenario['steps'][number]): Promise<void>;
  signal?: AbortSignal;
}

export async function playScenario(
  simulator: Controlled,
  { steps }: Scenario,
  { afterStep, signal }: PlayOptions = {},
): Promise<void> {
  const idsByName = new Map<string, string>();
  const claimed = new Set(simulator.platform.orders().map(({ place }) => place.orderId));

  async function claimOrder(symbol?: string): Promise<string> {
    for (;;) {
      const order = simulator.platform
        .orders()
        .find(
          ({ place }) => !claimed.has(place.orderId) && place.symbol === (symbol ?? place.symbol),
        );
      if (order) {
        claimed.add(order.place.orderId);
        return order.place.orderId;
      }
      await sleep(LOOK_FOR_ORDER_EVERY_MS, undefined, { signal });
    }
  }

  for (const step of steps) {
    if (step.do === 'pause') await sleep(step.ms, undefined, { signal });
    else if (step.do === 'await_order') idsByName.set(step.as, await claimOrder(step.symbol));
    else if ('orderId' in step) {
      applyControl(simulator, { ...step, orderId: idsByName.get(step.orderId) ?? step.orderId });
    } else applyControl(simulator, step);
    await afterStep?.(step);
  }
}
