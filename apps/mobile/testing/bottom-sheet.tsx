// The library's own mock shows a sheet's content even when it is closed.
import { useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

export const BottomSheetModalProvider = ({ children }) => children;
export const BottomSheetBackdrop = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

export function BottomSheetModal({ ref, onDismiss, children }) {
  const [presented, setPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setPresented(true),
    dismiss() {
      setPresented(false);
      onDismiss?.();
    },
  }));
  return presented ? children : null;
}
