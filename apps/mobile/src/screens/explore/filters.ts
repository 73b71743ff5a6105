import type { FundHouse } from '@sft/contract';

export interface Filters {
  house?: FundHouse;
  riskLevel?: number;
  taxSaving?: true;
}

export const hasFilters = (filters: Filters): boolean => Object.values(filters).some(Boolean);
