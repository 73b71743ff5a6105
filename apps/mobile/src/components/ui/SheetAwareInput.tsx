import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

export const InSheetContext = createContext(false);

/** A sheet rises above the keyboard only for its own input, which throws on the web. */
export function SheetAwareInput(props: TextInputProps) {
  const needsSheetInput = use(InSheetContext) && Platform.OS !== 'web';
  return needsSheetInput ? <BottomSheetTextInput {...props} /> : <TextInput {...props} />;
}
