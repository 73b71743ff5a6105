export * from './order-text';
export * from './translate';
export type { Area, Language, Wording } from './wording';
