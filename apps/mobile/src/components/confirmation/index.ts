export { ConfirmationSheet } from './ConfirmationSheet';
export { UnsettledRequests } from './UnsettledRequests';
export { useConfirmation, useMoneyRequest, type ConfirmedRequest } from './use-confirmation';
