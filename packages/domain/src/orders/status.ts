export const ORDER_STATUSES = [
  'draft',
  'submitted',
  'open',
  'partially_filled',
  'filled',
  'cancelled',
  'rejected',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export type OrderEvent = 'submit' | 'acknowledge' | 'fill_part' | 'fill_all' | 'cancel' | 'reject';

const AT_VENUE = {
  fill_part: 'partially_filled',
  fill_all: 'filled',
  cancel: 'cancelled',
  reject: 'rejected',
} as const;

const TRANSITIONS: Record<OrderStatus, Partial<Record<OrderEvent, OrderStatus>>> = {
  draft: { submit: 'submitted' },
  // A fill can overtake its acknowledgement.
  submitted: { ...AT_VENUE, acknowledge: 'open' },
  open: AT_VENUE,
  // "Rejected" would deny the trades that did happen.
  partially_filled: { ...AT_VENUE, reject: 'cancelled' },
  filled: {},
  cancelled: {},
  rejected: {},
};

/** An event that does not apply, such as a late acknowledgement, leaves the status as it is. */
export function nextStatus(status: OrderStatus, event: OrderEvent): OrderStatus {
  return TRANSITIONS[status][event] ?? status;
}

/** The statuses in which an order holds cash or units, and can be cancelled. */
export const LIVE_STATUSES = ['submitted', 'open', 'partially_filled'] as const;
export const FINAL_STATUSES = ['filled', 'cancelled', 'rejected'] as const;

export function isLive(status: OrderStatus): boolean {
  return TRANSITIONS[status].cancel !== undefined;
}

export function isFinal(status: OrderStatus): boolean {
  return status !== 'draft' && !isLive(status);
}
