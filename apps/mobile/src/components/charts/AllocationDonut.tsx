import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/theme';
import { arcPath, layOutDonut } from './donut-geometry';

interface DonutSlice {
  key: string;
  value: number;
  color: string;
}

interface AllocationDonutProps {
  slices: readonly DonutSlice[];
  /** Read aloud in place of the picture. */
  label: string;
  size?: number;
  /** Shown in the hole. */
  children?: ReactNode;
}

const RING_SHARE = 22 / 140;

export function AllocationDonut({ slices, label, size = 140, children }: AllocationDonutProps) {
  const palette = usePalette();
  const arcs = layOutDonut(slices);
  const centre = size / 2;
  const ring = { fill: 'none', strokeWidth: size * RING_SHARE };
  const radius = centre - ring.strokeWidth / 2;
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        {arcs.length === 0 && (
          <Circle cx={centre} cy={centre} r={radius} stroke={palette.rule} {...ring} />
        )}
        {arcs.map(({ slice, ...arc }) => (
          <Path key={slice.key} d={arcPath(arc, centre, radius)} stroke={slice.color} {...ring} />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
