import { emailInput, phoneInput, type OtpSent } from '@sft/contract';
import { formatPhone } from '@sft/domain';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useState } from 'react';
import { useAddContact, useRequestContactCode } from '@/api/hooks/security';
import { CodeEntry, useFormCheck } from '@/components/identity';
import { Badge, Button, Field, ListRow, Sheet } from '@/components/ui';
import { useFailureText, useT } from '@/i18n';

const kinds = {
  phone: { icon: DeviceMobileIcon, schema: phoneInput, keyboard: 'tel' },
  email: { icon: EnvelopeSimpleIcon, schema: emailInput, keyboard: 'email' },
} as const;

type Kind = keyof typeof kinds;

function Verification({ kind, onDone }: { kind: Kind; onDone: () => void }) {
  const t = useT();
  const failureText = useFailureText();
  const [typed, setTyped] = useState('');
  const [sent, setSent] = useState<OtpSent>();
  const form = useFormCheck(kinds[kind].schema, typed);
  const sender = useRequestContactCode();
  const add = useAddContact();

  function send() {
    const to = form.attempt();
    if (to) sender.mutate(to, { onSuccess: setSent });
  }

  if (sent) {
    const verify = (code: string) => add.mutate({ to: sent.to, code }, { onSuccess: onDone });
    return (
      <CodeEntry
        sent={sent}
        sender={sender}
        busy={add.isPending}
        error={add.error}
        onFilled={verify}
      />
    );
  }
  return (
    <>
      <Field
        label={t(`kyc.${kind}`)}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={send}
        error={form.errorOf() ?? (sender.error && failureText(sender.error))}
        inputMode={kinds[kind].keyboard}
        autoComplete={kinds[kind].keyboard}
        autoCapitalize="none"
      />
      <Button label={t('kyc.sendCode')} busy={sender.isPending} onPress={send} />
    </>
  );
}

/** The account's phone or e-mail address, or the way to verify one. */
export function ContactRow({ kind, address }: { kind: Kind; address: string | null }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const { icon } = kinds[kind];
  const close = () => setOpen(false);
  return (
    <>
      {address ? (
        <ListRow
          clamp
          icon={icon}
          title={formatPhone(address)}
          trailing={<Badge tone="gain" label={t('onboarding.verified')} />}
        />
      ) : (
        <ListRow icon={icon} title={t(`onboarding.add_${kind}`)} onPress={() => setOpen(true)} />
      )}
      <Sheet open={open} onClose={close} title={t(`onboarding.add_${kind}`)}>
        <Verification kind={kind} onDone={close} />
      </Sheet>
    </>
  );
}
