import { bankAccountInput, type BankLink } from '@sft/contract';
import { findBank } from '@sft/domain';
import { useState } from 'react';
import { requestBankChange, useKyc, useRetryMandate } from '@/api/hooks/kyc';
import { useMe } from '@/api/hooks/me';
import { ConfirmationSheet } from '@/components/confirmation';
import { BankAccountFields, useFormCheck, usePinRequest } from '@/components/identity';
import {
  Badge,
  Banner,
  Button,
  FailureBanner,
  Figure,
  Header,
  LeaveGuard,
  Loaded,
  Panel,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { ChangeReview, latestChange } from './ChangeReview';

const NO_ACCOUNT = { bankCode: '', accountNumber: '' };
const tones = { requested: 'caution', active: 'gain', failed: 'loss' } as const;

function LinkCard({ link }: { link: BankLink }) {
  const t = useT();
  const language = useLanguage();
  return (
    <Panel className="gap-1">
      <Badge tone={tones[link.atsStatus]} label={t(`kyc.link_${link.atsStatus}`)} />
      <Text variant="row" className="mt-2">
        {findBank(link.bankCode)?.name[language]}
      </Text>
      <Figure size="key">{link.accountMasked}</Figure>
      {link.atsStatus === 'active' && (
        <Text variant="note" tone="ink-quiet">
          {t('profile.linkedAccount')}
        </Text>
      )}
    </Panel>
  );
}

export function BankAccountScreen() {
  const t = useT();
  const link = useMe().data?.bankLink;
  const kyc = useKyc();
  const retry = useRetryMandate();
  const [account, setAccount] = useState(NO_ACCOUNT);
  const form = useFormCheck(bankAccountInput, account);
  const request = usePinRequest(
    (pin) => requestBankChange(account, pin),
    () => {
      setAccount(NO_ACCOUNT);
      form.reset();
    },
  );
  const change = latestChange(kyc.data, 'bank_change');
  const mayChange = kyc.data !== undefined && change?.status !== 'pending';
  return (
    <Screen
      header={<Header title={t('profile.bankAccount')} />}
      footer={
        mayChange && (
          <Button
            label={t('profile.sendForReview')}
            busy={request.busy}
            onPress={() => form.attempt() && request.start()}
          />
        )
      }
    >
      {link && <LinkCard link={link} />}
      <Loaded query={kyc}>
        {({ mandate }) => (
          <>
            {mandate?.atsStatus === 'requested' && link?.atsStatus === 'active' && (
              <LinkCard link={mandate} />
            )}
            {mandate?.atsStatus === 'failed' && mayChange && (
              <Banner
                tone="loss"
                message={t('kyc.linkFailedWhy', { account: mandate.accountMasked })}
                action={{ label: t('kyc.retryLink'), onPress: () => retry.mutate() }}
              />
            )}
            <ChangeReview change={change} />
          </>
        )}
      </Loaded>
      <FailureBanner error={retry.error ?? request.error} />
      {mayChange && (
        <>
          <Section title={t('profile.changeBank')}>
            <Text tone="ink-quiet">{t('profile.changeNeedsReview')}</Text>
          </Section>
          <BankAccountFields value={account} onChange={setAccount} errorOf={form.errorOf} />
        </>
      )}
      <LeaveGuard when={mayChange && account.accountNumber !== ''} />
      <ConfirmationSheet request={request} summary={t('profile.changeBank')} />
    </Screen>
  );
}
