import { DrawerActions } from '@react-navigation/native';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { ListIcon } from 'phosphor-react-native/src/icons/List';
import type { ReactNode } from 'react';
import { useUnreadCount } from '@/api/hooks/notifications';
import { Header, IconButton } from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation } from './hooks';

export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  const t = useT();
  const navigation = useAppNavigation();
  const count = useUnreadCount();
  return (
    <Header
      leading="none"
      title={title}
      actions={
        <>
          {actions}
          <IconButton
            icon={BellIcon}
            dot={count > 0}
            label={t(count > 0 ? 'navigation.notificationsUnread' : 'navigation.notifications', {
              count,
            })}
            onPress={() => navigation.navigate('Notifications')}
          />
        </>
      }
    >
      <IconButton
        icon={ListIcon}
        label={t('navigation.openMenu')}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    </Header>
  );
}
