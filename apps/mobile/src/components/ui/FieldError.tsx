import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="assertive" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={WarningCircleIcon} tone="loss" size={16} weight="fill" />
      </View>
      <Text variant="note" tone="loss" className="shrink">
        {message}
      </Text>
    </View>
  );
}
