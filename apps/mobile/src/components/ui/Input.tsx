import { fontFamilies } from '@sft/tokens';
import { StyleSheet, type TextInputProps } from 'react-native';
import { usePalette, useScheme } from '@/theme';
import { SheetAwareInput } from './SheetAwareInput';

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: 10,
    fontFamily: fontFamilies.body,
    // Mobile browsers zoom the page on a smaller input.
    fontSize: 16,
    // The frame around the input shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export function Input({ style, ...rest }: TextInputProps) {
  const palette = usePalette();
  return (
    <SheetAwareInput
      keyboardAppearance={useScheme()}
      placeholderTextColor={palette['ink-quiet']}
      selectionColor={palette.brand}
      maxFontSizeMultiplier={1.6}
      style={[styles.input, { color: palette.ink }, style]}
      {...rest}
    />
  );
}
