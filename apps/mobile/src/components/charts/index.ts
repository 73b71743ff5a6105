export { AllocationDonut } from './AllocationDonut';
export { PerformanceChart } from './PerformanceChart';
export { LEVEL_DASHES, PRICE_CHART_HEIGHT, PriceChart, type PriceLevel } from './PriceChart';
export type { ChartView } from './price-geometry';
