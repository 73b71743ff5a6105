import type { CashCurrency } from '@sft/domain';
import type { Area } from '@/navigation/area';
import { HeldOrdersScreen } from './HeldOrdersScreen';
import { OrderStatusScreen } from './OrderStatusScreen';

export { OrdersScreen as ordersTab } from './OrdersScreen';

export type OrdersParams = {
  OrderStatus: { orderId: string };
  HeldOrders: { currency: CashCurrency };
};

export const ordersScreens: Area<OrdersParams> = {
  OrderStatus: { component: OrderStatusScreen, path: 'orders/:orderId' },
  HeldOrders: { component: HeldOrdersScreen, path: 'holds/:currency' },
};
