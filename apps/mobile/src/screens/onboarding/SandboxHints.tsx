import { formatNationalId, nationalIdCheckDigit } from '@sft/domain';
import { FlaskIcon } from 'phosphor-react-native/src/icons/Flask';
import { Banner } from '@/components/ui';
import { useT } from '@/i18n';
import { useIsSimulated } from '@/stores/connection';

function madeUpNationalId(): string {
  const body = `1${Array.from({ length: 11 }, () => Math.floor(Math.random() * 10)).join('')}`;
  return formatNationalId(body + nationalIdCheckDigit(body));
}

/** Nobody should have to give a sandbox their real ID to get past the check digit. */
export function MadeUpIdHint({ onUse }: { onUse: (nationalId: string) => void }) {
  const t = useT();
  if (!useIsSimulated()) return null;
  const action = { label: t('onboarding.useMadeUpId'), onPress: () => onUse(madeUpNationalId()) };
  return (
    <Banner tone="link" icon={FlaskIcon} message={t('onboarding.sandboxDetails')} action={action} />
  );
}

export function SelfReviewHint() {
  const t = useT();
  if (!useIsSimulated()) return null;
  return <Banner tone="link" icon={FlaskIcon} message={t('onboarding.sandboxReview')} />;
}
