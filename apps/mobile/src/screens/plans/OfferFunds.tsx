import type { PlanOffer } from '@sft/contract';
import { dec, formatPercent, formatRate } from '@sft/domain';
import { instrumentName } from '@/components/finance';
import { Figure, ListRow, Section } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { FundDot, WeightBar } from './WeightBar';

export function OfferFunds({ funds }: Pick<PlanOffer, 'funds'>) {
  const t = useT();
  const language = useLanguage();
  return (
    <Section title={t('plans.funds')}>
      <WeightBar percents={funds.map(({ targetPercent }) => targetPercent)} />
      {funds.map((fund, index) => {
        const name = instrumentName(fund, language);
        const rate = formatRate(fund.feeRate);
        return (
          <ListRow
            key={fund.instrumentId}
            leading={<FundDot index={index} />}
            title={fund.symbol}
            subtitle={dec(fund.feeRate).eq(0) ? name : t('plans.fundFee', { name, rate })}
            trailing={<Figure>{formatPercent(fund.targetPercent, { decimals: 1 })}</Figure>}
          />
        );
      })}
    </Section>
  );
}
