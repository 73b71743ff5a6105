import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Icon, Tap, Text } from '@/components/ui';

interface OfferCardProps {
  title: string;
  subtitle: string;
  badge?: string;
  onPress: () => void;
  children: ReactNode;
}

export function OfferCard({ title, subtitle, badge, onPress, children }: OfferCardProps) {
  return (
    <Tap className="gap-item rounded-panel border border-rule p-4" onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="row" className="shrink">
              {title}
            </Text>
            {badge ? <Badge tone="link" label={badge} /> : null}
          </View>
          <Text variant="note" tone="ink-quiet">
            {subtitle}
          </Text>
        </View>
        <Icon icon={CaretRightIcon} tone="ink-quiet" size={16} />
      </View>
      {children}
    </Tap>
  );
}
