import { contactInput, nationalIdInput, newPasswordInput, type OtpSent } from '@sft/contract';
import { formatPhone } from '@sft/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { useMe } from '@/api/hooks/me';
import { useRecoverAccount, useRequestRecoveryCode } from '@/api/hooks/security';
import {
  CodeEntry,
  NewPasswordField,
  NewPinPad,
  PageTitle,
  useFormCheck,
} from '@/components/identity';
import {
  Button,
  FailureBanner,
  Field,
  Header,
  Screen,
  Segmented,
  showToast,
  Text,
  useBackKey,
} from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation, useGoBack } from '@/navigation/hooks';
import { useUserId } from '@/stores/session';

const KINDS = ['pin', 'password'] as const;
type Kind = (typeof KINDS)[number];

const identityInput = z.object({ to: contactInput, nationalId: nationalIdInput });
const formInputs = {
  pin: identityInput,
  password: identityInput.extend({ password: newPasswordInput }),
};

function Recovery({ forgotten, contact = '' }: { forgotten: Kind; contact?: string }) {
  const t = useT();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const [kind, setKind] = useState(forgotten);
  const [typed, setTyped] = useState({ to: contact, nationalId: '', password: '' });
  const [choosingPin, setChoosingPin] = useState(false);
  const [awaited, setAwaited] = useState<{ sent: OtpSent; value: string }>();
  const form = useFormCheck(formInputs[kind], typed);
  const sender = useRequestRecoveryCode();
  const recover = useRecoverAccount(() => {
    showToast(t(`recovery.done_${kind}`), 'success');
    // Signing in has closed this screen already, unless the user was signed in before.
    if (navigation.isFocused()) goBack();
  });

  const sendCode = (value: string) =>
    sender.mutate(typed.to, { onSuccess: (sent) => setAwaited({ sent, value }) });
  const field = (name: keyof typeof typed) => ({
    value: typed[name],
    error: form.errorOf(name),
    onChangeText: (text: string) => setTyped({ ...typed, [name]: text }),
  });

  function backToForm() {
    setAwaited(undefined);
    setChoosingPin(false);
    recover.reset();
  }

  useBackKey(choosingPin || awaited !== undefined, backToForm);

  function proceed() {
    if (!form.attempt()) return;
    if (kind === 'pin') setChoosingPin(true);
    else sendCode(typed.password);
  }

  if (awaited) {
    const { to, nationalId } = typed;
    const submit = (code: string) =>
      recover.mutate({ to, nationalId, code, secret: { kind, value: awaited.value } });
    return (
      <Screen header={<Header onBack={backToForm} />}>
        <Text variant="sheet-title">{t('recovery.codeTitle')}</Text>
        <CodeEntry
          sent={awaited.sent}
          sender={sender}
          busy={recover.isPending}
          error={recover.error}
          onFilled={submit}
        />
      </Screen>
    );
  }
  if (choosingPin) {
    return (
      <Screen header={<Header onBack={backToForm} />}>
        <PageTitle title={t('recovery.pinTitle')} />
        <View className="grow justify-end">
          <NewPinPad busy={sender.isPending} error={sender.error} onChosen={sendCode} />
        </View>
      </Screen>
    );
  }
  return (
    <Screen
      header={<Header />}
      footer={<Button label={t('ui.continue')} busy={sender.isPending} onPress={proceed} />}
    >
      <PageTitle title={t('recovery.title')} hint={t('recovery.hint')} />
      <View className="gap-1.5">
        <Text variant="label" tone="ink-soft">
          {t('recovery.forgot')}
        </Text>
        <Segmented
          label={t('recovery.forgot')}
          options={KINDS.map((value) => ({ value, label: t(`recovery.kind_${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <Field
        {...field('to')}
        label={t('signIn.login')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
      />
      <Field {...field('nationalId')} label={t('kyc.nationalId')} inputMode="numeric" />
      {kind === 'password' && <NewPasswordField {...field('password')} />}
      <FailureBanner error={sender.error} />
    </Screen>
  );
}

/** Someone who is signed in came here from the PIN pad. */
function SignedInRecovery() {
  const user = useMe().data;
  return <Recovery forgotten="pin" contact={formatPhone(user?.phone ?? user?.email ?? '')} />;
}

export function RecoveryScreen() {
  return useUserId() ? <SignedInRecovery /> : <Recovery forgotten="password" />;
}
