import type { Transfer } from '@sft/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMoneyGate } from '@/api/hooks/money-gate';
import { ConfirmationSheet, type ConfirmedRequest } from '@/components/confirmation';
import { GateBanner } from '@/components/finance';
import {
  Button,
  FailureBanner,
  Figure,
  Header,
  Panel,
  Screen,
  Text,
  useBackKey,
} from '@/components/ui';
import { useT } from '@/i18n';

interface ReviewStepProps {
  direction: Transfer['direction'];
  amount: string;
  note: string;
  request: ConfirmedRequest;
  onBack: () => void;
  /** Takes the place of confirming, when these terms can no longer be had. */
  instead?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function ReviewStep({
  direction,
  amount,
  note,
  request,
  onBack,
  instead,
  children,
}: ReviewStepProps) {
  const t = useT();
  const block = useMoneyGate('transfer');
  const kind = t(`cash.kind_${direction}`);
  const action = (!request.busy && instead) || {
    label: t(`cash.confirm_${direction}`),
    onPress: request.start,
  };

  function back() {
    if (request.busy) return;
    request.clearError();
    onBack();
  }
  useBackKey(true, back);

  return (
    <Screen
      header={<Header title={t('cash.review')} onBack={back} />}
      footer={
        <>
          <FailureBanner error={request.error} />
          <Button {...action} busy={request.busy} disabled={block !== null} />
        </>
      }
    >
      <GateBanner block={block} />
      <View className="py-4">
        <Text tone="ink-quiet">{kind}</Text>
        <Figure fit size="hero">
          {amount}
        </Figure>
      </View>
      <Panel className="py-2">{children}</Panel>
      <Text variant="note" tone="ink-quiet">
        {note}
      </Text>
      <ConfirmationSheet request={request} summary={`${kind} ${amount}`} />
    </Screen>
  );
}
