import { ASSET_CLASSES } from '@sft/domain';
import { z } from 'zod';
import type { SimulatedBank } from '../bank';
import type { Platform } from '../platform';
import { cancelControl, fillControl, quoteControl, signsControl } from '../platform/controls';
import { SIMULATOR_MODES } from '../platform/trading/misbehaviour';

const named = <Name extends string>(name: Name) => ({ do: z.literal(name) });

/** One instruction to the simulator: a step of a scenario file, or the body of `POST /control`. */
export const controlSchema = z.discriminatedUnion('do', [
  quoteControl.extend(named('quote')),
  fillControl.extend(named('fill')),
  cancelControl.extend(named('cancel')),
  signsControl.extend(named('signs')),
  z.object({ ...named('mode'), mode: z.enum(SIMULATOR_MODES) }),
  z.object({ ...named('disconnect'), role: z.enum(['trading', 'market_data']).optional() }),
  z.object({ ...named('emit'), assetClass: z.enum(ASSET_CLASSES), messages: z.array(z.unknown()) }),
  z.object({ ...named('clock'), now: z.iso.datetime({ offset: true }) }),
  z.object({ ...named('rate'), currency: z.enum(['USD', 'HKD']), rateThb: z.string() }),
  z.object({ ...named('bank_callbacks'), url: z.url() }),
]);

export type Control = z.infer<typeof controlSchema>;

export interface Controlled {
  clock: { moveTo?(instant: Date): void };
  platform: Platform;
  bank: SimulatedBank;
}

export function applyControl({ clock, platform, bank }: Controlled, control: Control): void {
  switch (control.do) {
    case 'quote':
      return platform.quote(control);
    case 'fill':
      return platform.fill(control);
    case 'cancel':
      return platform.cancel(control);
    case 'signs':
      return platform.setSigns(control);
    case 'mode':
      return platform.setMode(control.mode);
    case 'disconnect':
      return platform.disconnect(control.role);
    case 'emit':
      return platform.emit(control.assetClass, ...control.messages);
    case 'rate':
      return bank.setRate(control.currency, control.rateThb);
    case 'bank_callbacks':
      return bank.setCallbackUrl(control.url);
    case 'clock':
      if (!clock.moveTo) throw new RangeError('This simulator follows a clock that it cannot move');
      clock.moveTo(new Date(control.now));
      return platform.advance();
  }
}
