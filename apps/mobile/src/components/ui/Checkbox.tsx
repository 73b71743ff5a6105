import { clsx } from 'clsx';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps) {
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      className="flex-row gap-item py-2.5"
      haptic
      onPress={() => onChange(!checked)}
    >
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center rounded-[7px] border-2',
          checked ? 'border-action bg-action' : 'border-edge',
        )}
      >
        {checked && <Icon icon={CheckIcon} tone="on-action" size={15} weight="bold" />}
      </View>
      <Text className="flex-1">{label}</Text>
    </Tap>
  );
}
