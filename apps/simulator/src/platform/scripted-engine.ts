import { dec, type Decimal } from '@sft/domain';
import type { Engine, EngineParts } from './engine';
import { quantityWorth } from './market/instrument';
import { ladderAt } from './market/ladder';
import { noise } from './noise';

/** Nothing trades. The ladder is for show, and stands around the last scripted price. */
export function createScriptedEngine({ board }: EngineParts): Engine {
  return {
    entered() {},
    amended() {},
    ended() {},
    endCall() {},
    step() {},
    depth(instrument) {
      if (board.kind.dealing === 'nav') return { bids: [], offers: [] };
      const ladder = ladderAt(board.today().ticks, dec(instrument.price), instrument.band);
      const level = (price: Decimal) => {
        const size = 0.3 + 3 * noise(instrument.noiseKey, Math.round(price.toNumber() * 10_000));
        const quantity = quantityWorth(instrument, size * board.kind.orderValue);
        return { price: price.toString(), quantity: quantity.toString() };
      };
      return { bids: ladder.buy.map(level), offers: ladder.sell.map(level) };
    },
  };
}
