// The library's own mock shows a sheet's content even when it is closed, and draws it in place.
import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetBackdrop = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

function Arrival({ onChange, children }) {
  const arrive = useEffectEvent(() => onChange?.(0));
  useEffect(() => void arrive(), []);
  return children;
}

export function BottomSheetModal({ ref, onChange, onDismiss, children }) {
  const [presented, setPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setPresented(true),
    dismiss() {
      setPresented(false);
      onDismiss?.();
    },
  }));
  if (!presented) return null;
  return (
    <Portal>
      <Arrival onChange={onChange}>{children}</Arrival>
    </Portal>
  );
}
