import type { MessageKey } from '@sft/messages';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { MoneyBlock } from '@/api/hooks/money-gate';
import { Banner, type StatusTone } from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';

/** A block with an action is settled in Onboarding. */
const looks: Record<MoneyBlock, { tone: StatusTone; action?: MessageKey }> = {
  offline: { tone: 'caution' },
  suspended: { tone: 'loss' },
  rooted: { tone: 'loss' },
  kyc_draft: { tone: 'link', action: 'gate.continue' },
  kyc_pending: { tone: 'caution', action: 'gate.seeStatus' },
  kyc_rejected: { tone: 'loss', action: 'gate.correct' },
  bank_requested: { tone: 'caution', action: 'gate.seeStatus' },
  bank_failed: { tone: 'loss', action: 'gate.correct' },
};

export function GateBanner({ block, className }: { block: MoneyBlock | null; className?: string }) {
  const t = useT();
  const navigation = useAppNavigation();
  if (!block) return null;
  const { tone, action } = looks[block];
  return (
    <Banner
      testID="gate-banner"
      className={className}
      tone={tone}
      icon={block === 'offline' ? WifiSlashIcon : undefined}
      title={t(`gate.${block}`)}
      message={t(`gate.${block}_why`)}
      action={action && { label: t(action), onPress: () => navigation.navigate('Onboarding') }}
    />
  );
}
