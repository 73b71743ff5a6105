export { DisclosureBody } from './DisclosureBody';
export { DisclosureSheet } from './DisclosureSheet';
