import { NOTIFICATION_TYPES, type NotificationType } from '@sft/contract';
import { View } from 'react-native';
import { useChangeNotificationSettings, useNotificationSettings } from '@/api/hooks/notifications';
import {
  Header,
  Loaded,
  Screen,
  SkeletonRows,
  SwitchRow,
  Text,
  useFailureToast,
} from '@/components/ui';
import { useT } from '@/i18n';
import { typeIcons } from './type-icons';

function TypeSwitch({ type, saved }: { type: NotificationType; saved: boolean }) {
  const t = useT();
  const onError = useFailureToast();
  const change = useChangeNotificationSettings();
  return (
    <SwitchRow
      icon={typeIcons[type]}
      title={t(`notifications.type_${type}`)}
      hint={t(`notifications.type_${type}_hint`)}
      value={(change.isPending ? change.variables[type] : undefined) ?? saved}
      onChange={(enabled) => change.mutate({ [type]: enabled }, { onError })}
    />
  );
}

export function SettingsScreen() {
  const t = useT();
  return (
    <Screen header={<Header title={t('notifications.settings')} />}>
      <Loaded query={useNotificationSettings()} skeleton={<SkeletonRows count={4} />}>
        {(settings) => (
          <View>
            {NOTIFICATION_TYPES.map((type) => (
              <TypeSwitch key={type} type={type} saved={settings[type]} />
            ))}
          </View>
        )}
      </Loaded>
      <Text variant="note" tone="ink-quiet">
        {t('notifications.whileClosed')}
      </Text>
    </Screen>
  );
}
