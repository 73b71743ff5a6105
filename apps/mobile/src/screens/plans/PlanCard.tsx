import type { RoboPlan } from '@sft/contract';
import { formatDate } from '@sft/domain';
import { View } from 'react-native';
import { Change, useMoneyText } from '@/components/finance';
import { Figure, Tap, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { PlanStatusBadge } from './PlanStatusBadge';

export function PlanCard({ plan }: { plan: RoboPlan }) {
  const t = useT();
  const language = useLanguage();
  const money = useMoneyText();
  const navigation = useAppNavigation();
  return (
    <Tap
      className="gap-1 rounded-panel bg-well p-4"
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
    >
      <View className="flex-row items-center justify-between gap-item">
        <Text variant="row" className="flex-1">
          {plan.name[language]}
        </Text>
        <PlanStatusBadge plan={plan} />
      </View>
      <Figure size="tile" fit>
        {money(plan.status === 'closed' ? plan.returnedThb : plan.valueThb, 'THB')}
      </Figure>
      <Change
        value={plan.gainThb}
        base={plan.contributedThb}
        amount={money(plan.gainThb, 'THB', { signed: true })}
      />
      {plan.status === 'active' && !plan.closing && (
        <Text variant="note" tone="ink-quiet">
          {`${t('plans.nextRebalance')} ${formatDate(plan.nextRebalance, language)}`}
        </Text>
      )}
    </Tap>
  );
}
