import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { usePalette } from '@/theme';
import { FadingLine } from './FadingLine';
import { layOutPerformance, type PerformancePoint } from './performance-geometry';
import { useWidth } from './use-width';

interface PerformanceChartProps {
  /** Oldest first. */
  points: readonly PerformancePoint[];
  /** Read aloud in place of the picture. */
  label: string;
  height?: number;
}

export function PerformanceChart({ points, label, height = 180 }: PerformanceChartProps) {
  const palette = usePalette();
  const [width, onLayout] = useWidth();
  const chart = layOutPerformance(points, width, height);
  return (
    <View accessible role="img" aria-label={label} style={{ height }} onLayout={onLayout}>
      {chart && (
        <Svg width={width} height={height}>
          <Line
            x2={width}
            y1={chart.startY}
            y2={chart.startY}
            stroke={palette.edge}
            strokeDasharray="1 4"
          />
          <FadingLine
            line={chart.line}
            area={chart.area}
            color={chart.isRising ? palette.gain : palette.loss}
          />
        </Svg>
      )}
    </View>
  );
}
