import { clsx } from 'clsx';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface ListRowProps extends Omit<TapProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  leading?: ReactNode;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  danger?: boolean;
  /** Cuts title and subtitle to a line each, for long lists. */
  clamp?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, trailing, danger, clamp, className, ...rest } = props;
  const tone = danger ? 'loss' : 'ink';
  const numberOfLines = clamp ? 1 : undefined;
  const rowClass = clsx('flex-row items-center gap-item border-b border-rule py-3', className);
  const content = (
    <>
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded-pill bg-well">
          <Icon icon={icon} tone={tone} size={20} />
        </View>
      )}
      {leading}
      <View className="flex-1">
        <Text variant="row" tone={tone} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="note" tone="ink-quiet" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (rest.onPress && <Icon icon={CaretRightIcon} tone="ink-quiet" size={16} />)}
    </>
  );
  return rest.onPress ? (
    <Tap className={rowClass} {...rest}>
      {content}
    </Tap>
  ) : (
    <View className={rowClass} testID={rest.testID}>
      {content}
    </View>
  );
}
