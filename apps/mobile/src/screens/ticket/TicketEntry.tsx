import { View } from 'react-native';
import { useMoneyGate } from '@/api/hooks/money-gate';
import { SIDE_LOOKS, sideOptions, TradingSigns } from '@/components/trading';
import { Button, Screen, Segmented } from '@/components/ui';
import { useT } from '@/i18n';
import { BestPrices } from './BestPrices';
import { EntryFields, EntryKeypad } from './EntryFields';
import { EntryCosts, EntryTotals } from './EntrySums';
import { useLive } from './facts';
import { FieldObstacle, StandingObstacle, Warnings } from './Obstacle';
import { SizeShortcuts } from './SizeShortcuts';
import { TicketHeader } from './TicketHeader';
import { fieldAtFault } from './use-entry-fields';
import { obstacleOf, type TicketForm } from './use-ticket-form';

export function TicketEntry({ form, onReview }: { form: TicketForm; onReview: () => void }) {
  const t = useT();
  const block = useMoneyGate('trade');
  const { facts, fields, draft, types } = form;
  const { instrument } = facts;
  // A field's message can quote a moving price, so `FieldObstacle` follows that by itself.
  const { isStopped, atFault, standing } = useLive(facts, (live) => {
    const obstacle = obstacleOf(draft, live);
    const field = fieldAtFault(obstacle);
    const isStanding = !field && obstacle?.code !== 'required';
    return { isStopped: obstacle !== null, atFault: field, standing: isStanding ? obstacle : null };
  });

  return (
    <Screen
      dark
      testID="ticket"
      header={
        <TicketHeader instrument={instrument}>
          <Segmented
            className="w-32"
            label={t('orders.side')}
            options={sideOptions(t)}
            value={draft.side}
            onChange={form.setSide}
          />
        </TicketHeader>
      }
      footer={
        <>
          <EntryTotals draft={draft} facts={facts} />
          <EntryKeypad facts={facts} fields={fields} />
          <Button
            label={t(`ticket.review_${draft.side}`)}
            variant={SIDE_LOOKS[draft.side].button}
            disabled={block !== null || isStopped}
            onPress={onReview}
          />
        </>
      }
    >
      <View className="-mt-2 grow gap-2">
        <StandingObstacle refusal={standing} />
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
          atFault={atFault}
          sizeName={form.sellAll ? t('ticket.sellingAll') : undefined}
        />
        {/* An error takes the row of the other field's shortcuts, so that nothing is pushed away. */}
        <View className="-my-1">
          {atFault === 'size' ? (
            <FieldObstacle form={form} />
          ) : (
            <BestPrices instrument={instrument} onPick={form.limitAt} />
          )}
          {atFault === 'price' ? <FieldObstacle form={form} /> : <SizeShortcuts form={form} />}
        </View>
        {!isStopped && <Warnings draft={draft} facts={facts} />}
        <EntryCosts draft={draft} facts={facts} />
      </View>
    </Screen>
  );
}
