import { formatMoney } from '@sft/domain';
import { useState } from 'react';
import { createTransfer } from '@/api/hooks/cash';
import { useMe } from '@/api/hooks/me';
import { useMoneyRequest } from '@/components/confirmation';
import { bankAccountText } from '@/components/identity';
import { DetailRow } from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation, useParams } from '@/navigation/hooks';
import { AmountStep } from './AmountStep';
import { ReviewStep } from './ReviewStep';
import { useCashAmount } from './use-cash-amount';

export function TransferScreen() {
  const t = useT();
  const navigation = useAppNavigation();
  const params = useParams<'Transfer'>();
  const leaving = params.direction === 'withdraw';
  const direction = leaving ? 'withdraw' : 'deposit';
  const amount = useCashAmount({ leaving, initial: params.currency });
  const { currency, withdrawable } = amount;
  const [reviewed, setReviewed] = useState('');
  const request = useMoneyRequest({
    kind: 'transfer',
    send: ({ confirmation, key }) =>
      createTransfer({ key, body: { direction, amount: reviewed, currency, confirmation } }),
    onDone: ({ id }) => navigation.replace('TransferStatus', { transferId: id }),
  });

  const link = useMe().data?.bankLink;
  const account = link ? bankAccountText(link) : '';
  const wallet = t('cash.wallet', { currency });

  if (!reviewed) {
    return (
      <AmountStep
        title={t(`cash.${direction}`)}
        subtitle={account && t(leaving ? 'cash.toBank' : 'cash.fromBank', { account })}
        amount={amount}
        nameOf={(option) => t(`cash.${option}`)}
        below={withdrawable && t('cash.canLeave', { amount: formatMoney(withdrawable, currency) })}
        next={{ label: t('cash.review'), onPress: setReviewed }}
      />
    );
  }
  return (
    <ReviewStep
      direction={direction}
      amount={formatMoney(reviewed, currency)}
      note={t(`cash.note_${direction}`)}
      request={request}
      onBack={() => setReviewed('')}
    >
      <DetailRow label={t('cash.from')} value={leaving ? wallet : account} />
      <DetailRow label={t('cash.to')} value={leaving ? account : wallet} />
    </ReviewStep>
  );
}
