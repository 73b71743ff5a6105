import { CURRENCY_SIGNS, formatQuantity, type Refusal } from '@sft/domain';
import { View } from 'react-native';
import { Keypad } from '@/components/keypad';
import { useT, type Translate } from '@/i18n';
import { entryOf, sizeDecimals, steppedPrice, steppedSize, type Direction } from './entry';
import { EntryField } from './EntryField';
import type { EntryFields as Fields, FieldName } from './use-entry-fields';
import type { TicketFacts } from './use-order-facts';

const FIELD_AT_FAULT: Partial<Record<string, FieldName>> = {
  quantity: 'size',
  amount: 'size',
  limitPrice: 'price',
};

function sizeLabel(t: Translate, facts: TicketFacts): string {
  const { assetClass, symbol, lotSize } = facts.instrument;
  const entry = entryOf(facts);
  if (entry !== 'quantity') return t(`ticket.size_${entry}`);
  if (assetClass === 'crypto') return t('ticket.size_coins', { symbol });
  return t(lotSize > 1 ? 'ticket.size_lots' : 'ticket.size_shares', {
    lot: formatQuantity(String(lotSize)),
  });
}

interface EntryFieldsProps {
  facts: TicketFacts;
  fields: Fields;
  hasPrice: boolean;
  refusal: Refusal | null;
  /** Takes the place of the size's usual label. */
  sizeName?: string;
}

export function EntryFields({ facts, fields, hasPrice, refusal, sizeName }: EntryFieldsProps) {
  const t = useT();
  const entry = entryOf(facts);
  const sign = CURRENCY_SIGNS[facts.instrument.currency];
  const atFault = refusal?.code === 'required' ? undefined : FIELD_AT_FAULT[refusal?.field ?? ''];

  const propsOf = (name: FieldName) => ({
    text: fields[name].text,
    active: fields.active === name,
    invalid: atFault === name,
    onFocus: () => fields.focus(name),
    testID: `ticket-${name}`,
  });
  const stepsOf = (name: FieldName, stepped: typeof steppedSize) => ({
    down: t(`ticket.${name}Down`),
    up: t(`ticket.${name}Up`),
    onStep(direction: Direction) {
      fields.focus(name);
      fields[name].set(stepped(fields[name].text, direction, facts));
    },
  });

  return (
    <View className="gap-2">
      <EntryField
        {...propsOf('size')}
        label={sizeName ?? sizeLabel(t, facts)}
        prefix={entry === 'quantity' ? '' : sign}
        large={!hasPrice}
        steps={entry === 'amount' ? undefined : stepsOf('size', steppedSize)}
      />
      {hasPrice && (
        <EntryField
          {...propsOf('price')}
          label={t(entry === 'face_value' ? 'ticket.bondPrice' : 'ticket.limitPrice')}
          prefix={sign}
          steps={stepsOf('price', steppedPrice)}
        />
      )}
    </View>
  );
}

export function EntryKeypad(props: { facts: TicketFacts; fields: Fields; disabled?: boolean }) {
  const { facts, fields, disabled } = props;
  const { active } = fields;
  const decimal = active === 'price' || sizeDecimals(facts) > 0;
  return <Keypad compact decimal={decimal} disabled={disabled} onKey={fields[active].press} />;
}
