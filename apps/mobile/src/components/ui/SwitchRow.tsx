import { clsx } from 'clsx';
import { View } from 'react-native';
import type { IconGlyph } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  hint?: string;
  icon?: IconGlyph;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ title, hint, icon, value, onChange, disabled }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-label={title}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      title={title}
      subtitle={hint}
      icon={icon}
      haptic
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={clsx(
            'w-[52px] rounded-pill p-[3px]',
            value ? 'items-end bg-brand' : 'items-start bg-edge',
            disabled && 'opacity-40',
          )}
        >
          <View className="h-6 w-6 rounded-pill bg-white" />
        </View>
      }
    />
  );
}
