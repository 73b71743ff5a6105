import { Badge } from '@/components/ui';
import { useT } from '@/i18n';

/** An instrument's risk, on the regulator's scale of 1 to 8. */
export function RiskBadge({ level }: { level: number | null }) {
  const t = useT();
  if (level === null) return <Badge label={t('terms.riskUnrated')} />;
  const tone = level <= 3 ? 'gain' : level <= 6 ? 'caution' : 'loss';
  return <Badge tone={tone} label={t('terms.risk', { level })} />;
}
