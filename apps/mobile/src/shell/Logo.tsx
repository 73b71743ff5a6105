import { palettes } from '@sft/tokens';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '@/components/ui';
import { useT } from '@/i18n';
import { SEEDLING_PATH } from './logo-path';

export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={28} fill={palettes.light.brand} />
        <Path d={SEEDLING_PATH} fill={palettes.light.page} />
      </Svg>
    </View>
  );
}

export function Wordmark() {
  return (
    <View className="shrink flex-row items-center gap-2">
      <Logo size={32} />
      <Text variant="section" className="shrink" maxFontSizeMultiplier={1.2}>
        {useT()('ui.appName')}
      </Text>
    </View>
  );
}
