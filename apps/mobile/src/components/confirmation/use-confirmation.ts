import { ApiFailure } from '@sft/client';
import type { Confirmation, KeyKind } from '@sft/contract';
import { useEffect, useRef, useState } from 'react';
import { useMe } from '@/api/hooks/me';
import { sendOnce, tellLate, type Made, type Outcome } from '@/api/send-once';
import { biometrics } from '@/device/biometrics';
import { haptics } from '@/device/haptics';
import { useT } from '@/i18n';
import { rememberOfflinePin } from '@/stores/offline-pin';
import { newRequestKey } from '@/stores/request-keys';
import { useUserId } from '@/stores/session';

export type ConfirmationStep =
  | { is: 'pin'; refusal?: ApiFailure; unlocked?: boolean }
  | { is: 'locked' }
  | { is: 'not_made'; cause: unknown }
  | { is: 'unknown'; askAgain: () => void };

export interface ConfirmedRequest {
  /** Asks for the biometric check or the PIN, then sends. Calls during one request are ignored. */
  start: () => void;
  busy: boolean;
  /** Why the request failed, other than for its PIN. */
  error: ApiFailure | null;
  clearError: () => void;
  /** For `ConfirmationSheet`. */
  sheet: {
    open: boolean;
    step: ConfirmationStep;
    submitPin: (pin: string) => void;
    retryBiometrics?: () => void;
    onUnlocked: () => void;
    close: () => void;
  };
}

interface FlowOptions<Result> {
  run: (confirmation: Confirmation, userId: string) => Promise<Outcome<Result>>;
  onDone: (result: Result) => void;
  /** The screen was closed before the answer came. Null when the request made nothing. */
  onMissed?: (result: Result | null) => void;
  /** For a route that takes no device key. */
  pinOnly?: boolean;
}

const locksPin = ({ code, params }: ApiFailure) =>
  code === 'pin_locked' || (code === 'wrong_pin' && params.triesLeft === 0);

function useConfirmationFlow<Result>(options: FlowOptions<Result>): ConfirmedRequest {
  const { run, onDone, onMissed, pinOnly } = options;
  const t = useT();
  const userId = useUserId();
  const { data: me, refetch: refreshMe } = useMe();
  const [open, setOpen] = useState(false);
  const [step, setStep] = useState<ConfirmationStep>({ is: 'pin' });
  const [busy, setBusy] = useState(false);
  const [hasDeviceKey, setHasDeviceKey] = useState(false);
  const [error, setError] = useState<ApiFailure | null>(null);
  // State lags a frame behind, and a double tap fits inside one.
  const working = useRef(false);
  const mounted = useRef(true);
  const leaveUnknown = useRef<(() => void) | undefined>(undefined);

  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      leaveUnknown.current?.();
    };
  }, []);

  function show(next: ConfirmationStep) {
    setStep(next);
    setOpen(true);
  }

  function close() {
    setOpen(false);
    leaveUnknown.current?.();
    leaveUnknown.current = undefined;
  }

  function conclude(outcome: Outcome<Result>) {
    if (outcome.is === 'unknown') {
      if (!mounted.current) return outcome.leave();
      leaveUnknown.current = outcome.leave;
      const askAgain = async () => {
        leaveUnknown.current = undefined;
        conclude(await outcome.askAgain());
      };
      return show({ is: 'unknown', askAgain: () => void alone(askAgain) });
    }
    if (outcome.is === 'not_made') {
      if (!mounted.current) return onMissed?.(null);
      haptics.error();
      return show(outcome);
    }
    setOpen(false);
    if (outcome.is === 'held_back') return;
    haptics.success();
    (mounted.current ? onDone : onMissed)?.(outcome.result);
  }

  function refuse(failure: unknown) {
    // A 401 closes every screen, and its request is settled after the next sign-in.
    if (failure instanceof ApiFailure && failure.status === 401) return;
    if (!mounted.current) return onMissed?.(null);
    haptics.error();
    if (failure instanceof ApiFailure) {
      if (locksPin(failure)) {
        void refreshMe();
        return show({ is: 'locked' });
      }
      if (failure.code === 'wrong_pin') return show({ is: 'pin', refusal: failure });
      if (failure.code === 'unknown_device_key') {
        void biometrics.forgetKey();
        setHasDeviceKey(false);
        return show({ is: 'pin', refusal: failure });
      }
    }
    setOpen(false);
    setError(
      failure instanceof ApiFailure
        ? failure
        : new ApiFailure(0, { code: 'internal', message: String(failure) }),
    );
  }

  async function alone(work: () => Promise<void>) {
    if (working.current) return;
    working.current = true;
    setBusy(true);
    setError(null);
    await work().catch(refuse);
    working.current = false;
    setBusy(false);
  }

  async function send(confirmation: Confirmation) {
    if (userId === null) return;
    setStep({ is: 'pin' });
    const outcome = await run(confirmation, userId);
    if (outcome.is === 'done' && 'pin' in confirmation) void rememberOfflinePin(confirmation.pin);
    conclude(outcome);
  }

  async function begin() {
    if (me?.pinLocked) return show({ is: 'locked' });
    const enrolled = !pinOnly && (await biometrics.storedKeyId()) !== null;
    setHasDeviceKey(enrolled);
    const deviceKey = enrolled ? await biometrics.releaseKey(t('confirm.biometricPrompt')) : null;
    return deviceKey ? send({ deviceKey }) : show({ is: 'pin' });
  }

  const start = () => void alone(begin);
  return {
    start,
    busy,
    error,
    clearError: () => setError(null),
    sheet: {
      open,
      step,
      submitPin: (pin) => void alone(() => send({ pin })),
      retryBiometrics: hasDeviceKey ? start : undefined,
      onUnlocked: () => setStep({ is: 'pin', unlocked: true }),
      close,
    },
  };
}

/** A request that needs the PIN or a biometric check, and is safe to send again. */
export function useConfirmation<Result>(options: {
  send: (confirmation: Confirmation) => Promise<Result>;
  onDone: (result: Result) => void;
  pinOnly?: boolean;
}): ConfirmedRequest {
  return useConfirmationFlow({
    ...options,
    run: async (confirmation) => ({ is: 'done', result: await options.send(confirmation) }),
  });
}

/** A confirmed request that moves money, and so is made at most once. */
export function useMoneyRequest(options: {
  kind: KeyKind;
  send: (proof: { confirmation: Confirmation; key: string }) => Promise<Made>;
  onDone: (made: Made) => void;
}): ConfirmedRequest {
  const { kind, send, onDone } = options;
  const owner = useUserId();
  return useConfirmationFlow({
    run: (confirmation, userId) => sendOnce(userId, kind, (key) => send({ confirmation, key })),
    onDone,
    onMissed: (made) => owner && tellLate({ ...newRequestKey(owner, kind), made }),
  });
}
