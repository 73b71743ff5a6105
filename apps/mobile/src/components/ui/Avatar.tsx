import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from './Text';

const sizes = {
  medium: { circle: 'h-11 w-11', variant: 'row' },
  large: { circle: 'h-24 w-24', variant: 'title' },
} as const;

/** Some Thai vowels are written before their consonant, and are no initial. */
const initialOf = (text: string) => /[A-Z0-9ก-ฮ฿$]/.exec(text.toUpperCase())?.[0] ?? '';

export function Avatar({ text, size = 'medium' }: { text: string; size?: keyof typeof sizes }) {
  const { circle, variant } = sizes[size];
  return (
    <View aria-hidden className={clsx('items-center justify-center rounded-pill bg-well', circle)}>
      <Text variant={variant} tone="ink-soft" allowFontScaling={false}>
        {initialOf(text)}
      </Text>
    </View>
  );
}
