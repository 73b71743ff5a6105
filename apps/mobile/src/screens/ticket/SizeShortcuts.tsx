import { View } from 'react-native';
import { Chip, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { availableLine } from './estimate-lines';
import type { TicketForm } from './use-ticket-form';

/** What is free to use, beside the shortcuts that take a share of it. */
export function SizeShortcuts({ form }: { form: TicketForm }) {
  const t = useT();
  const { side } = form.draft;
  const { label, value } = availableLine(side, form.facts, t);
  const shares = [
    ['0.25', '25%'],
    ['0.5', '50%'],
    ['1', t(`ticket.most_${side}`)],
  ] as const;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <View accessible className="grow" testID="ticket-available">
        <Text variant="fine" tone="ink-quiet">
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </View>
      <View className="flex-row gap-1.5">
        {shares.map(([share, name]) => (
          <Chip key={share} label={name} onPress={() => form.takeShare(share)} />
        ))}
      </View>
    </View>
  );
}
