import { formatMoney } from '@sft/domain';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Icon, Tap, Text } from '@/components/ui';
import { useT } from '@/i18n';

interface OfferCardProps {
  title: string;
  terms: { riskLevel: number; minAmount: string };
  badge?: string;
  onPress: () => void;
  children: ReactNode;
}

export function OfferCard({ title, terms, badge, onPress, children }: OfferCardProps) {
  const t = useT();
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
            {t('plans.offerTerms', {
              level: terms.riskLevel,
              amount: formatMoney(terms.minAmount, 'THB'),
            })}
          </Text>
        </View>
        <Icon icon={CaretRightIcon} tone="ink-quiet" size={16} />
      </View>
      {children}
    </Tap>
  );
}
