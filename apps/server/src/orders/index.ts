import type { Feature, Foundation } from '../foundation';

export const createOrders = (_deps: Foundation): Feature => ({});
