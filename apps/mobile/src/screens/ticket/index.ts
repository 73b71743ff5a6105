import type { Side } from '@sft/domain';
import type { Area } from '@/navigation/area';
import { AmendScreen } from './AmendScreen';
import { TicketScreen } from './TicketScreen';

export type TicketParams = {
  Ticket: { instrumentId: string; side: Side; size?: string; price?: string };
  Amend: { orderId: string };
};

export const ticketScreens: Area<TicketParams> = {
  Ticket: { component: TicketScreen, path: 'instruments/:instrumentId/:side', enter: 'bottom' },
  Amend: { component: AmendScreen, path: 'orders/:orderId/amend', enter: 'bottom' },
};
