// A link may arrive while nobody is signed in, or just before the app finds that the session has
// ended. It then waits, and is followed after sign-in.
import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useConnection } from '@/stores/connection';
import { isSessionChecked } from '@/stores/session';

const useWaitingLink = create<{ path?: string }>(() => ({}));

/** Keeps the link for later if there is no checked session, and says whether it did. */
export function holdForSession(path: string): boolean {
  if (isSessionChecked()) return false;
  useWaitingLink.setState({ path: path.replace(/^\/?/, '/') });
  return true;
}

export function useFollowWaitingLink(): void {
  const linkTo = useLinkTo();
  const { path } = useWaitingLink();
  const foreground = useConnection((state) => state.foreground);
  useEffect(() => {
    if (!path || !isSessionChecked()) return;
    useWaitingLink.setState({ path: undefined });
    linkTo(path);
  }, [path, foreground, linkTo]);
}
