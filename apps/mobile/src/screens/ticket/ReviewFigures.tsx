import {
  expectedSettlementDate,
  formatDate,
  type OrderDraft,
  type OrderEstimate,
} from '@sft/domain';
import { View } from 'react-native';
import { formatUnitPrice } from '@/components/finance';
import { DetailRow, Panel, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { costLines, exchangeLines, holdLine, totalLine, type Line } from './estimate-lines';
import type { TicketFacts } from './use-order-facts';

const rowOf = ({ id, label, value, words }: Line) => (
  <DetailRow key={id} testID={`line-${id}`} figure={!words} label={label} value={value} />
);

export function ReviewFigures(props: {
  draft: OrderDraft;
  estimate: OrderEstimate;
  facts: TicketFacts;
}) {
  const { draft, estimate, facts } = props;
  const t = useT();
  const language = useLanguage();
  const estimated = { ...props, t, language };
  const total = totalLine(estimated);
  const hold = holdLine(estimated);
  const { protectionPrice } = estimate;

  const smallPrint = [
    t(`ticket.about_${draft.type}`),
    protectionPrice &&
      t('ticket.aboutProtection', {
        price: formatUnitPrice(protectionPrice, facts.instrument.currency),
      }),
    hold && t('ticket.aboutHold'),
    estimate.fxRate && t('ticket.aboutExchange'),
  ].filter(Boolean);

  return (
    <>
      <Panel className="rounded-sheet py-2">
        {costLines(estimated)
          .filter(({ id }) => id !== 'valueThb')
          .map(rowOf)}
        <View className="my-1 h-px bg-rule" />
        <DetailRow strong figure testID="line-total" label={total.label} value={total.value} />
        {hold && rowOf(hold)}
      </Panel>
      <Panel className="rounded-sheet py-2">
        <DetailRow label={t('orders.type')} value={t(`orders.type_${draft.type}`)} />
        {exchangeLines(estimated).map(rowOf)}
        <DetailRow
          label={t('ticket.settlementDate')}
          value={formatDate(expectedSettlementDate(estimate, facts), language)}
        />
      </Panel>
      <Text variant="fine" tone="ink-quiet">
        {smallPrint.join(' ')}
      </Text>
    </>
  );
}
