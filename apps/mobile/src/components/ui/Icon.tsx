import type { ColorName } from '@sft/tokens';
import type { HouseIcon } from 'phosphor-react-native/src/icons/House';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme';

/** Any Phosphor icon. */
export type IconGlyph = typeof HouseIcon;
export type IconWeight = ComponentProps<IconGlyph>['weight'];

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
