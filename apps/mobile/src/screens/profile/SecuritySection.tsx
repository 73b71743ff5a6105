import type { User } from '@sft/contract';
import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { PasswordIcon } from 'phosphor-react-native/src/icons/Password';
import { useState } from 'react';
import {
  checkPin,
  enrolBiometrics,
  leaveBiometrics,
  useBiometricsState,
  useSavePin,
} from '@/api/hooks/security';
import { ConfirmationSheet } from '@/components/confirmation';
import { NewPinPad, usePinRequest } from '@/components/identity';
import { FailureBanner, ListRow, Section, Sheet, showToast, SwitchRow } from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';

function ChangePinRow() {
  const t = useT();
  const [currentPin, setCurrentPin] = useState<string>();
  const request = usePinRequest((pin) => checkPin(pin).then(() => pin), setCurrentPin);
  const save = useSavePin();

  function close() {
    setCurrentPin(undefined);
    save.reset();
  }

  function finish() {
    close();
    showToast(t('profile.pinChanged'), 'success');
  }

  return (
    <>
      <ListRow icon={PasswordIcon} title={t('profile.changePin')} onPress={request.start} />
      <FailureBanner error={request.error} />
      <ConfirmationSheet request={request} summary={t('profile.currentPin')} />
      <Sheet open={currentPin !== undefined} onClose={close} title={t('profile.newPin')}>
        <NewPinPad
          busy={save.isPending}
          error={save.error}
          onChosen={(newPin) => save.mutate({ pin: currentPin, newPin }, { onSuccess: finish })}
        />
      </Sheet>
    </>
  );
}

function BiometricsRow() {
  const t = useT();
  const { available, keyId } = useBiometricsState() ?? {};
  const request = usePinRequest((pin) => enrolBiometrics(pin, t('profile.biometricsPrompt')));
  return (
    <>
      <SwitchRow
        icon={FingerprintIcon}
        title={t('profile.biometrics')}
        hint={t(available === false ? 'profile.biometricsUnavailable' : 'profile.biometricsHint')}
        value={Boolean(keyId)}
        disabled={!available && !keyId}
        onChange={() => (keyId ? void leaveBiometrics(keyId) : request.start())}
      />
      <FailureBanner error={request.error} />
      <ConfirmationSheet request={request} summary={t('profile.biometricsPrompt')} />
    </>
  );
}

export function SecuritySection({ user }: { user: User }) {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Section title={t('profile.security')}>
      <ChangePinRow />
      <ListRow
        icon={KeyIcon}
        title={t(user.hasPassword ? 'profile.changePassword' : 'profile.setPassword')}
        onPress={() => navigation.navigate('Password')}
      />
      <BiometricsRow />
    </Section>
  );
}
