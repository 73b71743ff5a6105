import type { Language } from '@sft/contract';
import { useT } from '../i18n';
import { Choice } from './Choice';

interface LanguageChoiceProps {
  label: string;
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageChoice(props: LanguageChoiceProps) {
  const t = useT();
  return (
    <Choice
      {...props}
      options={[
        { value: 'th', label: t('console.ownNameTh') },
        { value: 'en', label: t('console.ownNameEn') },
      ]}
    />
  );
}
