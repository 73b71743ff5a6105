import { VibrateIcon } from 'phosphor-react-native/src/icons/Vibrate';
import { Platform, View } from 'react-native';
import { Section, Segmented, SwitchRow, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { setPreferences, usePreferences } from '@/stores/preferences';

const LANGUAGES = ['th', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function PreferencesSection() {
  const t = useT();
  const preferences = usePreferences();
  return (
    <Section title={t('profile.preferences')}>
      <View className="gap-1.5 pb-2">
        <Text variant="label" tone="ink-soft">
          {t('profile.language')}
        </Text>
        <Segmented
          label={t('profile.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`profile.language_${value}`) }))}
          value={preferences.language}
          onChange={(language) => setPreferences({ language })}
        />
        <Text variant="label" tone="ink-soft" className="mt-2">
          {t('profile.theme')}
        </Text>
        <Segmented
          label={t('profile.theme')}
          options={THEMES.map((value) => ({ value, label: t(`profile.theme_${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => setPreferences({ theme })}
        />
      </View>
      {Platform.OS !== 'web' && (
        <SwitchRow
          icon={VibrateIcon}
          title={t('profile.haptics')}
          value={preferences.haptics}
          onChange={(haptics) => setPreferences({ haptics })}
        />
      )}
    </Section>
  );
}
