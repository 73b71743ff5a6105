import { clsx } from 'clsx';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { statusTones, type StatusTone } from './status-tones';
import { Tap } from './Tap';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export interface Action {
  label: string;
  onPress: () => void;
}

const icons: Record<StatusTone, IconGlyph> = {
  neutral: InfoIcon,
  link: InfoIcon,
  gain: CheckCircleIcon,
  caution: WarningIcon,
  loss: WarningCircleIcon,
};

interface BannerProps {
  tone?: StatusTone;
  title?: string;
  message?: string;
  icon?: IconGlyph;
  action?: Action;
  className?: string;
  testID?: string;
}

export function Banner(props: BannerProps) {
  const { tone = 'neutral', title, message, icon = icons[tone], action, className, testID } = props;
  const { fill, ink } = statusTones[tone];
  const isWarning = tone === 'loss' || tone === 'caution';
  useAnnouncement(isWarning ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      role={tone === 'loss' ? 'alert' : 'status'}
      aria-live="polite"
      testID={testID}
      className={clsx('flex-row gap-2.5 rounded-panel px-4 py-3', fill, className)}
    >
      <View className="pt-px">
        <Icon icon={icon} tone={ink} size={18} weight="fill" />
      </View>
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" tone={ink}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="note" tone="ink-soft">
            {message}
          </Text>
        ) : null}
        {action && (
          <Tap className="-mb-3 -mt-1.5 flex-row items-center gap-1" onPress={action.onPress}>
            <Text variant="label" className="shrink underline">
              {action.label}
            </Text>
            <Icon icon={CaretRightIcon} size={12} weight="bold" />
          </Tap>
        )}
      </View>
    </View>
  );
}
