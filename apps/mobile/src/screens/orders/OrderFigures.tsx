import type { Order } from '@sft/contract';
import {
  formatDate,
  formatDateTime,
  formatMoney,
  formatUnitPrice,
  isLive,
  ZERO,
} from '@sft/domain';
import { quantityText, rateText } from '@sft/messages';
import { instrumentName, referenceOf } from '@/components/finance';
import { DetailRow, Panel, Section } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';

/** Where the order's money is now. */
export function OrderCash({ order }: { order: Order }) {
  const t = useT();
  const navigation = useAppNavigation();
  const { cashCurrency: currency, held } = order;
  const row = (name: 'held' | 'spent' | 'released' | 'proceeds', onPress?: () => void) => (
    <DetailRow
      figure
      testID={`cash-${name}`}
      label={t(`orders.${name}`)}
      value={formatMoney(order[name], currency)}
      onPress={onPress}
    />
  );
  const listHolds = () => navigation.navigate('HeldOrders', { currency }, { pop: true });
  return (
    <Panel className="py-2">
      {order.side === 'buy' ? (
        <>
          {row('held', ZERO.lt(held) && !order.planId ? listHolds : undefined)}
          {row('spent')}
          {row('released')}
        </>
      ) : (
        <>
          <DetailRow label={t('orders.heldUnits')} value={quantityText(t, order, order.heldQty)} />
          {row('proceeds')}
        </>
      )}
    </Panel>
  );
}

export function OrderDetails({ order }: { order: Order }) {
  const t = useT();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { instrumentId, planId, avgPrice, fxRate, navDate, settlementDate, currency } = order;
  return (
    <Section title={t('orders.details')}>
      <DetailRow
        label={t('instrument.name')}
        value={instrumentName(order, language)}
        onPress={() => navigation.navigate('Instrument', { instrumentId })}
      />
      {planId && (
        <DetailRow
          label={t('orders.byPlan')}
          value={t('orders.viewPlan')}
          onPress={() => navigation.navigate('PlanDetail', { planId })}
        />
      )}
      <DetailRow label={t('orders.type')} value={t(`orders.type_${order.type}`)} />
      {avgPrice && (
        <>
          <DetailRow label={t('orders.filled')} value={quantityText(t, order, order.filledQty)} />
          <DetailRow
            figure
            label={t('orders.averagePrice')}
            value={formatUnitPrice(avgPrice, currency, order.assetClass)}
          />
        </>
      )}
      <DetailRow
        figure
        label={t(isLive(order.status) ? 'orders.feeIfFilled' : 'orders.fee')}
        value={formatMoney(order.fee, order.cashCurrency)}
      />
      {fxRate && (
        <DetailRow figure label={t('orders.rate')} value={rateText(order.cashCurrency, fxRate)} />
      )}
      {navDate && <DetailRow label={t('ticket.navDate')} value={formatDate(navDate, language)} />}
      {settlementDate && (
        <DetailRow
          label={t('ticket.settlementDate')}
          value={formatDate(settlementDate, language)}
        />
      )}
      <DetailRow label={t('orders.placedAt')} value={formatDateTime(order.createdAt, language)} />
      <DetailRow figure label={t('orders.reference')} value={referenceOf(order.id)} />
    </Section>
  );
}
