import { CURRENCY_SIGNS, formatQuantity } from '@sft/domain';
import { View } from 'react-native';
import { Keypad } from '@/components/keypad';
import { useT, type Translate } from '@/i18n';
import { entryOf, sizeDecimals, steppedPrice, steppedSize, type Direction } from './entry';
import { EntryField } from './EntryField';
import { factsNow, type SteadyFacts } from './facts';
import type { EntryFields as Fields, FieldName } from './use-entry-fields';

function sizeLabel(t: Translate, facts: SteadyFacts): string {
  const { assetClass, symbol, lotSize } = facts.instrument;
  const entry = entryOf(facts);
  if (entry !== 'quantity') return t(`ticket.size_${entry}`);
  if (assetClass === 'crypto') return t('ticket.size_coins', { symbol });
  return t(lotSize > 1 ? 'ticket.size_lots' : 'ticket.size_shares', {
    lot: formatQuantity(String(lotSize)),
  });
}

interface EntryFieldsProps {
  facts: SteadyFacts;
  fields: Fields;
  hasPrice: boolean;
  atFault: FieldName | null;
  /** Takes the place of the size's usual label. */
  sizeName?: string;
}

export function EntryFields({ facts, fields, hasPrice, atFault, sizeName }: EntryFieldsProps) {
  const t = useT();
  const entry = entryOf(facts);
  const sign = CURRENCY_SIGNS[facts.instrument.currency];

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
      fields[name].set(stepped(fields[name].text, direction, factsNow(facts)));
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

export function EntryKeypad(props: { facts: SteadyFacts; fields: Fields; disabled?: boolean }) {
  const { facts, fields, disabled } = props;
  const { active } = fields;
  const decimal = active === 'price' || sizeDecimals(facts) > 0;
  return <Keypad compact decimal={decimal} disabled={disabled} onKey={fields[active].press} />;
}
