import type { CashCurrency } from '@sft/contract';
import { CURRENCY_SIGNS, formatNumber, ZERO } from '@sft/domain';
import { View } from 'react-native';
import { useMoneyGate } from '@/api/hooks/money-gate';
import { GateBanner } from '@/components/finance';
import { AmountDisplay, Keypad } from '@/components/keypad';
import { Button, Chip, FailureBanner, Header, Screen, Segmented } from '@/components/ui';
import { useFailureText, useT } from '@/i18n';
import type { CashAmount } from './use-cash-amount';

const CURRENCIES = ['THB', 'USD'] as const;
const QUICK_AMOUNTS = { THB: ['1000', '5000', '10000'], USD: ['100', '500', '1000'] };

interface AmountStepProps {
  title: string;
  subtitle?: string;
  amount: CashAmount;
  nameOf: (currency: CashCurrency) => string;
  above?: string;
  below?: string;
  failure?: Error | null;
  next: { label: string; busy?: boolean; onPress: (value: string) => void };
}

export function AmountStep({
  title,
  subtitle,
  amount,
  nameOf,
  above,
  below,
  failure,
  next,
}: AmountStepProps) {
  const t = useT();
  const failureText = useFailureText();
  const block = useMoneyGate('transfer');
  const { currency, typed, withdrawable, refusal, value } = amount;
  const sign = CURRENCY_SIGNS[currency];
  return (
    <Screen
      header={<Header leading="close" title={title} subtitle={subtitle} />}
      footer={
        <>
          <FailureBanner error={failure} />
          <Button
            label={next.label}
            busy={next.busy}
            disabled={!value || block !== null}
            onPress={() => value && next.onPress(value)}
          />
        </>
      }
    >
      <GateBanner block={block} />
      <Segmented
        label={t('cash.currency')}
        value={currency}
        onChange={amount.setCurrency}
        options={CURRENCIES.map((option) => ({ value: option, label: nameOf(option) }))}
      />
      <View className="grow justify-center">
        <AmountDisplay
          text={typed.text}
          prefix={sign}
          label={above}
          unit={below}
          error={refusal && failureText(refusal)}
        />
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {QUICK_AMOUNTS[currency].map((quick) => (
          <Chip
            key={quick}
            label={sign + formatNumber(quick, 0)}
            onPress={() => typed.set(quick)}
          />
        ))}
        {withdrawable && (
          <Chip
            label={t('cash.all')}
            disabled={ZERO.eq(withdrawable)}
            onPress={() => typed.set(withdrawable)}
          />
        )}
      </View>
      <Keypad decimal onKey={typed.press} />
    </Screen>
  );
}
