import type { InsightStatus } from '@sft/contract';
import { useT } from '../../i18n';
import { Badge } from '../../ui/Badge';

const TONES = { draft: 'neutral', published: 'gain', withdrawn: 'loss' } as const;

export function StatusBadge({ status }: { status: InsightStatus }) {
  const t = useT();
  return <Badge tone={TONES[status]}>{t(`console.piece_${status}`)}</Badge>;
}
