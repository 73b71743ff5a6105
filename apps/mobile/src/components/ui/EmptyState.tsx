import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Drawing, type DrawingName } from './Drawing';
import { Text } from './Text';

interface EmptyStateProps {
  drawing: DrawingName;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({ drawing, title, message, action, secondaryAction }: EmptyStateProps) {
  return (
    <View className="items-center gap-4 px-4 py-8">
      <Drawing name={drawing} />
      <View className="max-w-80 gap-1">
        <Text variant="section" role="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="ink-quiet" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <View className="flex-row flex-wrap justify-center gap-2">
          <Button size="small" {...action} />
          {secondaryAction && <Button size="small" variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}
