import type { CashBalance, CashCurrency } from '@sft/contract';
import { dec, formatDate, ZERO } from '@sft/domain';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { useMoneyText } from '@/components/finance';
import { Banner, DetailRow, Figure, Panel, Tap, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';

interface BalancesProps {
  balances: Record<CashCurrency, CashBalance>;
  currency: CashCurrency;
  onCurrency: (currency: CashCurrency) => void;
}

function Breakdown({ balance }: { balance: CashBalance }) {
  const t = useT();
  const money = useMoneyText();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { currency, available, onHold, heldForTransfers, withdrawable, unsettled } = balance;
  return (
    <Panel className="py-2">
      <DetailRow
        figure
        testID="can-buy"
        label={t('cash.canBuy')}
        value={money(available, currency)}
      />
      <DetailRow
        figure
        testID="held-for-orders"
        label={t('cash.heldForOrders')}
        value={money(dec(onHold).minus(heldForTransfers), currency)}
        onPress={() => navigation.navigate('HeldOrders', { currency })}
      />
      {ZERO.lt(heldForTransfers) && (
        <DetailRow
          figure
          testID="held-for-bank"
          label={t('cash.heldForTransfers')}
          value={money(heldForTransfers, currency)}
        />
      )}
      {unsettled.map(({ date, amount }) => (
        <DetailRow
          key={date}
          figure
          label={t('cash.proceedsOn', { date: formatDate(date, language) })}
          value={money(amount, currency)}
        />
      ))}
      <DetailRow
        figure
        testID="withdrawable"
        label={t('cash.withdrawable')}
        value={money(withdrawable, currency)}
      />
    </Panel>
  );
}

export function Balances({ balances, currency, onCurrency }: BalancesProps) {
  const t = useT();
  const money = useMoneyText();
  const both = [balances.THB, balances.USD];
  return (
    <View className="gap-item">
      {both
        .filter(({ owed }) => ZERO.lt(owed))
        .map((balance) => (
          <Banner
            key={balance.currency}
            tone="loss"
            title={t('cash.owedTitle', { amount: money(balance.owed, balance.currency) })}
            message={t('cash.owedMessage')}
          />
        ))}
      <View role="radiogroup" aria-label={t('cash.currency')} className="flex-row gap-item">
        {both.map((balance) => {
          const chosen = balance.currency === currency;
          const tone = chosen ? 'on-action' : 'ink';
          return (
            <Tap
              key={balance.currency}
              role="radio"
              aria-checked={chosen}
              onPress={() => onCurrency(balance.currency)}
              className={clsx(
                'flex-1 justify-between gap-6 rounded-sheet p-4',
                chosen ? 'bg-action' : 'bg-well',
              )}
            >
              <Text variant="label" tone={tone}>
                {t(`cash.${balance.currency}`)}
              </Text>
              <Figure fit size="tile" tone={tone}>
                {money(dec(balance.available).plus(balance.onHold), balance.currency)}
              </Figure>
            </Tap>
          );
        })}
      </View>
      <Breakdown balance={balances[currency]} />
    </View>
  );
}
