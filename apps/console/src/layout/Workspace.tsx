import { CaretLeftIcon } from '@phosphor-icons/react';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useT } from '../i18n';
import { linkTo, type ScreenName } from './place';

interface WorkspaceProps {
  screen: ScreenName;
  action: ReactNode;
  filter: ReactNode;
  list: ReactNode;
  /** On a narrow window the open item takes the list's place. */
  itemOpen: boolean;
  children: ReactNode;
}

export function Workspace({ screen, action, filter, list, itemOpen, children }: WorkspaceProps) {
  const t = useT();
  return (
    <main className="flex min-w-0 grow">
      <div
        className={clsx(
          'flex w-full shrink-0 flex-col border-rule xl:w-96 xl:border-r',
          itemOpen && 'max-xl:hidden',
        )}
      >
        <div className="flex flex-col gap-4 p-6 pb-4">
          <div className="flex items-center justify-between gap-item">
            <h1 className="font-body-strong text-sheet-title">{t(`console.${screen}`)}</h1>
            {action}
          </div>
          {filter}
        </div>
        <div className="grow overflow-y-auto px-3 pb-6 pt-1">{list}</div>
      </div>
      <div
        className={clsx('flex min-w-0 grow flex-col overflow-y-auto', !itemOpen && 'max-xl:hidden')}
      >
        <a
          href={linkTo(screen)}
          className="mx-6 mt-4 flex min-h-tap shrink-0 items-center gap-1 self-start font-body-medium text-link xl:hidden"
        >
          <CaretLeftIcon aria-hidden />
          {t(`console.${screen}`)}
        </a>
        {children}
      </div>
    </main>
  );
}
