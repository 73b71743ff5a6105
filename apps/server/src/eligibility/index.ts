import type { Feature, Foundation } from '../foundation';

export const createEligibility = (_deps: Foundation): Feature => ({});
