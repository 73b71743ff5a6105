import { sliceColors } from '@sft/tokens';
import { View } from 'react-native';

const colorOfFund = (index: number) => sliceColors[index % sliceColors.length];

/** A plan's mix at a glance. The rows beside it give the same in words. */
export function WeightBar({ percents }: { percents: readonly string[] }) {
  return (
    <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-pill bg-rule">
      {percents.map(
        (percent, index) =>
          Number(percent) > 0 && (
            <View
              key={index}
              style={{ flex: Number(percent), backgroundColor: colorOfFund(index) }}
            />
          ),
      )}
    </View>
  );
}

export function FundDot({ index }: { index: number }) {
  return (
    <View className="h-2.5 w-2.5 rounded-pill" style={{ backgroundColor: colorOfFund(index) }} />
  );
}
