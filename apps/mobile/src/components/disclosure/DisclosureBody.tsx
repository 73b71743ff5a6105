import type { DisclosureText } from '@sft/contract';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';

export function DisclosureBody({ disclosure }: { disclosure: DisclosureText }) {
  const t = useT();
  const language = useLanguage();
  return (
    <View className="gap-item">
      {disclosure.warning && (
        <View className="flex-row gap-2.5 rounded-panel bg-caution-wash p-4">
          <Icon icon={WarningIcon} tone="caution" size={22} weight="fill" />
          <Text variant="row" className="flex-1">
            {disclosure.warning[language]}
          </Text>
        </View>
      )}
      {disclosure.paragraphs[language].map((paragraph) => (
        <Text key={paragraph} tone="ink-soft">
          {paragraph}
        </Text>
      ))}
      <Text variant="fine" tone="ink-quiet">
        {t('confirm.disclosureVersion', { version: disclosure.version })}
      </Text>
    </View>
  );
}
