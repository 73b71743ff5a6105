import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Action } from './Banner';
import { Tap } from './Tap';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: Action;
  className?: string;
  children?: ReactNode;
}

export function Section({ title, action, className, children }: SectionProps) {
  return (
    <View className={clsx('gap-1', className)}>
      <View className="min-h-tap flex-row items-center justify-between gap-item">
        <Text variant="section" role="heading" className="shrink">
          {title}
        </Text>
        {action && (
          <Tap className="min-w-tap items-end justify-center" onPress={action.onPress}>
            <Text variant="label" tone="link">
              {action.label}
            </Text>
          </Tap>
        )}
      </View>
      {children}
    </View>
  );
}

export function Panel({ className, ...rest }: ViewProps) {
  return <View className={clsx('rounded-panel bg-well p-4', className)} {...rest} />;
}
