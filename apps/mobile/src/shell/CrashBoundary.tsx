import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { useT } from '@/i18n';

function Crashed({ onRestart }: { onRestart: () => void }) {
  const t = useT();
  return (
    <View className="flex-1 justify-center">
      <EmptyState
        drawing="problem"
        title={t('ui.crashTitle')}
        message={t('ui.crashMessage')}
        action={{ label: t('ui.retry'), onPress: onRestart }}
      />
    </View>
  );
}

/** A screen that throws leaves a way back in, not a blank page. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRestart={() => this.setState({ crashed: false })} />;
  }
}
