import type { Alert } from '@sft/contract';
import { formatDateTime } from '@sft/domain';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { View } from 'react-native';
import { useAlerts, useRemoveAlert } from '@/api/hooks/alerts';
import { alertText } from '@/components/finance';
import {
  Avatar,
  Badge,
  EmptyState,
  Header,
  IconButton,
  PagedList,
  Screen,
  Tap,
  Text,
  useFailureToast,
} from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation, useOpenTab } from '@/navigation/hooks';

function AlertRow({ alert, onRemove }: { alert: Alert; onRemove: () => void }) {
  const t = useT();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { instrument, instrumentId, active, firedAt } = alert;
  const { symbol } = instrument;
  const condition = alertText(t, alert);
  return (
    <View className="flex-row items-center border-b border-rule">
      <Tap
        className="flex-1 flex-row items-center gap-item py-3"
        onPress={() => navigation.navigate('Instrument', { instrumentId })}
      >
        <Avatar text={symbol} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="row" numberOfLines={1} className="flex-1">
              {symbol}
            </Text>
            <Badge
              tone={active ? 'gain' : 'neutral'}
              label={t(active ? 'notifications.alertActive' : 'notifications.alertInactive')}
            />
          </View>
          <Text variant="note" tone="ink-quiet">
            {condition}
          </Text>
          {firedAt ? (
            <Text variant="fine" tone="ink-quiet">
              {t('notifications.alertFired', { time: formatDateTime(firedAt, language) })}
            </Text>
          ) : null}
        </View>
      </Tap>
      <IconButton
        variant="plain"
        tone="ink-quiet"
        className="-mr-2"
        icon={TrashIcon}
        label={t('notifications.removeAlert', { symbol, condition })}
        onPress={onRemove}
      />
    </View>
  );
}

export function AlertsScreen() {
  const t = useT();
  const onError = useFailureToast();
  const openTab = useOpenTab();
  const removal = useRemoveAlert();
  const remove = ({ id }: Alert) => removal.mutate(id, { onError });
  return (
    <Screen scroll={false} header={<Header title={t('notifications.alerts')} />}>
      <PagedList
        query={useAlerts()}
        keyOf={({ id }) => id}
        renderItem={(alert) => <AlertRow alert={alert} onRemove={() => remove(alert)} />}
        empty={
          <EmptyState
            drawing="inbox"
            title={t('notifications.noAlerts')}
            message={t('notifications.noAlertsHint')}
            action={{ label: t('notifications.findInstrument'), onPress: () => openTab('Explore') }}
          />
        }
      />
    </Screen>
  );
}
