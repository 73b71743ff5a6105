import { useFailureText } from '@/i18n';
import { Banner } from './Banner';

export function FailureBanner({ error }: { error: unknown }) {
  const failureText = useFailureText();
  return error ? <Banner tone="loss" message={failureText(error)} /> : null;
}
