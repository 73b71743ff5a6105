import { fontFamilies } from '@sft/tokens';
import { Platform, StyleSheet, type TextInputProps } from 'react-native';
import { usePalette, useScheme } from '@/theme';
import { SheetAwareInput } from './SheetAwareInput';

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: 10,
    fontFamily: fontFamilies.body,
    ...Platform.select({ native: { fontSize: 16 } }),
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
      // In rem it follows a browser's text size. A mobile browser zooms in on anything smaller.
      className={Platform.select({ web: 'text-[1rem]' })}
      maxFontSizeMultiplier={1.6}
      style={[styles.input, { color: palette.ink }, style]}
      {...rest}
    />
  );
}
