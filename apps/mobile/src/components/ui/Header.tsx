import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { useGoBack } from '@/navigation/use-go-back';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  leading?: 'back' | 'close' | 'none';
  onBack?: () => void;
  actions?: ReactNode;
  /** Stands before the title. */
  children?: ReactNode;
}

export function Header(props: HeaderProps) {
  const { title, subtitle, leading = 'back', onBack, actions, children } = props;
  const t = useT();
  const goBack = useGoBack();
  return (
    <View className="min-h-16 flex-row items-center gap-item px-gutter py-2">
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'back' ? ArrowLeftIcon : XIcon}
          label={t(leading === 'back' ? 'ui.back' : 'ui.close')}
          onPress={onBack ?? goBack}
        />
      )}
      {children}
      <View className="flex-1">
        {title ? (
          <Text
            variant="section"
            role="heading"
            numberOfLines={subtitle ? 1 : 2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="fine" tone="ink-quiet" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <View className="flex-row items-center gap-2">{actions}</View> : null}
    </View>
  );
}
