import { formatDate } from '@sft/domain';
import { Text } from '@/components/ui';
import { useLanguage } from '@/i18n';

/** Shows above the first row of each Bangkok day. */
export function DayHeading({ at, previousAt }: { at: string; previousAt?: string }) {
  const language = useLanguage();
  const day = formatDate(at, language);
  if (previousAt && formatDate(previousAt, language) === day) return null;
  return (
    <Text variant="label" tone="ink-quiet" role="heading" className="pt-4">
      {day}
    </Text>
  );
}
