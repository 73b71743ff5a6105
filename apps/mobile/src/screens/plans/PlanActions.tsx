import type { RoboPlan } from '@sft/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { refreshMoney } from '@/api/cache';
import { useMoneyGate } from '@/api/hooks/money-gate';
import { closePlan, useSetPlanPaused } from '@/api/hooks/plans';
import { ConfirmationSheet, useConfirmation } from '@/components/confirmation';
import { GateBanner } from '@/components/finance';
import { Button, ConfirmSheet, FailureBanner } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';

export function PlanActions({ plan }: { plan: RoboPlan }) {
  const t = useT();
  const language = useLanguage();
  const block = useMoneyGate('trade');
  const setPaused = useSetPlanPaused(plan.id);
  const [isAsking, setAsking] = useState(false);
  const closing = useConfirmation({
    send: (confirmation) => closePlan(plan.id, confirmation),
    onDone: () => void refreshMoney(),
  });
  const isActive = plan.status === 'active';

  return (
    <>
      <GateBanner block={block} />
      <FailureBanner error={closing.error ?? setPaused.error} />
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="secondary"
          label={t('plans.close')}
          disabled={block !== null}
          busy={closing.busy}
          onPress={() => setAsking(true)}
        />
        <Button
          className="flex-1"
          variant={isActive ? 'secondary' : 'primary'}
          label={t(isActive ? 'plans.pause' : 'plans.resume')}
          disabled={block === 'offline'}
          busy={setPaused.isPending}
          onPress={() => setPaused.mutate(isActive)}
        />
      </View>
      <ConfirmSheet
        danger
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t('plans.closeTitle')}
        message={t('plans.closeMessage')}
        confirmLabel={t('plans.closeConfirm')}
        onConfirm={() => {
          setAsking(false);
          closing.start();
        }}
      />
      <ConfirmationSheet
        request={closing}
        summary={t('plans.closeSummary', { name: plan.name[language] })}
      />
    </>
  );
}
