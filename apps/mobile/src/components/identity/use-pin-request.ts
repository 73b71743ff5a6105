import { useConfirmation, type ConfirmedRequest } from '@/components/confirmation';

/** A request that a biometric check cannot stand in for. */
export function usePinRequest<Result>(
  send: (pin: string) => Promise<Result>,
  onDone: (result: Result) => void = () => undefined,
): ConfirmedRequest {
  return useConfirmation({
    pinOnly: true,
    send: (confirmation) => send('pin' in confirmation ? confirmation.pin : ''),
    onDone,
  });
}
