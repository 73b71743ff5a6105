import type { Language } from '@sft/messages';

export function instrumentName(
  { name, nameTh }: { name: string; nameTh: string | null },
  language: Language,
): string {
  return (language === 'th' && nameTh) || name;
}
