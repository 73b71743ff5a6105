import type { OrderFilter } from '@sft/contract';
import { ASSET_CLASSES } from '@sft/domain';
import { View } from 'react-native';
import { sideOptions } from '@/components/trading';
import { Button, Chip, Sheet, Text, type Option } from '@/components/ui';
import { useT } from '@/i18n';

export type Narrowing = Pick<OrderFilter, 'side' | 'class'>;

interface OrderFilterSheetProps {
  open: boolean;
  onClose: () => void;
  value: Narrowing;
  onChange: (value: Narrowing) => void;
}

export function OrderFilterSheet({ open, onClose, value, onChange }: OrderFilterSheetProps) {
  const t = useT();
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('orders.filter')}
      footer={<Button label={t('ui.done')} onPress={onClose} />}
    >
      <Choice
        label={t('orders.side')}
        options={sideOptions(t)}
        value={value.side}
        onChange={(side) => onChange({ ...value, side })}
      />
      <Choice
        label={t('instrument.assetClass')}
        options={ASSET_CLASSES.map((name) => ({ value: name, label: t(`terms.class_${name}`) }))}
        value={value.class}
        onChange={(assetClass) => onChange({ ...value, class: assetClass })}
      />
    </Sheet>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const t = useT();
  return (
    <View>
      <Text variant="label" tone="ink-quiet">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {[{ value: undefined, label: t('orders.show_all') }, ...options].map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
