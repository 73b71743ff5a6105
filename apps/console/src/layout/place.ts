import { useSyncExternalStore } from 'react';

export type ScreenName = 'kyc' | 'content';

// The place is kept in the address's fragment, so the server has one page to serve.
export const linkTo = (screen: ScreenName, id?: string) => `#/${screen}${id ? `/${id}` : ''}`;

export function goTo(screen: ScreenName, id?: string) {
  location.hash = linkTo(screen, id);
}

function subscribe(onChange: () => void) {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

export function usePlace(): { screen: ScreenName; id?: string } {
  const [, screen, id] = useSyncExternalStore(subscribe, () => location.hash).split('/');
  return { screen: screen === 'content' ? 'content' : 'kyc', id };
}
