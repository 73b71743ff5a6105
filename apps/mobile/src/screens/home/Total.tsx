import type { Portfolio } from '@sft/contract';
import { View } from 'react-native';
import { BalanceToggle, Change, SimulatedBadge, useMoneyText } from '@/components/finance';
import { Figure, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { useMovement } from './live-value';

function LiveTotal({ portfolio }: { portfolio: Portfolio }) {
  const t = useT();
  const money = useMoneyText();
  const { thb, stale } = useMovement(portfolio.holdings, portfolio.asOf);
  const total = thb.plus(portfolio.totalThb);
  const dayChange = thb.plus(portfolio.dayChangeThb);
  return (
    <>
      <Figure fit size="hero" testID="portfolio-total">
        {money(total, 'THB')}
      </Figure>
      <View accessible className="flex-row flex-wrap items-center gap-x-2 pt-1">
        <Change
          testID="portfolio-day-change"
          size="row"
          value={dayChange}
          base={total.minus(dayChange)}
          amount={money(dayChange, 'THB', { signed: true })}
          stale={stale}
        />
        <Text tone="ink-quiet">{t(stale ? 'home.todayDelayed' : 'home.today')}</Text>
      </View>
    </>
  );
}

export function Total({ portfolio }: { portfolio: Portfolio }) {
  const t = useT();
  return (
    <View className="-mt-2">
      <View className="flex-row items-center">
        <Text tone="ink-quiet" className="shrink">
          {t('home.total')}
        </Text>
        <BalanceToggle />
        <View className="grow" />
        <SimulatedBadge />
      </View>
      <LiveTotal portfolio={portfolio} />
    </View>
  );
}
