import type { Holding, Instrument } from '@sft/contract';
import { dec, formatMoney, formatUnitPrice, valueHolding, ZERO } from '@sft/domain';
import { quantityText } from '@sft/messages';
import { useHolding } from '@/api/hooks/instrument-detail';
import { usePrice } from '@/api/stream';
import { Change } from '@/components/finance';
import { DetailRow, Panel } from '@/components/ui';
import { useT } from '@/i18n';

export function PositionPanel({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const holding = useHolding(instrument.id);
  if (!holding) return null;
  const { quantity, available, inPlans, avgCost, currency } = holding;
  const count = (units: string) => quantityText(t, instrument, units);
  return (
    <Panel className="py-2" testID="position">
      <DetailRow strong label={t('instrument.yourHolding')} value={count(quantity)} />
      {!dec(available).eq(quantity) && (
        <DetailRow label={t('instrument.freeToSell')} value={count(available)} />
      )}
      {ZERO.lt(inPlans) && <DetailRow label={t('instrument.inPlans')} value={count(inPlans)} />}
      <DetailRow
        figure
        label={t('instrument.averageCost')}
        value={formatUnitPrice(avgCost, currency, instrument.assetClass)}
      />
      <LiveValue instrument={instrument} holding={holding} />
    </Panel>
  );
}

function LiveValue({ instrument, holding }: { instrument: Instrument; holding: Holding }) {
  const t = useT();
  const { price, stale } = usePrice(instrument) ?? holding;
  const { marketValue } = valueHolding({ ...holding, price, rateThb: holding.fxRate });
  const gain = marketValue.minus(holding.cost);
  return (
    <>
      <DetailRow
        figure
        label={t('instrument.marketValue')}
        value={formatMoney(marketValue, holding.currency)}
        tone={stale ? 'ink-quiet' : 'ink'}
      />
      <DetailRow
        label={t('instrument.gain')}
        value={
          <Change
            size="row"
            className="shrink text-right"
            value={gain}
            base={holding.cost}
            amount={formatMoney(gain, holding.currency, { signed: true })}
            stale={stale}
          />
        }
      />
    </>
  );
}
