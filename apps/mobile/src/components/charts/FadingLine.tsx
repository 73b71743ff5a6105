import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

export function FadingLine({ line, area, color }: { line: string; area: string; color: string }) {
  // In a browser, ids are shared by every chart on the page, including those of hidden screens.
  const fadeId = `fade${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.14} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={area} fill={`url(#${fadeId})`} />
      <Path d={line} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
    </>
  );
}
