import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Figure } from './Figure';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text, type Tone } from './Text';

interface DetailRowProps {
  label: string;
  value: ReactNode;
  /** Sets a text value in the mono. */
  figure?: boolean;
  tone?: Tone;
  /** For a total. */
  strong?: boolean;
  onPress?: () => void;
  testID?: string;
}

const ROW = 'flex-row items-center justify-between gap-item py-2';

export function DetailRow({ label, value, figure, tone, strong, onPress, testID }: DetailRowProps) {
  const content = (
    <>
      <Text
        variant={strong ? 'row' : 'prose'}
        tone={strong ? 'ink' : 'ink-quiet'}
        className="shrink"
      >
        {label}
      </Text>
      <View className="max-w-[70%] flex-row items-center gap-1">
        {typeof value !== 'string' ? (
          value
        ) : figure ? (
          <Figure tone={tone} className="shrink text-right">
            {value}
          </Figure>
        ) : (
          <Text variant="row" tone={tone} className="shrink text-right">
            {value}
          </Text>
        )}
        {onPress && <Icon icon={CaretRightIcon} tone="ink-quiet" size={14} />}
      </View>
    </>
  );
  return onPress ? (
    <Tap className={ROW} onPress={onPress} testID={testID}>
      {content}
    </Tap>
  ) : (
    <View accessible className={ROW} testID={testID}>
      {content}
    </View>
  );
}
