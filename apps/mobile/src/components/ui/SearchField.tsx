import { clsx } from 'clsx';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useState } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchField({ label, value, onChangeText, className }: SearchFieldProps) {
  const t = useT();
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={clsx(
        'min-h-12 flex-row items-center gap-2 rounded-pill border bg-well pl-4 pr-0.5',
        focused ? 'border-action' : 'border-well',
        className,
      )}
    >
      <Icon icon={MagnifyingGlassIcon} tone="ink-quiet" size={20} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          tone="ink-quiet"
          weight="fill"
          icon={XCircleIcon}
          label={t('ui.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
