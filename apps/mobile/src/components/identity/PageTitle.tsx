import { View } from 'react-native';
import { Text } from '@/components/ui';

export function PageTitle({ title, hint }: { title: string; hint?: string }) {
  return (
    <View className="gap-1 py-2">
      <Text variant="sheet-title">{title}</Text>
      {hint ? <Text tone="ink-quiet">{hint}</Text> : null}
    </View>
  );
}
