import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { IconButton } from '@/components/ui';
import { useT } from '@/i18n';
import { setPreferences, usePreferences } from '@/stores/preferences';

export function BalanceToggle() {
  const t = useT();
  const hidden = usePreferences((state) => state.hideBalances);
  return (
    <IconButton
      variant="plain"
      tone="ink-quiet"
      icon={hidden ? EyeSlashIcon : EyeIcon}
      label={t(hidden ? 'home.showBalances' : 'home.hideBalances')}
      onPress={() => setPreferences({ hideBalances: !hidden })}
    />
  );
}
