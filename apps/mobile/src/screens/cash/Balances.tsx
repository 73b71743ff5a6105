import type { CashBalance, CashCurrency } from '@sft/contract';
import { dec, formatDate, formatMoney, ZERO } from '@sft/domain';
import { clsx } from 'clsx';
import { View } from 'react-native';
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
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { currency, available, onHold, heldForTransfers, withdrawable, unsettled } = balance;
  return (
    <Panel className="py-2">
      <DetailRow
        figure
        testID="can-buy"
        label={t('cash.canBuy')}
        value={formatMoney(available, currency)}
      />
      <DetailRow
        figure
        testID="held-for-orders"
        label={t('cash.heldForOrders')}
        value={formatMoney(dec(onHold).minus(heldForTransfers), currency)}
        onPress={() => navigation.navigate('HeldOrders', { currency })}
      />
      {ZERO.lt(heldForTransfers) && (
        <DetailRow
          figure
          testID="held-for-bank"
          label={t('cash.heldForTransfers')}
          value={formatMoney(heldForTransfers, currency)}
        />
      )}
      {unsettled.map(({ date, amount }) => (
        <DetailRow
          key={date}
          figure
          label={t('cash.proceedsOn', { date: formatDate(date, language) })}
          value={formatMoney(amount, currency)}
        />
      ))}
      <DetailRow
        figure
        testID="withdrawable"
        label={t('cash.withdrawable')}
        value={formatMoney(withdrawable, currency)}
      />
    </Panel>
  );
}

export function Balances({ balances, currency, onCurrency }: BalancesProps) {
  const t = useT();
  const both = [balances.THB, balances.USD];
  return (
    <View className="gap-item">
      {both
        .filter(({ owed }) => ZERO.lt(owed))
        .map((balance) => (
          <Banner
            key={balance.currency}
            tone="loss"
            title={t('cash.owedTitle', { amount: formatMoney(balance.owed, balance.currency) })}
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
                {formatMoney(dec(balance.available).plus(balance.onHold), balance.currency)}
              </Figure>
            </Tap>
          );
        })}
      </View>
      <Breakdown balance={balances[currency]} />
    </View>
  );
}
