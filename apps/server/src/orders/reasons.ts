import type { RefusalCode } from '@sft/messages';
import type { Reason } from './schema';

const because = (code: RefusalCode): Reason => ({ code, params: {} });

export const REASONS = {
  requested: because('cancelled_on_request'),
  unreachable: because('venue_unreachable'),
  notReceived: because('venue_never_received'),
  operator: because('closed_by_operator'),
};

const VENUE_REASONS = new Map<string | null, Reason>([
  ['requested', REASONS.requested],
  ['expired', because('order_expired')],
  ['unfilled_remainder', because('remainder_cancelled')],
  ['by_platform', because('cancelled_by_venue')],
  ['late', REASONS.notReceived],
  ['market_closed', because('venue_market_closed')],
  ['wrong_phase', because('venue_market_closed')],
  ['halted', because('venue_halted')],
  ['price_band', because('venue_price_refused')],
  ['tick_size', because('venue_price_refused')],
  ['order_finished', because('order_finished')],
  ['below_filled', because('venue_below_filled')],
  ['refused', because('venue_refused')],
  [null, because('venue_refused')],
]);

/** A reason that we have no wording for is shown in the venue's own words. */
export const reasonFromVenue = (reason: string | null): Reason =>
  VENUE_REASONS.get(reason) ?? { code: 'venue_refused_because', params: { reason: reason ?? '' } };
