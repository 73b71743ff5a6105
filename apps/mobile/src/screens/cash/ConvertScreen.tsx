import { ApiFailure } from '@sft/client';
import type { ConversionQuote } from '@sft/contract';
import { dec, formatMoney, formatPrice, truncate } from '@sft/domain';
import { createConversion, useConversionQuote } from '@/api/hooks/cash';
import { useRates } from '@/api/hooks/rates';
import { serverNow } from '@/api/server-clock';
import { useMoneyRequest } from '@/components/confirmation';
import { DetailRow } from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation, useParams } from '@/navigation/hooks';
import { useSecondsUntil } from '@/shell/use-seconds-until';
import { AmountStep } from './AmountStep';
import { ReviewStep } from './ReviewStep';
import { useCashAmount } from './use-cash-amount';

const serverNowMs = () => serverNow().getTime();

interface QuoteReviewProps {
  quote: ConversionQuote;
  onBack: () => void;
  onRenew: () => void;
}

function QuoteReview({ quote, onBack, onRenew }: QuoteReviewProps) {
  const t = useT();
  const navigation = useAppNavigation();
  const seconds = useSecondsUntil(Date.parse(quote.expiresAt), serverNowMs);
  const request = useMoneyRequest({
    kind: 'conversion',
    send: ({ confirmation, key }) =>
      createConversion({ key, body: { quoteId: quote.id, confirmation } }),
    onDone: ({ id }) => navigation.replace('TransferStatus', { transferId: id }),
  });
  const { error } = request;
  const expired = seconds <= 0 || (error instanceof ApiFailure && error.code === 'quote_expired');
  const paid = formatMoney(quote.amount, quote.currency);
  return (
    <ReviewStep
      direction="convert"
      amount={paid}
      note={expired ? t('refusal.quote_expired') : t('cash.rateHolds', { seconds })}
      instead={expired ? { label: t('cash.newRate'), onPress: onRenew } : undefined}
      request={request}
      onBack={onBack}
    >
      <DetailRow figure label={t('cash.youPay')} value={paid} />
      <DetailRow figure label={t('cash.rate')} value={formatPrice(quote.rateThb)} />
      <DetailRow
        figure
        strong
        label={t('cash.youGet')}
        value={formatMoney(quote.proceeds, quote.proceedsCurrency)}
      />
    </ReviewStep>
  );
}

export function ConvertScreen() {
  const t = useT();
  const amount = useCashAmount({ leaving: true, initial: useParams<'Convert'>()?.currency });
  const { currency, withdrawable, value } = amount;
  const rate = useRates().data?.find((item) => item.currency === 'USD')?.rateThb;
  const quoting = useConversionQuote();

  if (quoting.data) {
    return (
      <QuoteReview
        quote={quoting.data}
        onBack={quoting.reset}
        onRenew={() => quoting.mutate(quoting.variables)}
      />
    );
  }

  function estimateAt(rateThb: string) {
    const sold = dec(value ?? '0');
    const bought = currency === 'THB' ? sold.div(rateThb) : sold.times(rateThb);
    const proceeds = formatMoney(truncate(bought, 2), currency === 'THB' ? 'USD' : 'THB');
    return t('cash.indicative', { amount: proceeds, rate: formatPrice(rateThb) });
  }
  const stillAsked = quoting.variables?.amount === value && quoting.variables.currency === currency;

  return (
    <AmountStep
      title={t('cash.convert')}
      amount={amount}
      nameOf={(option) => t(`cash.sell_${option}`)}
      above={withdrawable && t('cash.canConvert', { amount: formatMoney(withdrawable, currency) })}
      below={rate && !amount.refusal ? estimateAt(rate) : undefined}
      failure={stillAsked ? quoting.error : null}
      next={{
        label: t('cash.getRate'),
        busy: quoting.isPending,
        onPress: (sold) => quoting.mutate({ currency, amount: sold }),
      }}
    />
  );
}
