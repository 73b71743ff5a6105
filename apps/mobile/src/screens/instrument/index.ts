import type { Area } from '@/navigation/area';
import { InstrumentScreen } from './InstrumentScreen';

export type InstrumentParams = {
  Instrument: { instrumentId: string };
};

export const instrumentScreens: Area<InstrumentParams> = {
  Instrument: { component: InstrumentScreen, path: 'instruments/:instrumentId' },
};
