import { clsx } from 'clsx';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { View } from 'react-native';
import { groupTyped } from '@/components/keypad';
import { Figure, IconButton, Tap, Text, useAnnouncement } from '@/components/ui';
import type { Direction } from './entry';

interface EntryFieldProps {
  label: string;
  text: string;
  prefix?: string;
  /** The keypad types into this field. */
  active: boolean;
  invalid: boolean;
  large?: boolean;
  onFocus: () => void;
  steps?: { down: string; up: string; onStep: (direction: Direction) => void };
  testID: string;
}

export function EntryField(props: EntryFieldProps) {
  const { label, text, prefix = '', active, invalid, large, onFocus, steps, testID } = props;
  const shown = prefix + groupTyped(text || '0');
  useAnnouncement(active ? shown : null);
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 rounded-panel border bg-well px-1.5',
        invalid ? 'border-loss' : active ? 'border-ink-soft' : 'border-well',
      )}
    >
      {steps && (
        <IconButton
          icon={MinusIcon}
          variant="plain"
          label={steps.down}
          onPress={() => steps.onStep(-1)}
        />
      )}
      <Tap
        aria-label={`${label}: ${shown}`}
        aria-live="polite"
        className={clsx('flex-1', large ? 'py-4' : 'py-1')}
        onPress={onFocus}
      >
        <Text variant="fine" tone="ink-quiet" className="text-center">
          {label}
        </Text>
        <Figure
          fit
          size={large ? 'hero' : 'key'}
          tone={invalid ? 'loss' : text ? 'ink' : 'ink-quiet'}
          className="text-center"
          testID={testID}
        >
          {shown}
        </Figure>
      </Tap>
      {steps && (
        <IconButton
          icon={PlusIcon}
          variant="plain"
          label={steps.up}
          onPress={() => steps.onStep(1)}
        />
      )}
    </View>
  );
}
