import { clsx } from 'clsx';
import { useEffect, useId, useRef, type ReactNode } from 'react';

interface DialogProps {
  title: string;
  onClose: () => void;
  wide?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered. The browser keeps the focus inside, and closes it on Escape. */
export function Dialog({ title, onClose, wide, children }: DialogProps) {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useEffect(() => {
    const opener = document.activeElement;
    dialog.current?.showModal();
    return () => {
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, []);

  return (
    <dialog
      ref={dialog}
      onClose={onClose}
      aria-labelledby={titleId}
      className={clsx(
        'w-[calc(100%-32px)] rounded-sheet bg-raised p-6 text-ink backdrop:bg-black/50',
        wide ? 'max-w-5xl' : 'max-w-md',
      )}
    >
      <h2 id={titleId} className="mb-2 break-words font-body-strong text-sheet-title">
        {title}
      </h2>
      {children}
    </dialog>
  );
}
