import { estimateOrder, type OrderDraft } from '@sft/domain';
import { View } from 'react-native';
import { useLanguage, useT } from '@/i18n';
import { entryLines, totalLines } from './estimate-lines';
import { useLive, type SteadyFacts } from './facts';
import { SumLine, Totals } from './SumLine';

interface SumsProps {
  draft: OrderDraft;
  facts: SteadyFacts;
}

export function EntryCosts({ draft, facts: steady }: SumsProps) {
  const t = useT();
  const language = useLanguage();
  const lines = useLive(steady, (facts) =>
    entryLines(estimateOrder(draft, facts), { draft, facts, t, language }),
  );
  return (
    <View className="-mb-3 mt-auto">
      {lines.map((line) => (
        <SumLine key={line.id} {...line} />
      ))}
    </View>
  );
}

export function EntryTotals({ draft, facts: steady }: SumsProps) {
  const t = useT();
  const lines = useLive(steady, (facts) => totalLines(estimateOrder(draft, facts), draft.side, t));
  return <Totals lines={lines} />;
}
