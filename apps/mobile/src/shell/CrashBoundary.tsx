import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { queryClient } from '@/api/cache';
import { EmptyState } from '@/components/ui';
import { useT } from '@/i18n';
import { useIsOnline } from '@/stores/connection';

function Crashed({ header, onRestart }: { header?: ReactNode; onRestart: () => void }) {
  const t = useT();
  const online = useIsOnline();
  const { top } = useSafeAreaInsets();

  function restart() {
    // The cause may be a saved reply, which would only be read again. Offline it is all there is.
    if (online) queryClient.removeQueries({ type: 'inactive' });
    onRestart();
  }

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top }}>
      {header}
      <View role="alert" className="flex-1 justify-center">
        <EmptyState
          drawing="problem"
          title={t('ui.crashTitle')}
          message={t('ui.crashMessage')}
          action={{ label: t('ui.retry'), onPress: restart }}
        />
      </View>
    </View>
  );
}

/** A screen that throws leaves a way back in, not a blank page. */
export class CrashBoundary extends Component<{ header?: ReactNode; children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    const { header, children } = this.props;
    if (!this.state.crashed) return children;
    return <Crashed header={header} onRestart={() => this.setState({ crashed: false })} />;
  }
}
