import type { Instrument } from '@sft/contract';
import {
  CLASS_RULES,
  cutOffOf,
  feeRateOf,
  formatDate,
  formatMoney,
  formatRate,
  isFundClass,
  payCurrencyOf,
  ZERO,
} from '@sft/domain';
import { quantityText, type Language, type MessageKey } from '@sft/messages';
import { instrumentName } from '@/components/finance';
import { DetailRow, Section, Text } from '@/components/ui';
import { useLanguage, useT, type Translate } from '@/i18n';

type Row = [name: MessageKey, value: string | null | false];

function rowsOf(instrument: Instrument, t: Translate, language: Language): Row[] {
  const { assetClass, currency, couponRate, couponsPerYear, maturity, minAmount } = instrument;
  const rules = CLASS_RULES[assetClass];
  const local = (name: string | null, nameTh: string | null) =>
    name && instrumentName({ name, nameTh }, language);
  const isFund = isFundClass(assetClass);
  const isRegulatory = rules.feeLine === 'regulatory';
  const feeRate = feeRateOf(instrument);
  const days = instrument.settlementDays ?? rules.settlementDays;
  const cutOff = (side: 'buy' | 'sell') =>
    isFund && t('instrument.bangkokTime', { time: cutOffOf(instrument, side) });

  return [
    ['instrument.name', instrumentName(instrument, language)],
    ['instrument.assetClass', t(`terms.class_${assetClass}`)],
    ['instrument.sector', local(instrument.sector, instrument.sectorTh)],
    ['instrument.fundHouse', local(instrument.fundHouse, instrument.fundHouseTh)],
    ['instrument.taxType', instrument.taxType],
    ['instrument.coupon', couponRate && t('instrument.perYear', { rate: formatRate(couponRate) })],
    ['instrument.couponsPerYear', !!couponsPerYear && String(couponsPerYear)],
    ['instrument.maturity', maturity && formatDate(maturity, language)],
    [
      'instrument.lot',
      rules.quantityDecimals === 0 && quantityText(t, instrument, String(instrument.lotSize)),
    ],
    ['instrument.minimum', minAmount && formatMoney(minAmount, currency)],
    ['instrument.buyCutOff', cutOff('buy')],
    ['instrument.sellCutOff', cutOff('sell')],
    ['instrument.paidFrom', currency !== 'THB' && payCurrencyOf(currency)],
    [isFund ? 'orders.fee' : 'ticket.commission', formatRate(isRegulatory ? ZERO : feeRate)],
    ['ticket.regulatoryFee', isRegulatory && formatRate(feeRate)],
    ['instrument.settlement', days === 0 ? t('instrument.settlesAtOnce') : `T+${days}`],
  ];
}

export function KeyData({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const language = useLanguage();
  return (
    <Section title={t('instrument.keyData')}>
      {rowsOf(instrument, t, language).map(([name, value]) =>
        value ? <DetailRow key={name} label={t(name)} value={value} /> : null,
      )}
      {instrument.simulated && (
        <Text variant="fine" tone="ink-quiet">
          {t('instrument.simulated')}
        </Text>
      )}
    </Section>
  );
}
