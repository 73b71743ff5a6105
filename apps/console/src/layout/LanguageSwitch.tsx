import { useLanguage, useT } from '../i18n';
import { usePreferences } from '../stores/preferences';
import { LanguageChoice } from '../ui/LanguageChoice';

export function LanguageSwitch() {
  const t = useT();
  return (
    <LanguageChoice
      label={t('console.language')}
      value={useLanguage()}
      onChange={(language) => usePreferences.setState({ language })}
    />
  );
}
