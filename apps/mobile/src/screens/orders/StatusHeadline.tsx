import type { Order } from '@sft/contract';
import { formatDate, formatQuantity, formatWeekdayTime, isLive, ZERO } from '@sft/domain';
import { countOf, fillText, orderText, quantityText, termsText } from '@sft/messages';
import { clsx } from 'clsx';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ChartPieSliceIcon } from 'phosphor-react-native/src/icons/ChartPieSlice';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { View } from 'react-native';
import { Icon, statusTones, Text, type IconGlyph } from '@/components/ui';
import { useFailureText, useLanguage, useT } from '@/i18n';
import { stateOf, toneOfState, type OrderState } from './order-state';

const ICONS: Record<OrderState, IconGlyph> = {
  queued: ClockIcon,
  pending: PaperPlaneTiltIcon,
  cancelling: HourglassMediumIcon,
  amending: HourglassMediumIcon,
  awaiting_nav: CalendarCheckIcon,
  open: HourglassMediumIcon,
  partially_filled: ChartPieSliceIcon,
  filled: CheckIcon,
  cancelled: XIcon,
  part_cancelled: ChartPieSliceIcon,
  rejected: WarningIcon,
};

export function StatusHeadline({ order }: { order: Order }) {
  const t = useT();
  const language = useLanguage();
  const failureText = useFailureText();
  const state = stateOf(order);
  const { fill, ink } = statusTones[toneOfState(state)];
  const { reason, sendAt, navDate, pendingAmend } = order;

  const explanation =
    reason && !isLive(order.status)
      ? failureText(reason)
      : (state === 'filled' && fillText(t, order)) ||
        t(`orders.why_${state}`, {
          time: sendAt ? formatWeekdayTime(sendAt, language) : '',
          date: navDate ? formatDate(navDate, language) : '',
          terms: termsText(t, order, { ...order, ...pendingAmend }),
        });

  return (
    <View className="items-center gap-1 pb-2">
      <View className={clsx('mb-2 h-20 w-20 items-center justify-center rounded-pill', fill)}>
        <Icon icon={ICONS[state]} tone={ink} size={36} weight="bold" />
      </View>
      <Text variant="sheet-title" aria-live="polite" className="text-center" testID="order-state">
        {t(`orders.state_${state}`)}
      </Text>
      <Text variant="row" className="text-center">
        {orderText(t, order, order)}
      </Text>
      <Text variant="note" tone="ink-quiet" className="max-w-80 text-center">
        {explanation}
      </Text>
      {state !== 'filled' && ZERO.lt(order.filledQty) && <FillProgress order={order} />}
    </View>
  );
}

function FillProgress({ order }: { order: Order }) {
  const t = useT();
  if (!order.quantity) return null;
  const percent = Math.min((Number(order.filledQty) / Number(order.quantity)) * 100, 100);
  return (
    <View className="gap-1.5 self-stretch pt-3">
      <View className="h-1.5 overflow-hidden rounded-pill bg-well">
        <View className="h-full rounded-pill bg-brand" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="fine" tone="ink-quiet" className="text-center">
        {t('orders.filledOf', {
          filled: formatQuantity(countOf(order, order.filledQty)),
          total: quantityText(t, order, order.quantity),
        })}
      </Text>
    </View>
  );
}
