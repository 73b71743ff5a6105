import { palettes, paletteVariables, type ColorScheme, type Palette } from '@sft/tokens';
import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

const SchemeContext = createContext<ColorScheme>('light');

const variables = { light: vars(paletteVariables('light')), dark: vars(paletteVariables('dark')) };

interface ThemeScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Gives its subtree a palette, for both colour classes and `usePalette`. */
export function ThemeScope({ scheme, className = 'flex-1', children }: ThemeScopeProps) {
  return (
    <SchemeContext value={scheme}>
      <View className={className} style={variables[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}

export const useScheme = (): ColorScheme => use(SchemeContext);

export const usePalette = (): Palette => palettes[useScheme()];
