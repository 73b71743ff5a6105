import { formatDateTime, type DateLike } from '@sft/domain';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { Banner } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useIsOnline } from '@/stores/connection';

/** Shows while offline. `asOf` is when the figures on the screen were last true. */
export function ConnectionBanner({ asOf, className }: { asOf?: DateLike; className?: string }) {
  const t = useT();
  const language = useLanguage();
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="caution"
      icon={WifiSlashIcon}
      className={className}
      title={
        asOf ? t('gate.offlineAsOf', { time: formatDateTime(asOf, language) }) : t('gate.offline')
      }
      message={t('gate.offline_why')}
    />
  );
}
