import type { User } from '@sft/contract';
import { formatDate, formatPhone, isRiskScoreExpired, riskScoreExpiresAt } from '@sft/domain';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/api/hooks/me';
import { serverNow } from '@/api/server-clock';
import { signOut } from '@/api/session';
import { bankAccountText, RiskCard } from '@/components/identity';
import {
  Avatar,
  Button,
  ConfirmSheet,
  Header,
  ListRow,
  Loaded,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { settings } from '@/settings';
import { PreferencesSection } from './PreferencesSection';
import { SecuritySection } from './SecuritySection';

function RiskProfile({ level, scoredAt }: { level: number; scoredAt: string }) {
  const t = useT();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const expired = isRiskScoreExpired(scoredAt, serverNow());
  const date = formatDate(riskScoreExpiresAt(scoredAt), language);
  return (
    <RiskCard level={level}>
      <Text variant="note" tone={expired ? 'caution' : 'ink-quiet'}>
        {expired ? t('profile.riskExpired') : t('profile.riskValidUntil', { date })}
      </Text>
      <Button
        size="small"
        label={t('profile.retake')}
        onPress={() => navigation.navigate('RiskRetake')}
      />
    </RiskCard>
  );
}

function Account({ user }: { user: User }) {
  const t = useT();
  const navigation = useAppNavigation();
  const { bankLink, phone, email, riskLevel, riskScoredAt } = user;
  const name = user.name || t('profile.noName');
  return (
    <>
      <View className="items-center gap-1 pb-2">
        <Avatar size="large" text={name} />
        <Text variant="sheet-title" className="mt-2 text-center">
          {name}
        </Text>
        <Text tone="ink-quiet" className="text-center">
          {email ?? formatPhone(phone ?? '')}
        </Text>
      </View>
      {riskLevel && riskScoredAt && user.kycStatus !== 'rejected' ? (
        <RiskProfile level={riskLevel} scoredAt={riskScoredAt} />
      ) : null}
      <Section title={t('profile.account')}>
        {bankLink && phone ? (
          <>
            <ListRow
              icon={DeviceMobileIcon}
              title={t('kyc.phone')}
              subtitle={formatPhone(phone)}
              onPress={() => navigation.navigate('PhoneNumber')}
            />
            <ListRow
              icon={BankIcon}
              title={t('profile.bankAccount')}
              subtitle={bankAccountText(bankLink)}
              onPress={() => navigation.navigate('BankAccount')}
            />
          </>
        ) : (
          <ListRow
            icon={IdentificationCardIcon}
            title={t('onboarding.title')}
            onPress={() => navigation.navigate('Onboarding')}
          />
        )}
      </Section>
      {user.hasPin && <SecuritySection user={user} />}
    </>
  );
}

export function ProfileScreen() {
  const t = useT();
  const navigation = useAppNavigation();
  const me = useMe();
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen testID="profile" header={<Header title={t('profile.title')} />} onRefresh={me.refetch}>
      <Loaded query={me}>{(user) => <Account user={user} />}</Loaded>
      <PreferencesSection />
      <View>
        <ListRow
          icon={FileTextIcon}
          title={t('disclosures.title')}
          onPress={() => navigation.navigate('Disclosures')}
        />
        <ListRow icon={SignOutIcon} title={t('profile.signOut')} onPress={() => setLeaving(true)} />
        <ListRow
          danger
          icon={TrashIcon}
          title={t('deletion.title')}
          onPress={() => navigation.navigate('Deletion')}
        />
      </View>
      <Text variant="fine" tone="ink-quiet" className="text-center">
        {t('profile.version', { version: settings.version })}
      </Text>
      <ConfirmSheet
        open={leaving}
        onClose={() => setLeaving(false)}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('profile.signOut')}
        onConfirm={() => void signOut()}
      />
    </Screen>
  );
}
