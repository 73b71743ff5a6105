import { Banner } from '@/components/ui';
import { useFailureText } from '@/i18n';

export function FailureBanner({ error }: { error: unknown }) {
  const failureText = useFailureText();
  return error ? <Banner tone="loss" message={failureText(error)} /> : null;
}
