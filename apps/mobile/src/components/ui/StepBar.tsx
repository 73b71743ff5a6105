import { clsx } from 'clsx';
import { View } from 'react-native';

interface StepBarProps {
  count: number;
  filled: number;
  label: string;
  className?: string;
}

export function StepBar({ count, filled, label, className }: StepBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={filled}
      className={clsx('flex-row gap-1', className)}
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className={clsx('h-1 flex-1 rounded-pill', index < filled ? 'bg-brand' : 'bg-edge/30')}
        />
      ))}
    </View>
  );
}
