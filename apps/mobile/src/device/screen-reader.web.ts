import type { ScreenReader } from './interfaces';

// A button that turns busy loses the focus before its sheet opens.
let lastFocused: EventTarget | null = null;
document.addEventListener('focusin', ({ target }) => (lastFocused = target));

export const screenReader: ScreenReader = {
  // A browser reads only live regions.
  announce: () => undefined,

  moveTo(view) {
    const isTyping = document.activeElement instanceof HTMLInputElement;
    if (isTyping || !(view instanceof HTMLElement)) return;
    view.tabIndex = -1;
    view.focus({ preventScroll: true });
  },

  markPlace() {
    const place = lastFocused;
    const goBack = () => place instanceof HTMLElement && place.focus({ preventScroll: true });
    // It can take the focus only once it has been drawn within reach again.
    return () => void requestAnimationFrame(goBack);
  },
};
