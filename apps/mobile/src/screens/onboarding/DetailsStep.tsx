import {
  ADDRESS_MAX_LENGTH,
  applicationInput,
  CONSENT_TOPICS,
  NAME_MAX_LENGTH,
  type KycDraft,
} from '@sft/contract';
import { bangkokDay } from '@sft/domain';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAckDisclosures, useDisclosures } from '@/api/hooks/disclosures';
import { serverNow } from '@/api/server-clock';
import { PageTitle, useFormCheck } from '@/components/identity';
import { Button, FailureBanner, Field, FieldError, Loaded, Skeleton } from '@/components/ui';
import { useT } from '@/i18n';
import { Consent } from './Consent';
import { ContactRow } from './ContactRow';
import { MadeUpIdHint } from './SandboxHints';
import { StepScreen } from './StepScreen';
import type { StepProps } from './wizard';

const NUMBER_MAX_LENGTH = 32;

const styles = StyleSheet.create({
  address: {
    minHeight: 104,
    textAlignVertical: 'top',
    ...Platform.select({ native: { lineHeight: 24 } }),
  },
});

export function DetailsStep({ wizard }: StepProps) {
  const t = useT();
  const {
    draft: { details },
    user,
  } = wizard;
  const form = useFormCheck(applicationInput(bangkokDay(serverNow())).shape.details, details);
  const disclosures = useDisclosures();
  const ack = useAckDisclosures();
  const texts = CONSENT_TOPICS.flatMap(
    (needed) => disclosures.data?.items.filter(({ topic }) => topic === needed) ?? [],
  );
  const [ticked, setTicked] = useState<boolean>();
  const consents = texts.length > 0 && (ticked ?? texts.every(({ ackedAt }) => ackedAt));
  const [refused, setRefused] = useState(false);

  const field = (name: keyof KycDraft['details']) => ({
    value: details[name],
    error: form.errorOf(name),
    onChangeText(text: string) {
      setRefused(false);
      wizard.type({ details: { ...details, [name]: text } });
    },
  });

  function proceed() {
    const complete = form.attempt() && user.phone && consents;
    setRefused(!complete);
    if (complete) ack.mutate(texts, { onSuccess: wizard.next });
  }

  return (
    <StepScreen
      wizard={wizard}
      footer={
        <>
          <FailureBanner error={ack.error} />
          {/* The field at fault may be scrolled out of view. */}
          <FieldError message={refused ? t('onboarding.checkFields') : undefined} />
          <Button label={t('ui.continue')} busy={ack.isPending} onPress={proceed} />
        </>
      }
    >
      <PageTitle title={t('onboarding.detailsTitle')} hint={t('onboarding.detailsHint')} />
      <MadeUpIdHint onUse={(nationalId) => wizard.type({ details: { ...details, nationalId } })} />
      <Field
        {...field('firstName')}
        label={t('onboarding.firstName')}
        autoComplete="given-name"
        autoCapitalize="words"
        maxLength={NAME_MAX_LENGTH}
      />
      <Field
        {...field('lastName')}
        label={t('onboarding.lastName')}
        autoComplete="family-name"
        autoCapitalize="words"
        maxLength={NAME_MAX_LENGTH}
      />
      <Field
        {...field('nationalId')}
        label={t('kyc.nationalId')}
        inputMode="numeric"
        maxLength={NUMBER_MAX_LENGTH}
      />
      <Field
        {...field('birthDate')}
        label={t('onboarding.birthDate')}
        hint={t('onboarding.birthDateHint')}
        keyboardType="numbers-and-punctuation"
        maxLength={NUMBER_MAX_LENGTH}
      />
      <Field
        {...field('address')}
        label={t('onboarding.address')}
        autoComplete="street-address"
        multiline
        style={styles.address}
        maxLength={ADDRESS_MAX_LENGTH}
      />
      <View>
        <ContactRow kind="phone" address={user.phone} />
        <FieldError
          message={form.attempted && !user.phone ? t('refusal.phone_required') : undefined}
        />
        <ContactRow kind="email" address={user.email} />
      </View>
      <Loaded query={disclosures} skeleton={<Skeleton className="h-20" />}>
        {() => (
          <Consent
            texts={texts}
            checked={consents}
            onChange={(checked) => {
              setRefused(false);
              setTicked(checked);
            }}
            error={form.attempted && !consents ? t('refusal.consent_required') : undefined}
          />
        )}
      </Loaded>
    </StepScreen>
  );
}
