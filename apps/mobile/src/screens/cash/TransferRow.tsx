import type { Transfer } from '@sft/contract';
import { dec, formatTime } from '@sft/domain';
import { View } from 'react-native';
import { useMoneyText } from '@/components/finance';
import { Figure, ListRow, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { DayHeading } from './DayHeading';
import { DIRECTION_ICONS, STATUS_TONES } from './transfer-look';

export function TransferRow({ transfer, previousAt }: { transfer: Transfer; previousAt?: string }) {
  const t = useT();
  const money = useMoneyText();
  const navigation = useAppNavigation();
  const { id, direction, amount, currency, conversion, status, createdAt } = transfer;
  const change = conversion
    ? money(conversion.proceeds, conversion.currency, { signed: true })
    : money(direction === 'deposit' ? amount : dec(amount).neg(), currency, { signed: true });
  const paid = conversion ? ` · ${t('cash.paid', { amount: money(amount, currency) })}` : '';
  return (
    <View>
      <DayHeading at={createdAt} previousAt={previousAt} />
      <ListRow
        testID="transfer-row"
        icon={DIRECTION_ICONS[direction]}
        title={t(`cash.kind_${direction}`)}
        subtitle={formatTime(createdAt) + paid}
        onPress={() => navigation.navigate('TransferStatus', { transferId: id })}
        trailing={
          <View className="items-end">
            <Figure
              tone={status === 'failed' ? 'ink-quiet' : 'ink'}
              className={status === 'failed' ? 'line-through' : undefined}
            >
              {change}
            </Figure>
            <Text variant="note" tone={STATUS_TONES[status]}>
              {t(`cash.status_${status}`)}
            </Text>
          </View>
        }
      />
    </View>
  );
}
