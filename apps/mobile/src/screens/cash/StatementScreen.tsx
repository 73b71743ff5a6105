import type { StatementLine } from '@sft/contract';
import { formatDate, formatMoney, formatPrice, formatQuantity, ZERO } from '@sft/domain';
import { View } from 'react-native';
import { useStatement } from '@/api/hooks/cash';
import { toneOfChange } from '@/components/finance';
import {
  EmptyState,
  Figure,
  Header,
  PagedList,
  Screen,
  Tap,
  Text,
  type Tone,
} from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation, useOpenTab } from '@/navigation/hooks';
import { DayHeading } from './DayHeading';

const ROW = 'gap-0.5 border-b border-rule py-3';
const SIGNED = { signed: true };

function Heading({ title, figure }: { title: string; figure?: string }) {
  return (
    <View className="flex-row gap-2">
      <Text variant="row" className="flex-1">
        {title}
      </Text>
      {figure && <Figure>{figure}</Figure>}
    </View>
  );
}

function Note({ text, figure, tone }: { text: string; figure?: string; tone?: Tone }) {
  return (
    <View className="flex-row gap-2">
      <Text variant="note" tone="ink-quiet" className="flex-1">
        {text}
      </Text>
      {figure && (
        <Text variant="note" tone={tone ?? 'ink-quiet'}>
          {figure}
        </Text>
      )}
    </View>
  );
}

function FillLine({ line }: { line: Extract<StatementLine, { kind: 'fill' }> }) {
  const t = useT();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { cashCurrency: currency, realisedGain, accruedInterest } = line;
  const date = formatDate(line.settlementDate, language);
  const settlement = t(line.settled ? 'cash.settledOn' : 'cash.settlesOn', { date });
  return (
    <Tap
      testID="statement-line"
      className={ROW}
      onPress={() => navigation.navigate('OrderStatus', { orderId: line.orderId })}
    >
      <Heading
        title={`${t(`orders.${line.side}`)} ${line.symbol}`}
        figure={formatMoney(line.cash, currency, SIGNED)}
      />
      <Note
        text={t('cash.unitsAt', {
          quantity: formatQuantity(line.quantity),
          price: formatPrice(line.price),
        })}
        figure={t('cash.fee', { amount: formatMoney(line.fee, currency) })}
      />
      {!ZERO.eq(accruedInterest) && (
        <Note text={t('cash.accruedInterest')} figure={formatMoney(accruedInterest, currency)} />
      )}
      {realisedGain && (
        <Note
          text={t('cash.realisedGain')}
          figure={formatMoney(realisedGain, currency, SIGNED)}
          tone={toneOfChange(realisedGain)}
        />
      )}
      <Note text={line.planId ? `${settlement} · ${t('orders.byPlan')}` : settlement} />
    </Tap>
  );
}

function AdjustmentLine({ line }: { line: Extract<StatementLine, { kind: 'adjustment' }> }) {
  const t = useT();
  const { cash, cashCurrency, units } = line;
  return (
    <View accessible testID="statement-line" className={ROW}>
      <Heading
        title={`${t(`cash.adjustment_${line.adjustment}`)} ${line.symbol ?? ''}`}
        figure={
          cashCurrency && !ZERO.eq(cash) ? formatMoney(cash, cashCurrency, SIGNED) : undefined
        }
      />
      {!ZERO.eq(units) && <Note text={t('cash.units')} figure={formatQuantity(units, SIGNED)} />}
      <Note text={line.reason} />
    </View>
  );
}

export function StatementScreen() {
  const t = useT();
  const openTab = useOpenTab();
  return (
    <Screen scroll={false} header={<Header title={t('cash.statement')} />}>
      <PagedList
        query={useStatement()}
        keyOf={({ kind, id }) => kind + id}
        renderItem={(line, previous) => (
          <View>
            <DayHeading at={line.at} previousAt={previous?.at} />
            {line.kind === 'fill' ? <FillLine line={line} /> : <AdjustmentLine line={line} />}
          </View>
        )}
        empty={
          <EmptyState
            drawing="orders"
            title={t('cash.noStatement')}
            message={t('cash.noStatementHint')}
            action={{ label: t('cash.explore'), onPress: () => openTab('Explore') }}
          />
        }
      />
    </Screen>
  );
}
