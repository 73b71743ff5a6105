import { estimateOrder, formatUnitPrice, formatWeekdayTime, type OrderDraft } from '@sft/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { Banner, DetailRow, Panel, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import {
  costLines,
  holdsExtra,
  termLines,
  totalLines,
  type Line,
  type Wording,
} from './estimate-lines';
import { useLive, type SteadyFacts } from './facts';

function reviewOf(wording: Wording) {
  const { draft, facts, t, language } = wording;
  const estimate = estimateOrder(draft, facts);
  if (!estimate) return null;
  const { protectionPrice, queuedUntil } = estimate;
  const neverExpires = draft.type === 'limit' && facts.instrument.assetClass === 'crypto';
  const smallPrint = [
    t(neverExpires ? 'ticket.aboutLastingLimit' : `ticket.about_${draft.type}`),
    protectionPrice &&
      t('ticket.aboutProtection', {
        price: formatUnitPrice(protectionPrice, facts.instrument.currency),
      }),
    holdsExtra(estimate) && t('ticket.aboutHold'),
    estimate.fxRate && t('ticket.aboutExchange'),
  ];
  return {
    sendTime: queuedUntil && formatWeekdayTime(queuedUntil, language),
    costs: costLines(estimate, wording),
    totals: totalLines(estimate, draft.side, t),
    terms: termLines(estimate, wording),
    smallPrint: smallPrint.filter(Boolean).join(' '),
  };
}

const Row = memo(function Row({ id, words, ...line }: Line) {
  return <DetailRow testID={`line-${id}`} figure={!words} {...line} />;
});

const rowOf = (line: Line) => <Row key={line.id} {...line} />;

export function ReviewFigures({ draft, facts: steady }: { draft: OrderDraft; facts: SteadyFacts }) {
  const t = useT();
  const language = useLanguage();
  const review = useLive(steady, (facts) => reviewOf({ draft, facts, t, language }));
  if (!review) return null;
  return (
    <>
      {review.sendTime && (
        <Banner
          tone="link"
          title={t('orders.state_queued')}
          message={t('orders.why_queued', { time: review.sendTime })}
        />
      )}
      <Panel className="rounded-sheet py-2">
        {review.costs.map(rowOf)}
        <View className="my-1 h-px bg-rule" />
        {review.totals.map(rowOf)}
      </Panel>
      <Panel className="rounded-sheet py-2">{review.terms.map(rowOf)}</Panel>
      <Text variant="fine" tone="ink-quiet">
        {review.smallPrint}
      </Text>
    </>
  );
}
