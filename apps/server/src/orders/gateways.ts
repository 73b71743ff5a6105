import { ASSET_CLASSES, type AssetClass } from '@sft/domain';
import { commandsQueued } from './changes';
import type { OrdersDeps } from './deps';
import { openGateway, type Gateway } from './gateway';
import { createLeases } from './lease';

/** Keeps a gateway open for each venue whose lease this node holds, and for no other. */
export function createGateways(deps: OrdersDeps) {
  const leases = createLeases(deps);
  const configured = ASSET_CLASSES.filter(deps.venues.isConfigured);
  const open = new Map<AssetClass, Gateway>();
  const closing = new Set<Promise<unknown>>();
  const all = () => [...open.values()];

  deps.events.subscribe(commandsQueued, (assetClasses) => {
    for (const assetClass of assetClasses) open.get(assetClass)?.send();
  });

  function keepOnly(epochs: ReadonlyMap<AssetClass, number>) {
    for (const [assetClass, gateway] of open) {
      if (gateway.epoch === epochs.get(assetClass) && !gateway.isClosed()) continue;
      open.delete(assetClass);
      gateway.close();
      const drained: Promise<unknown> = gateway.drain().then(() => closing.delete(drained));
      closing.add(drained);
    }
    for (const [assetClass, epoch] of epochs) {
      if (!open.has(assetClass)) open.set(assetClass, openGateway(deps, assetClass, epoch));
    }
  }

  async function runDue() {
    try {
      keepOnly(await leases.renew(configured));
    } catch (error) {
      // Another node may hold the leases by now.
      keepOnly(new Map());
      throw error;
    }
    for (const gateway of open.values()) gateway.runDue();
  }

  return {
    runDue,
    leased: () => [...open.keys()],
    isUnreachable: (assetClass: AssetClass) => open.get(assetClass)?.isUnreachable() ?? false,
    unansweredCount: () => all().reduce((count, gateway) => count + gateway.unansweredCount(), 0),
    idle: async () => void (await Promise.all([...closing, ...all().map(({ idle }) => idle())])),
    async stop() {
      const held = open.size > 0;
      await Promise.all(all().map(({ flush }) => flush()));
      keepOnly(new Map());
      await Promise.all(closing);
      if (held) await leases.giveUp();
    },
  };
}
