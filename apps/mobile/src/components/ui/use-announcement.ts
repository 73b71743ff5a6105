import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { screenReader } from '@/device/screen-reader';
import { useOnScreen } from '@/shell/use-on-screen';

/** iOS has no live regions: beside `aria-live`, this has VoiceOver read each new text. */
export function useAnnouncement(text: string | null | undefined): void {
  const onScreen = useOnScreen();
  const announce = useEffectEvent((words: string) => onScreen && screenReader.announce(words));
  useEffect(() => {
    if (text && Platform.OS === 'ios') announce(text);
  }, [text]);
}
