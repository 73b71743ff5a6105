import { View } from 'react-native';
import { Button, Text, type Action } from '@/components/ui';

export function ListCaption({ text, action }: { text: string; action?: Action }) {
  return (
    <View className="min-h-tap flex-row items-center gap-item">
      <Text variant="note" tone="ink-quiet" aria-live="polite" className="flex-1 py-2">
        {text}
      </Text>
      {action && <Button variant="text" size="small" className="-mr-4" {...action} />}
    </View>
  );
}
