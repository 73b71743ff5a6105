import type { Feature, Foundation } from '../foundation';

export const createPlans = (_deps: Foundation): Feature => ({});
