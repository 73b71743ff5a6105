import { useDrawerStatus } from '@react-navigation/drawer';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { NewspaperIcon } from 'phosphor-react-native/src/icons/Newspaper';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '@/api/hooks/me';
import { useUnreadCount } from '@/api/hooks/notifications';
import { SimulatedBadge } from '@/components/finance';
import { Avatar, Badge, ListRow, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { settings } from '@/settings';
import { Wordmark } from '@/shell/Logo';
import { useAppNavigation } from './hooks';

const entries = [
  { screen: 'Cash', icon: WalletIcon, label: 'navigation.cash' },
  { screen: 'Insights', icon: NewspaperIcon, label: 'navigation.insights' },
  { screen: 'Notifications', icon: BellIcon, label: 'navigation.notifications' },
  { screen: 'Profile', icon: UserCircleIcon, label: 'navigation.profile' },
] as const;

export function DrawerMenu({ close }: { close: () => void }) {
  const t = useT();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const open = useDrawerStatus() === 'open';
  const user = useMe().data;
  const unread = useUnreadCount();
  const name = user?.name || t('navigation.newInvestor');
  return (
    <ScrollView
      aria-hidden={!open}
      contentContainerClassName="grow gap-6 px-5"
      contentContainerStyle={{ paddingTop: insets.top + 24, paddingBottom: insets.bottom + 24 }}
    >
      <View className="gap-item">
        <Avatar text={name} />
        <View>
          <Text variant="sheet-title">{name}</Text>
          {user?.riskLevel ? (
            <Text variant="note" tone="ink-quiet">
              {t('navigation.riskLevel', { level: user.riskLevel })}
            </Text>
          ) : null}
        </View>
      </View>
      <View className="grow">
        {entries.map(({ screen, icon, label }) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(label)}
            // A closed drawer is only moved aside, and would still take the keyboard's focus.
            tabIndex={open ? 0 : -1}
            trailing={
              screen === 'Notifications' && unread > 0 ? (
                <Badge tone="link" label={unread > 99 ? '99+' : String(unread)} />
              ) : undefined
            }
            onPress={() => {
              close();
              navigation.navigate(screen);
            }}
          />
        ))}
      </View>
      <View className="gap-2">
        <Wordmark />
        <SimulatedBadge />
        <Text variant="fine" tone="ink-quiet">
          {t('navigation.version', { version: settings.version })}
        </Text>
      </View>
    </ScrollView>
  );
}
