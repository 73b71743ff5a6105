import type { RoboPlan } from '@sft/contract';
import { Badge } from '@/components/ui';
import { useT } from '@/i18n';

const TONES = { active: 'gain', paused: 'caution', closing: 'caution', closed: 'neutral' } as const;

export function PlanStatusBadge({ plan }: { plan: RoboPlan }) {
  const t = useT();
  const state = plan.closing ? 'closing' : plan.status;
  return <Badge tone={TONES[state]} label={t(`plans.status_${state}`)} />;
}
