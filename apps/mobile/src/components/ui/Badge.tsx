import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { statusTones, type StatusTone } from './status-tones';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  icon?: IconGlyph;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps) {
  const { fill, ink } = statusTones[tone];
  return (
    // The outer row keeps the pill from stretching, whichever way its parent runs.
    <View className={clsx('shrink flex-row', className)}>
      <View className={clsx('shrink flex-row items-center gap-1 rounded-pill px-2.5 py-0.5', fill)}>
        {icon && <Icon icon={icon} tone={ink} size={13} weight="bold" />}
        <Text variant="tag" tone={ink} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
