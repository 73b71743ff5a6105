import type { Transfer } from '@sft/contract';
import { formatDateTime, formatMoney, formatPrice } from '@sft/domain';
import { clsx } from 'clsx';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { View } from 'react-native';
import { isWaiting, useTransfer } from '@/api/hooks/cash';
import { referenceOf } from '@/components/finance';
import {
  Button,
  DetailRow,
  Figure,
  Header,
  Icon,
  Loaded,
  Panel,
  Screen,
  statusTones,
  Text,
} from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation, useGoBack, useParams } from '@/navigation/hooks';
import { STATUS_TONES } from './transfer-look';

const ICONS = {
  requested: HourglassMediumIcon,
  processing: HourglassMediumIcon,
  done: CheckIcon,
  failed: WarningIcon,
};

function Outcome({ transfer }: { transfer: Transfer }) {
  const t = useT();
  const language = useLanguage();
  const {
    id,
    direction,
    amount,
    currency,
    status,
    failureReason,
    conversion,
    createdAt,
    finishedAt,
  } = transfer;
  const { fill, ink } = statusTones[STATUS_TONES[status]];
  const explanation =
    status === 'failed'
      ? t(`cash.failed_${failureReason ?? 'refused'}`)
      : t(`cash.${isWaiting(transfer) ? 'waiting' : 'done'}_${direction}`);
  return (
    <>
      <View className="items-center gap-1 py-6">
        <View className={clsx('mb-3 h-20 w-20 items-center justify-center rounded-pill', fill)}>
          <Icon icon={ICONS[status]} tone={ink} size={36} weight="bold" />
        </View>
        <Figure fit size="price" className="text-center">
          {formatMoney(amount, currency)}
        </Figure>
        <Text
          variant="sheet-title"
          aria-live="polite"
          className="text-center"
          testID="transfer-state"
        >
          {t(`cash.status_${status}`)}
        </Text>
        <Text tone="ink-quiet" className="max-w-80 text-center">
          {explanation}
        </Text>
      </View>
      <Panel className="py-2">
        {conversion && status !== 'failed' && (
          <>
            <DetailRow
              figure
              strong
              label={t('cash.youGet')}
              value={formatMoney(conversion.proceeds, conversion.currency)}
            />
            <DetailRow figure label={t('cash.rate')} value={formatPrice(conversion.rateThb)} />
          </>
        )}
        <DetailRow label={t('cash.requestedAt')} value={formatDateTime(createdAt, language)} />
        {finishedAt && (
          <DetailRow label={t('cash.finishedAt')} value={formatDateTime(finishedAt, language)} />
        )}
        <DetailRow figure label={t('cash.reference')} value={referenceOf(id)} />
      </Panel>
    </>
  );
}

export function TransferStatusScreen() {
  const t = useT();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const query = useTransfer(useParams<'TransferStatus'>().transferId);
  const transfer = query.data;

  function tryAgain({ direction, currency }: Transfer) {
    if (direction === 'convert') navigation.replace('Convert', { currency });
    else navigation.replace('Transfer', { direction, currency });
  }

  return (
    <Screen
      header={<Header leading="close" title={transfer && t(`cash.kind_${transfer.direction}`)} />}
      onRefresh={query.refetch}
      footer={
        transfer?.status === 'failed' ? (
          <Button label={t('ui.retry')} onPress={() => tryAgain(transfer)} />
        ) : (
          <Button
            label={t(transfer?.status === 'done' ? 'ui.done' : 'cash.gotIt')}
            onPress={goBack}
          />
        )
      }
    >
      <Loaded query={query}>{(loaded) => <Outcome transfer={loaded} />}</Loaded>
    </Screen>
  );
}
