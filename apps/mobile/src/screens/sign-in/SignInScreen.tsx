import { contactInput, refusalOfIssue, type OtpSent } from '@sft/contract';
import type { Refusal } from '@sft/domain';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useState } from 'react';
import { View } from 'react-native';
import { usePasswordSignIn, useRequestCode } from '@/api/hooks/sign-in';
import { Button, Chip, Field, Screen, Text } from '@/components/ui';
import { useFailureText, useLanguage, useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { Wordmark } from '@/shell/Logo';
import { setPreferences } from '@/stores/preferences';
import { CodeStep } from './CodeStep';
import { DemoSignIns } from './DemoSignIns';
import { SessionNotice } from './SessionNotice';

function BrandBar() {
  const t = useT();
  const language = useLanguage();
  return (
    <View className="min-h-16 flex-row items-center justify-between gap-item px-gutter">
      <Wordmark />
      <Chip
        icon={TranslateIcon}
        label={t('signIn.otherLanguage')}
        onPress={() => setPreferences({ language: language === 'th' ? 'en' : 'th' })}
      />
    </View>
  );
}

export function SignInScreen() {
  const t = useT();
  const failureText = useFailureText();
  const navigation = useAppNavigation();
  const [login, setLogin] = useState('');
  const [password, setPassword] = useState('');
  const [byPassword, setByPassword] = useState(false);
  const [refusal, setRefusal] = useState<Refusal>();
  const [sent, setSent] = useState<OtpSent>();
  const requestCode = useRequestCode();
  const passwordSignIn = usePasswordSignIn();

  function clearErrors() {
    setRefusal(undefined);
    requestCode.reset();
    passwordSignIn.reset();
  }

  function submit() {
    clearErrors();
    const issue = contactInput.safeParse(login).error?.issues[0];
    if (issue) return setRefusal({ ...refusalOfIssue(issue), field: 'login' });
    if (!byPassword) return requestCode.mutate(login, { onSuccess: setSent });
    if (!password) return setRefusal({ code: 'required', params: {}, field: 'password' });
    passwordSignIn.mutate({ login, password });
  }

  if (sent) return <CodeStep sent={sent} sender={requestCode} onBack={() => setSent(undefined)} />;

  const loginError = refusal?.field === 'login' ? refusal : requestCode.error;
  const passwordError = refusal?.field === 'password' ? refusal : passwordSignIn.error;
  return (
    <Screen
      header={<BrandBar />}
      footer={
        <>
          <Button
            label={t(byPassword ? 'signIn.signIn' : 'signIn.sendCode')}
            busy={requestCode.isPending || passwordSignIn.isPending}
            onPress={submit}
          />
          <Button
            variant="text"
            size="small"
            label={t(byPassword ? 'signIn.useCode' : 'signIn.usePassword')}
            onPress={() => {
              clearErrors();
              setByPassword(!byPassword);
            }}
          />
        </>
      }
    >
      <View className="gap-1 py-2">
        <Text variant="title">{t('signIn.title')}</Text>
        <Text tone="ink-quiet">{t('signIn.subtitle')}</Text>
      </View>
      <SessionNotice />
      <Field
        label={t('signIn.login')}
        hint={byPassword ? undefined : t('signIn.loginHint')}
        error={loginError && failureText(loginError)}
        value={login}
        onChangeText={(text) => {
          clearErrors();
          setLogin(text);
        }}
        onSubmitEditing={byPassword ? undefined : submit}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
      />
      {byPassword && (
        <View>
          <Field
            secret
            label={t('signIn.password')}
            error={passwordError && failureText(passwordError)}
            value={password}
            onChangeText={(text) => {
              clearErrors();
              setPassword(text);
            }}
            onSubmitEditing={submit}
            autoComplete="current-password"
          />
          <Button
            variant="text"
            size="small"
            className="-ml-4 self-start"
            label={t('signIn.forgot')}
            onPress={() => navigation.navigate('Recovery')}
          />
        </View>
      )}
      <DemoSignIns />
    </Screen>
  );
}
