import type { StatementLine } from '@sft/contract';
import { formatDate, formatQuantity, ZERO } from '@sft/domain';
import { termsText } from '@sft/messages';
import { View } from 'react-native';
import { toneOfChange, useMoneyText } from '@/components/finance';
import { Figure, Tap, Text, type Tone } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { DayHeading } from './DayHeading';

const ROW = 'gap-0.5 border-b border-rule py-3';
const SIGNED = { signed: true };

function Heading({ title, figure }: { title: string; figure?: string }) {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Text variant="row" className="shrink">
        {title}
      </Text>
      {figure && <Figure className="ml-auto">{figure}</Figure>}
    </View>
  );
}

function Note({ text, figure, tone }: { text: string; figure?: string; tone?: Tone }) {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Text variant="note" tone="ink-quiet" className="shrink">
        {text}
      </Text>
      {figure && (
        <Text variant="note" tone={tone ?? 'ink-quiet'} className="ml-auto">
          {figure}
        </Text>
      )}
    </View>
  );
}

function FillLine({ line }: { line: Extract<StatementLine, { kind: 'fill' }> }) {
  const t = useT();
  const money = useMoneyText();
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
        figure={money(line.cash, currency, SIGNED)}
      />
      <Note
        text={termsText(t, line, {
          type: 'limit',
          quantity: line.quantity,
          limitPrice: line.price,
        })}
        figure={t('cash.fee', { amount: money(line.fee, currency) })}
      />
      {!ZERO.eq(accruedInterest) && (
        <Note text={t('cash.accruedInterest')} figure={money(accruedInterest, currency)} />
      )}
      {realisedGain && (
        <Note
          text={t('cash.realisedGain')}
          figure={money(realisedGain, currency, SIGNED)}
          tone={toneOfChange(realisedGain)}
        />
      )}
      <Note text={line.planId ? `${settlement} · ${t('orders.byPlan')}` : settlement} />
    </Tap>
  );
}

function AdjustmentLine({ line }: { line: Extract<StatementLine, { kind: 'adjustment' }> }) {
  const t = useT();
  const money = useMoneyText();
  const { cash, cashCurrency, units } = line;
  return (
    <View accessible testID="statement-line" className={ROW}>
      <Heading
        title={`${t(`cash.adjustment_${line.adjustment}`)} ${line.symbol ?? ''}`}
        figure={cashCurrency && !ZERO.eq(cash) ? money(cash, cashCurrency, SIGNED) : undefined}
      />
      {!ZERO.eq(units) && <Note text={t('cash.units')} figure={formatQuantity(units, SIGNED)} />}
      <Note text={line.reason} />
    </View>
  );
}

export function StatementRow({ line, previousAt }: { line: StatementLine; previousAt?: string }) {
  return (
    <View>
      <DayHeading at={line.at} previousAt={previousAt} />
      {line.kind === 'fill' ? <FillLine line={line} /> : <AdjustmentLine line={line} />}
    </View>
  );
}
