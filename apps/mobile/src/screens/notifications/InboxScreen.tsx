import type { Notification } from '@sft/contract';
import { bangkokDay, formatDate, formatTime } from '@sft/domain';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { View } from 'react-native';
import { useMarkRead, useNotifications } from '@/api/hooks/notifications';
import { serverNow } from '@/api/server-clock';
import {
  Button,
  EmptyState,
  Header,
  Icon,
  IconButton,
  PagedList,
  Screen,
  Tap,
  Text,
  useFailureToast,
} from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation, useOpenTab } from '@/navigation/hooks';
import { typeIcons } from './type-icons';
import { useOpenNotification } from './use-open-notification';

function NotificationRow({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}) {
  const t = useT();
  const language = useLanguage();
  const { type, title, body, read, createdAt } = notification;
  const isToday = bangkokDay(new Date(createdAt)) === bangkokDay(serverNow());
  const when = isToday ? formatTime(createdAt) : formatDate(createdAt, language);
  return (
    <Tap
      aria-label={[!read && t('notifications.unreadOne'), title, body, when]
        .filter(Boolean)
        .join(', ')}
      className="flex-row gap-item border-b border-rule py-3.5"
      onPress={onPress}
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-pill ${read ? 'bg-well' : 'bg-link-wash'}`}
      >
        <Icon
          icon={typeIcons[type]}
          size={20}
          tone={read ? 'ink-quiet' : 'link'}
          weight={read ? 'regular' : 'fill'}
        />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant={read ? 'prose' : 'row'}>{title}</Text>
        <Text variant="note" tone="ink-quiet" numberOfLines={3}>
          {body}
        </Text>
      </View>
      <View className="items-end gap-2 pt-1">
        <Text variant="fine" tone="ink-quiet">
          {when}
        </Text>
        {!read && <View className="h-2.5 w-2.5 rounded-pill bg-link" />}
      </View>
    </Tap>
  );
}

function UnreadBar({ count }: { count: number }) {
  const t = useT();
  const onError = useFailureToast();
  const markRead = useMarkRead();
  return (
    <View className="flex-row items-center gap-item">
      <Text variant="note" tone="ink-quiet" className="flex-1">
        {t('notifications.unread', { count: count > 99 ? '99+' : count })}
      </Text>
      <Button
        variant="text"
        size="small"
        className="-mr-4"
        label={t('notifications.markAllRead')}
        busy={markRead.isPending}
        onPress={() => markRead.mutate('all', { onError })}
      />
    </View>
  );
}

export function InboxScreen() {
  const t = useT();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const open = useOpenNotification();
  const query = useNotifications();
  const unread = query.data?.pages[0]?.unread ?? 0;
  const actions = (
    <>
      <IconButton
        icon={BellRingingIcon}
        label={t('notifications.alerts')}
        onPress={() => navigation.navigate('Alerts')}
      />
      <IconButton
        icon={GearIcon}
        label={t('notifications.settings')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </>
  );
  return (
    <Screen
      scroll={false}
      header={<Header title={t('navigation.notifications')} actions={actions} />}
    >
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        renderItem={(item) => <NotificationRow notification={item} onPress={() => open(item)} />}
        header={unread > 0 && <UnreadBar count={unread} />}
        empty={
          <EmptyState
            drawing="inbox"
            title={t('notifications.empty')}
            message={t('notifications.emptyHint')}
            action={{ label: t('notifications.findInstrument'), onPress: () => openTab('Explore') }}
          />
        }
      />
    </Screen>
  );
}
