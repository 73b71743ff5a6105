import { ArticleIcon, IdentificationCardIcon, SignOutIcon } from '@phosphor-icons/react';
import type { StaffMember } from '@sft/contract';
import { clsx } from 'clsx';
import { useState } from 'react';
import { useIsSimulated, useSignOut } from '../api/session';
import { useT } from '../i18n';
import { hasUnsaved } from '../stores/unsaved';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Question } from '../ui/Question';
import { Brand } from './Brand';
import { LanguageSwitch } from './LanguageSwitch';
import { linkTo, type ScreenName } from './place';

const SCREENS = [
  { name: 'kyc', Icon: IdentificationCardIcon },
  { name: 'content', Icon: ArticleIcon },
] as const;

export function Sidebar({ member, screen }: { member: StaffMember; screen: ScreenName }) {
  const t = useT();
  const signOut = useSignOut();
  const simulated = useIsSimulated();
  const [asking, setAsking] = useState(false);

  return (
    <header className="flex shrink-0 flex-wrap items-center gap-6 border-rule p-4 max-lg:border-b lg:w-60 lg:flex-col lg:flex-nowrap lg:items-stretch lg:border-r lg:py-6">
      <Brand />
      <nav aria-label={t('console.name')} className="flex grow flex-wrap gap-1 lg:flex-col">
        {SCREENS.map(({ name, Icon }) => (
          <a
            key={name}
            href={linkTo(name)}
            aria-current={name === screen ? 'page' : undefined}
            className={clsx(
              'flex min-h-tap items-center gap-item rounded-pill px-4 font-body-medium hover:bg-well',
              name === screen ? 'bg-well' : 'text-ink-quiet',
            )}
          >
            <Icon
              aria-hidden
              size={22}
              weight={name === screen ? 'fill' : 'regular'}
              className={clsx(name === screen && 'text-brand')}
            />
            {t(`console.${name}`)}
          </a>
        ))}
      </nav>
      {simulated && <Badge tone="caution">{t('console.simulated')}</Badge>}
      <LanguageSwitch />
      <div className="min-w-0">
        <p className="truncate font-body-medium">{member.name}</p>
        <p className="truncate text-note text-ink-quiet">{member.email}</p>
      </div>
      <Button
        icon={SignOutIcon}
        busy={signOut.isPending}
        onClick={() => (hasUnsaved() ? setAsking(true) : signOut.mutate())}
      >
        {t('console.signOut')}
      </Button>
      {asking && (
        <Question
          title={t('console.signOutTitle')}
          message={t('console.signOutLoses')}
          confirmLabel={t('console.signOut')}
          danger
          busy={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onClose={() => setAsking(false)}
        />
      )}
    </header>
  );
}
