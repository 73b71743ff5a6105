import type { Disclosure, DisclosureTopic } from '@sft/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { owedAmong, useAckDisclosures, useDisclosures } from '@/api/hooks/disclosures';
import { Button, FailureBanner, Loaded, Sheet, SkeletonRows, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { DisclosureBody } from './DisclosureBody';

interface DisclosureSheetProps {
  topics: readonly DisclosureTopic[];
  open: boolean;
  onClose: () => void;
  /** The acknowledgements are stored, and `onClose` has been called. */
  onAccepted: () => void;
}

export function DisclosureSheet({ open, ...props }: DisclosureSheetProps) {
  const t = useT();
  const query = useDisclosures();
  return (
    <Sheet open={open} onClose={props.onClose} title={t('confirm.disclosureTitle')}>
      <Loaded query={query} skeleton={<SkeletonRows count={3} />}>
        {({ items }) => <OwedTexts disclosures={items} {...props} />}
      </Loaded>
    </Sheet>
  );
}

function OwedTexts(props: Omit<DisclosureSheetProps, 'open'> & { disclosures: Disclosure[] }) {
  const { disclosures, topics, onClose, onAccepted } = props;
  const t = useT();
  const language = useLanguage();
  const ack = useAckDisclosures();
  // Fixed when the sheet opens, so that the text stays while it slides away.
  const [owed] = useState(() => owedAmong(disclosures, topics).map(({ topic }) => topic));
  const shown = disclosures.filter(({ topic }) =>
    owed.length === 0 ? topics.includes(topic) : owed.includes(topic),
  );

  const accept = () =>
    ack.mutate(shown, {
      onSuccess: () => {
        onClose();
        onAccepted();
      },
    });

  return (
    <View className="gap-6">
      {shown.map((disclosure) => (
        <View key={disclosure.topic} className="gap-item">
          <Text variant="section" role="heading">
            {disclosure.title[language]}
          </Text>
          <DisclosureBody disclosure={disclosure} />
        </View>
      ))}
      <View className="gap-2">
        <FailureBanner error={ack.error} />
        <Button label={t('confirm.acceptDisclosure')} busy={ack.isPending} onPress={accept} />
        <Button label={t('ui.notNow')} variant="secondary" onPress={onClose} />
      </View>
    </View>
  );
}
