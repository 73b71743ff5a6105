import { ApiFailure } from '@sft/client';
import { View } from 'react-native';
import { useFailureText, useT } from '@/i18n';
import { useGoBack } from '@/navigation/use-go-back';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './use-announcement';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const t = useT();
  const goBack = useGoBack();
  const reason = useFailureText()(error);
  const isMissing = error instanceof ApiFailure && error.status === 404;
  useAnnouncement(reason);
  return (
    <View aria-live="polite">
      {isMissing ? (
        <EmptyState
          drawing="search"
          title={reason}
          action={{ label: t('ui.goBack'), onPress: goBack }}
        />
      ) : (
        <EmptyState
          drawing="problem"
          title={t('ui.loadFailed')}
          message={reason}
          action={{ label: t('ui.retry'), onPress: () => void onRetry() }}
        />
      )}
    </View>
  );
}
