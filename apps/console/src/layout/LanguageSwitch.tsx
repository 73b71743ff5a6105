import { useLanguage, useT } from '../i18n';
import { usePreferences } from '../stores/preferences';
import { Choice } from '../ui/Choice';

export function LanguageSwitch() {
  const t = useT();
  return (
    <Choice
      label={t('console.language')}
      value={useLanguage()}
      onChange={(language) => usePreferences.setState({ language })}
      options={[
        { value: 'th', label: t('console.ownNameTh') },
        { value: 'en', label: t('console.ownNameEn') },
      ]}
    />
  );
}
