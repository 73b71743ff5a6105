import { formatMoney, formatWeekdayTime, orderWarnings, payCurrencyOf } from '@sft/domain';
import { View } from 'react-native';
import { useMoneyGate } from '@/api/hooks/money-gate';
import { quantityText, TradingSigns } from '@/components/trading';
import { Banner, Button, Chip, Screen, Segmented, Text } from '@/components/ui';
import { useFailureText, useLanguage, useT } from '@/i18n';
import { BestPrices } from './BestPrices';
import { EntryFields, EntryKeypad } from './EntryFields';
import { costLines, holdLine, totalLine } from './estimate-lines';
import { FieldObstacle, StandingObstacle } from './Obstacle';
import { SumLine } from './SumLine';
import { TicketHeader } from './TicketHeader';
import type { TicketForm } from './use-ticket-form';

const SIDES = ['buy', 'sell'] as const;

export function TicketEntry({ form, onReview }: { form: TicketForm; onReview: () => void }) {
  const t = useT();
  const language = useLanguage();
  const failureText = useFailureText();
  const block = useMoneyGate('trade');
  const { facts, fields, draft, estimate, obstacle, types } = form;
  const { instrument } = facts;
  const estimated = estimate && { draft, estimate, facts, t, language };
  const hold = estimated && holdLine(estimated);

  return (
    <Screen
      dark
      testID="ticket"
      header={
        <TicketHeader instrument={instrument}>
          <Segmented
            className="w-32"
            label={t('orders.side')}
            options={SIDES.map((value) => ({ value, label: t(`orders.${value}`) }))}
            value={draft.side}
            onChange={form.setSide}
          />
        </TicketHeader>
      }
      footer={
        <>
          <View className="-mt-2 border-t border-rule pt-2">
            <SumLine strong {...totalLine({ draft, estimate, facts, t })} />
            {hold && <SumLine {...hold} />}
          </View>
          <EntryKeypad facts={facts} fields={fields} />
          <Button
            label={t(`ticket.review_${draft.side}`)}
            disabled={block !== null || obstacle !== null}
            onPress={onReview}
          />
        </>
      }
    >
      <View className="-mt-2 grow gap-2">
        <StandingObstacle refusal={obstacle} />
        <TradingSigns instrument={instrument} />
        {types.length > 1 && (
          <Segmented
            label={t('orders.type')}
            options={types.map((value) => ({ value, label: t(`orders.type_${value}`) }))}
            value={draft.type}
            onChange={form.setType}
          />
        )}
        <EntryFields
          facts={facts}
          fields={fields}
          hasPrice={draft.type === 'limit'}
          refusal={obstacle}
          sizeName={form.sellAll ? t('ticket.sellingAll') : undefined}
        />
        <FieldObstacle form={form} />
        {!obstacle &&
          orderWarnings(draft, facts).map((warning) => (
            <Banner key={warning.code} tone="caution" message={failureText(warning)} />
          ))}
        <Shares form={form} />
        <BestPrices instrument={instrument} onPick={form.limitAt} />
        <View className="-mb-2 mt-auto gap-0.5">
          {estimate?.queuedUntil && (
            <SumLine
              words
              id="queued"
              label={t('orders.state_queued')}
              value={formatWeekdayTime(estimate.queuedUntil, language)}
            />
          )}
          {estimated && costLines(estimated).map((line) => <SumLine key={line.id} {...line} />)}
          {!estimate && instrument.minAmount && draft.type === 'amount' && (
            <SumLine
              id="minimum"
              label={t('instrument.minimum')}
              value={formatMoney(instrument.minAmount, instrument.currency)}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}

/** What is free to use, beside the shortcuts that take a share of it. */
function Shares({ form }: { form: TicketForm }) {
  const t = useT();
  const { instrument, balances } = form.facts;
  const { side } = form.draft;
  const shares = [
    ['0.25', '25%'],
    ['0.5', '50%'],
    ['1', t(`ticket.most_${side}`)],
  ] as const;
  return (
    <View className="flex-row items-center gap-1.5">
      <View accessible className="flex-1" testID="ticket-available">
        <Text variant="fine" tone="ink-quiet">
          {t(`ticket.available_${side}`)}
        </Text>
        <Text variant="label">
          {side === 'buy'
            ? formatMoney(balances.cash, payCurrencyOf(instrument.currency))
            : quantityText(t, instrument, balances.units)}
        </Text>
      </View>
      {shares.map(([share, label]) => (
        <Chip key={share} label={label} onPress={() => form.takeShare(share)} />
      ))}
    </View>
  );
}
