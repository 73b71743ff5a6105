import type { Portfolio } from '@sft/contract';
import { formatPercent } from '@sft/domain';
import { View } from 'react-native';
import { AllocationDonut } from '@/components/charts';
import { Figure, Section, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { colorOfSlice, nameOfSlice } from './slices';

export function Allocation({ portfolio }: { portfolio: Portfolio }) {
  const t = useT();
  const slices = portfolio.allocation.map(({ slice, percent }) => ({
    key: slice,
    value: Number(percent),
    color: colorOfSlice[slice],
    name: t(nameOfSlice(slice)),
    share: formatPercent(percent, { decimals: 1 }),
  }));
  if (portfolio.holdings.length === 0) return null;
  return (
    <Section title={t('home.allocation')}>
      <View className="flex-row items-center gap-5">
        <AllocationDonut slices={slices} label={t('home.allocationChart')} size={128} />
        <View className="flex-1 gap-1.5">
          {slices.map(({ key, color, name, share }) => (
            <View key={key} accessible className="flex-row items-center gap-2">
              <View className="h-2.5 w-2.5 rounded-pill" style={{ backgroundColor: color }} />
              <Text variant="note" tone="ink-soft" className="flex-1">
                {name}
              </Text>
              <Figure size="note">{share}</Figure>
            </View>
          ))}
        </View>
      </View>
    </Section>
  );
}
