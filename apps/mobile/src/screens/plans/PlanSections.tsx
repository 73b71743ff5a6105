import type { PlanDetail } from '@sft/contract';
import { formatDate, formatPercent, utcMsOfDay } from '@sft/domain';
import { View } from 'react-native';
import { PerformanceChart } from '@/components/charts';
import { Change, instrumentName, useMoneyText } from '@/components/finance';
import { DetailRow, Figure, ListRow, Panel, Section, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { PlanStatusBadge } from './PlanStatusBadge';
import { FundDot, WeightBar } from './WeightBar';

interface PlanProps {
  plan: PlanDetail;
}

export function Headline({ plan }: PlanProps) {
  const t = useT();
  const money = useMoneyText();
  const isClosed = plan.status === 'closed';
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center justify-between gap-item">
        <Text tone="ink-quiet">{t(isClosed ? 'plans.returned' : 'plans.value')}</Text>
        <PlanStatusBadge plan={plan} />
      </View>
      <Figure size="hero" fit testID="plan-value">
        {money(isClosed ? plan.returnedThb : plan.valueThb, 'THB')}
      </Figure>
      <Change
        size="row"
        value={plan.gainThb}
        base={plan.contributedThb}
        amount={money(plan.gainThb, 'THB', { signed: true })}
      />
      <Text variant="fine" tone="ink-quiet">
        {t('plans.gainNote')}
      </Text>
    </View>
  );
}

export function Performance({ plan: { performance, status } }: PlanProps) {
  const t = useT();
  const language = useLanguage();
  const [first, last] = [performance[0], performance.at(-1)];
  if (!first || !last || first === last) {
    return status === 'closed' ? null : (
      <Text variant="note" tone="ink-quiet">
        {t('plans.chartSoon')}
      </Text>
    );
  }
  const points = performance.map(({ day, gainThb }) => ({
    time: utcMsOfDay(day),
    value: Number(gainThb),
  }));
  return (
    <View className="gap-1">
      <PerformanceChart points={points} label={t('plans.chart')} height={150} />
      <View className="flex-row justify-between">
        {[first, last].map(({ day }) => (
          <Text key={day} variant="fine" tone="ink-quiet">
            {formatDate(day, language)}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function Terms({ plan }: PlanProps) {
  const t = useT();
  const language = useLanguage();
  const money = useMoneyText();
  const isLive = plan.status !== 'closed';
  return (
    <Panel className="py-2">
      <DetailRow figure label={t('plans.contributed')} value={money(plan.contributedThb, 'THB')} />
      {isLive && plan.monthlyAmount && (
        <DetailRow
          figure
          label={t('plans.monthlyAmount')}
          value={money(plan.monthlyAmount, 'THB')}
        />
      )}
      {isLive && <DetailRow figure label={t('plans.cash')} value={money(plan.cashThb, 'THB')} />}
      {plan.status === 'active' && !plan.closing && (
        <DetailRow
          label={t('plans.nextRebalance')}
          value={formatDate(plan.nextRebalance, language)}
        />
      )}
    </Panel>
  );
}

export function Allocation({ plan: { allocation } }: PlanProps) {
  const t = useT();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const percent = (value: string) => formatPercent(value, { decimals: 1 });
  return (
    <Section title={t('plans.allocation')}>
      <WeightBar percents={allocation.map((fund) => fund.percent)} />
      {allocation.map((fund, index) => (
        <ListRow
          clamp
          key={fund.instrumentId}
          leading={<FundDot index={index} />}
          title={fund.symbol}
          subtitle={instrumentName(fund, language)}
          onPress={() => navigation.navigate('Instrument', { instrumentId: fund.instrumentId })}
          trailing={
            <View className="items-end">
              <Figure>{percent(fund.percent)}</Figure>
              <Text variant="note" tone="ink-quiet">
                {t('plans.target', { percent: percent(fund.targetPercent) })}
              </Text>
            </View>
          }
        />
      ))}
    </Section>
  );
}

export function History({ plan: { events } }: PlanProps) {
  const t = useT();
  const language = useLanguage();
  const money = useMoneyText();
  return (
    <Section title={t('plans.history')}>
      {events.map(({ kind, at, amount }, index) => (
        <ListRow
          key={events.length - index}
          title={t(`plans.event_${kind}`)}
          subtitle={formatDate(at, language)}
          trailing={
            amount && (
              <Figure tone={kind === 'contribution_missed' ? 'ink-quiet' : 'ink'}>
                {money(amount, 'THB')}
              </Figure>
            )
          }
        />
      ))}
    </Section>
  );
}
