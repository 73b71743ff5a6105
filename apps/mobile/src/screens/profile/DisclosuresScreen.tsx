import type { Disclosure, Operator } from '@sft/contract';
import { formatDate } from '@sft/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { useDisclosures } from '@/api/hooks/disclosures';
import { DisclosureBody } from '@/components/disclosure';
import {
  DetailRow,
  Header,
  ListRow,
  Loaded,
  Panel,
  Screen,
  Section,
  Sheet,
  Text,
} from '@/components/ui';
import { useLanguage, useT } from '@/i18n';

function DisclosureRow({ disclosure }: { disclosure: Disclosure }) {
  const t = useT();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const { ackedAt } = disclosure;
  const title = disclosure.title[language];
  const status = ackedAt
    ? t('disclosures.acceptedOn', { date: formatDate(ackedAt, language) })
    : t('disclosures.notAccepted');
  return (
    <>
      <ListRow title={title} subtitle={status} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <DisclosureBody disclosure={disclosure} />
      </Sheet>
    </>
  );
}

function Licences({ operator }: { operator: Operator | null }) {
  const t = useT();
  const language = useLanguage();
  return (
    <Section title={t('disclosures.licences')}>
      <Panel>
        <Text variant={operator ? 'row' : 'note'} tone={operator ? 'ink' : 'ink-quiet'}>
          {operator?.name[language] ?? t('disclosures.noLicences')}
        </Text>
        {operator?.licences.map(({ name, number }) => (
          <DetailRow key={number} label={name[language]} value={number} />
        ))}
      </Panel>
    </Section>
  );
}

export function DisclosuresScreen() {
  const t = useT();
  return (
    <Screen header={<Header title={t('disclosures.title')} />}>
      <Loaded query={useDisclosures()}>
        {({ items, operator }) => (
          <>
            <View>
              {items.map((item) => (
                <DisclosureRow key={item.topic} disclosure={item} />
              ))}
            </View>
            <Licences operator={operator} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
