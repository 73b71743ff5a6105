import type { ClosingChecklist, ClosingStep } from '@sft/contract';
import { useMutation } from '@tanstack/react-query';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { ChartPieSliceIcon } from 'phosphor-react-native/src/icons/ChartPieSlice';
import { EraserIcon } from 'phosphor-react-native/src/icons/Eraser';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import { PlantIcon } from 'phosphor-react-native/src/icons/Plant';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { useState } from 'react';
import { View } from 'react-native';
import { deleteAccount, useClosingChecklist } from '@/api/hooks/deletion';
import { useMe } from '@/api/hooks/me';
import { ConfirmationSheet, useConfirmation } from '@/components/confirmation';
import { PageTitle } from '@/components/identity';
import {
  Button,
  ConfirmSheet,
  FailureBanner,
  Header,
  ListRow,
  Loaded,
  Screen,
  showToast,
  type IconGlyph,
} from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation, useOpenTab } from '@/navigation/hooks';
import type { TabName } from '@/navigation/params';

/** A step with no tab is settled on the Cash screen. */
const steps: Record<ClosingStep, { icon: IconGlyph; tab?: TabName }> = {
  plans: { icon: PlantIcon, tab: 'Plans' },
  orders: { icon: ReceiptIcon, tab: 'Orders' },
  holdings: { icon: ChartPieSliceIcon, tab: 'Home' },
  owed: { icon: HandCoinsIcon },
  cash: { icon: WalletIcon },
  transfers: { icon: ArrowsLeftRightIcon },
};

function Checklist({ checklist }: { checklist: ClosingChecklist }) {
  const t = useT();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  return (
    <View testID="closing-checklist">
      <PageTitle title={t('deletion.blockedTitle')} hint={t('deletion.blockedMessage')} />
      {checklist.map(({ step, count }) => {
        const { icon, tab } = steps[step];
        return (
          <ListRow
            key={step}
            icon={icon}
            title={t(`deletion.${step}`)}
            subtitle={t(`deletion.${step}Count`, { count })}
            onPress={() => (tab ? openTab(tab) : navigation.navigate('Cash'))}
          />
        );
      })}
    </View>
  );
}

function Consequences({ years }: { years: number }) {
  const t = useT();
  return (
    <View>
      <PageTitle title={t('deletion.readyTitle')} hint={t('deletion.readyMessage')} />
      <ListRow
        icon={EraserIcon}
        title={t('deletion.erased')}
        subtitle={t(years > 0 ? 'deletion.erasedWhat' : 'deletion.erasedEverything')}
      />
      {years > 0 && (
        <ListRow
          icon={ArchiveIcon}
          title={t('deletion.kept', { years })}
          subtitle={t('deletion.keptWhat')}
        />
      )}
    </View>
  );
}

export function DeletionScreen() {
  const t = useT();
  const user = useMe().data;
  const query = useClosingChecklist();
  const [asking, setAsking] = useState(false);
  // Deleting signs the user out, so this screen is gone by the time it has succeeded.
  const send = (...proof: Parameters<typeof deleteAccount>) =>
    deleteAccount(...proof).then(() => showToast(t('deletion.done'), 'success'));
  const confirmed = useConfirmation({ send, onDone: () => undefined });
  const withoutPin = useMutation({ mutationFn: () => send() });

  function proceed() {
    setAsking(false);
    if (user?.hasPin) confirmed.start();
    else withoutPin.mutate();
  }

  return (
    <Screen
      header={<Header title={t('deletion.title')} />}
      onRefresh={query.refetch}
      footer={
        <>
          <FailureBanner error={confirmed.error ?? withoutPin.error} />
          <Button
            variant="danger"
            label={t('deletion.request')}
            disabled={query.data?.checklist.length !== 0}
            busy={confirmed.busy || withoutPin.isPending}
            onPress={() => setAsking(true)}
          />
        </>
      }
    >
      <Loaded query={query}>
        {({ checklist, retentionYears }) =>
          checklist.length > 0 ? (
            <Checklist checklist={checklist} />
          ) : (
            <Consequences years={retentionYears} />
          )
        }
      </Loaded>
      <ConfirmSheet
        danger
        open={asking}
        onClose={() => setAsking(false)}
        title={t('deletion.confirmTitle')}
        message={t('deletion.readyMessage')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={proceed}
      />
      <ConfirmationSheet request={confirmed} summary={t('deletion.title')} />
    </Screen>
  );
}
