import type { Candle, ChartRange } from '@sft/contract';
import { formatCompact, formatDate, formatWeekdayTime, ZERO, type Numeric } from '@sft/domain';
import type { MessageKey } from '@sft/messages';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { LEVEL_DASHES, type ChartView, type PriceLevel } from '@/components/charts';
import { Change } from '@/components/finance';
import { Figure, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { usePalette } from '@/theme';

/** The legend's room. A candle's readout covers it, so that the chart never moves under the finger. */
export const READOUT_HEIGHT = 40;

export interface NamedLevel extends PriceLevel {
  name: MessageKey;
}

const LINE = 'flex-row flex-wrap items-center gap-x-item';

function Reading({ label, value }: { label: string; value: string }) {
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="fine" tone="ink-quiet">
        {label}
      </Text>
      <Figure size="note">{value}</Figure>
    </View>
  );
}

interface ReadoutProps {
  range: ChartRange;
  format: (price: string) => string;
}

interface ChartLegendProps extends ReadoutProps {
  change: Numeric;
  from: Numeric;
  levels: readonly NamedLevel[];
}

export function ChartLegend({ range, change, from, levels, format }: ChartLegendProps) {
  const t = useT();
  const palette = usePalette();
  return (
    <View className={LINE}>
      {range !== '1D' && (
        <View className="flex-row items-center gap-1">
          <Text variant="fine" tone="ink-quiet">
            {t(`charts.period_${range}`)}
          </Text>
          <Change value={change} base={from} />
        </View>
      )}
      {levels.map(({ name, price, color }) => (
        <View key={name} className="flex-row items-center gap-1">
          <Svg width={10} height={2}>
            <Line
              x2={10}
              y1={1}
              y2={1}
              stroke={palette[color]}
              strokeWidth={2}
              strokeDasharray={LEVEL_DASHES}
            />
          </Svg>
          <Reading label={t(name)} value={format(price)} />
        </View>
      ))}
    </View>
  );
}

export function CandleReadout(props: ReadoutProps & { candle: Candle; view: ChartView }) {
  const { candle, range, view, format } = props;
  const t = useT();
  const language = useLanguage();
  const formatWhen = range === '1D' || range === '1W' ? formatWeekdayTime : formatDate;
  return (
    <View testID="chart-readout" className="absolute inset-x-0 top-0 min-h-full bg-page">
      <View className={LINE}>
        <Text variant="label">{formatWhen(candle.at, language)}</Text>
        {ZERO.lt(candle.volume) && (
          <Reading label={t('instrument.volume')} value={formatCompact(candle.volume)} />
        )}
      </View>
      <View className={LINE}>
        {view === 'line' ? (
          <Reading label={t('instrument.price')} value={format(candle.close)} />
        ) : (
          (['open', 'high', 'low', 'close'] as const).map((part) => (
            <Reading key={part} label={t(`charts.${part}`)} value={format(candle[part])} />
          ))
        )}
      </View>
    </View>
  );
}
