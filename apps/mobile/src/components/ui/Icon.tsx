import type { ColorName } from '@sft/tokens';
import type { Icon as IconGlyph, IconWeight } from 'phosphor-react-native';
import { View } from 'react-native';
import { usePalette } from '@/theme';

export type { IconGlyph };

interface IconProps {
  icon: IconGlyph;
  tone?: ColorName;
  size?: number;
  weight?: IconWeight;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, tone = 'ink', size = 24, weight = 'regular' }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={usePalette()[tone]} size={size} weight={weight} />
    </View>
  );
}
