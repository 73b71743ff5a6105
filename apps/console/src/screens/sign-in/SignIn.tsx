import { useState } from 'react';
import { useIsSimulated, useSignIn } from '../../api/session';
import { fieldErrorsOf, useFailureText, useT } from '../../i18n';
import { Brand } from '../../layout/Brand';
import { LanguageSwitch } from '../../layout/LanguageSwitch';
import { useSession } from '../../stores/session';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';

export function SignIn() {
  const t = useT();
  const failureText = useFailureText();
  const signIn = useSignIn();
  const simulated = useIsSimulated();
  const expired = useSession((state) => state.expired);
  const [typed, setTyped] = useState({ email: '', password: '', totp: '' });
  const errors = fieldErrorsOf(signIn.error);
  const field = (name: keyof typeof typed) => ({
    label: t(`console.${name}`),
    value: typed[name],
    error: errors[name],
    onChange: (value: string) => setTyped({ ...typed, [name]: value }),
  });

  return (
    <div className="flex min-h-dvh flex-col">
      <header className="flex flex-wrap items-center justify-between gap-4 p-6">
        <Brand />
        <div className="w-40">
          <LanguageSwitch />
        </div>
      </header>
      <main className="m-auto w-full max-w-md px-6 pb-24">
        <h1 className="font-body-strong text-title">{t('console.signInTitle')}</h1>
        <p className="mb-6 text-ink-quiet">{t('console.signInHint')}</p>
        <form
          noValidate
          className="flex flex-col gap-4"
          onSubmit={(event) => {
            event.preventDefault();
            signIn.mutate(typed);
          }}
        >
          {expired && signIn.isIdle && (
            <Notice tone="caution">{t('refusal.unauthenticated')}</Notice>
          )}
          <Field {...field('email')} type="email" autoComplete="username" autoFocus />
          <Field {...field('password')} type="password" autoComplete="current-password" />
          <Field
            {...field('totp')}
            hint={t('console.totpHint')}
            inputMode="numeric"
            autoComplete="one-time-code"
            className="font-figure"
          />
          {signIn.error && Object.keys(errors).length === 0 && (
            <Notice tone="loss">{failureText(signIn.error)}</Notice>
          )}
          <Button type="submit" variant="primary" className="mt-2 min-h-14" busy={signIn.isPending}>
            {t('console.signIn')}
          </Button>
          {simulated && (
            <Button disabled={signIn.isPending} onClick={() => signIn.mutate('demo')}>
              {t('console.signInAsDemo')}
            </Button>
          )}
        </form>
      </main>
    </div>
  );
}
