import type { CashAccount, Holding } from '@sft/contract';
import { CURRENCY_SIGNS, sumOf } from '@sft/domain';
import { quantityText } from '@sft/messages';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Change, useMoneyText } from '@/components/finance';
import { Avatar, Figure, ListRow, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { usePreferences } from '@/stores/preferences';
import { useMovement } from './live-value';
import { colorOfSlice, nameOfSlice, type Slice } from './slices';

interface GroupHeadingProps {
  slice: Slice;
  valueThb: string;
  holdings: readonly Holding[];
  valuedAt: string;
}

export function GroupHeading({ slice, valueThb, holdings, valuedAt }: GroupHeadingProps) {
  const t = useT();
  const money = useMoneyText();
  const { thb } = useMovement(holdings, valuedAt);
  return (
    <View accessible role="heading" className="flex-row items-center gap-2 pb-1 pt-7">
      <View className="h-2.5 w-2.5 rounded-pill" style={{ backgroundColor: colorOfSlice[slice] }} />
      <Text variant="section" className="flex-1">
        {t(nameOfSlice(slice))}
      </Text>
      <Figure tone="ink-quiet">{money(thb.plus(valueThb), 'THB')}</Figure>
    </View>
  );
}

interface HoldingRowProps {
  holding: Holding;
  valuedAt: string;
  onPress?: () => void;
}

function LiveValue({ holding, valuedAt }: HoldingRowProps) {
  const t = useT();
  const money = useMoneyText();
  const { thb, stale } = useMovement(
    useMemo(() => [holding], [holding]),
    valuedAt,
  );
  return (
    <View className="items-end">
      <Figure tone={stale ? 'ink-quiet' : 'ink'}>
        {money(thb.plus(holding.marketValueThb), 'THB')}
      </Figure>
      <View className="flex-row items-center gap-1.5">
        <Text variant="fine" tone="ink-quiet">
          {t(stale ? 'terms.delayed' : 'home.sinceBought')}
        </Text>
        <Change value={thb.plus(holding.gainThb)} base={holding.costThb} stale={stale} />
      </View>
    </View>
  );
}

export function HoldingRow({ holding, valuedAt, onPress }: HoldingRowProps) {
  const t = useT();
  const hidden = usePreferences((state) => state.hideBalances);
  return (
    <ListRow
      clamp
      leading={<Avatar text={holding.symbol} />}
      title={holding.symbol}
      subtitle={hidden ? undefined : quantityText(t, holding, holding.quantity)}
      trailing={<LiveValue holding={holding} valuedAt={valuedAt} />}
      onPress={onPress}
    />
  );
}

export function CashRow({ account, onPress }: { account: CashAccount; onPress?: () => void }) {
  const t = useT();
  const money = useMoneyText();
  const { currency, available, onHold, owed, valueThb } = account;
  const balance = sumOf([available, onHold]).minus(owed);
  return (
    <ListRow
      leading={<Avatar text={CURRENCY_SIGNS[currency]} />}
      title={t(`home.cash_${currency}`)}
      subtitle={currency === 'THB' ? undefined : money(balance, currency)}
      trailing={<Figure>{money(valueThb, 'THB')}</Figure>}
      onPress={onPress}
    />
  );
}

export function PlanCashRow({ valueThb }: { valueThb: string }) {
  const title = useT()('home.planCash');
  const money = useMoneyText();
  return (
    <ListRow
      leading={<Avatar text={title} />}
      title={title}
      trailing={<Figure>{money(valueThb, 'THB')}</Figure>}
    />
  );
}
