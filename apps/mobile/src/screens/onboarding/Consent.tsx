import type { Disclosure } from '@sft/contract';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { DisclosureBody } from '@/components/disclosure';
import { Button, Checkbox, FieldError, Sheet, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';

interface ConsentProps {
  texts: Disclosure[];
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string;
}

export function Consent({ texts, checked, onChange, error }: ConsentProps) {
  const t = useT();
  const language = useLanguage();
  const [reading, setReading] = useState(false);
  return (
    <View>
      <Checkbox label={t('onboarding.consent')} checked={checked} onChange={onChange} />
      <FieldError message={error} />
      <Button
        variant="text"
        size="small"
        className="ml-5 self-start"
        label={t('onboarding.readConsent')}
        onPress={() => setReading(true)}
      />
      <Sheet open={reading} onClose={() => setReading(false)} title={t('onboarding.consentTitle')}>
        {texts.map((text) => (
          <Fragment key={text.topic}>
            <Text variant="section" role="heading">
              {text.title[language]}
            </Text>
            <DisclosureBody disclosure={text} />
          </Fragment>
        ))}
      </Sheet>
    </View>
  );
}
