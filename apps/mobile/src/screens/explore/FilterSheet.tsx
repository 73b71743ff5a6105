import { isFundClass, type AssetClass } from '@sft/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useFundHouses } from '@/api/hooks/instruments';
import { instrumentName } from '@/components/finance';
import { Button, Checkbox, Chip, Loaded, Sheet, Skeleton, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import type { Filters } from './filters';

const RISK_LEVELS = [1, 2, 3, 4, 5, 6, 7, 8];
/** Some twenty houses scroll sideways, which keeps the buttons in view. */
const HOUSE_ROWS = 4;

interface FilterFormProps {
  /** None means every product. */
  classes: readonly AssetClass[];
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ open, ...form }: FilterFormProps & { open: boolean }) {
  return (
    <Sheet open={open} onClose={form.onClose} title={useT()('explore.filters')}>
      <FilterForm {...form} />
    </Sheet>
  );
}

function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label}>
      <Text variant="label" tone="ink-quiet">
        {label}
      </Text>
      {children}
    </View>
  );
}

/** Deals items into rows, so that they read down each column. */
const dealInto = <Item,>(rowCount: number, items: Item[]) =>
  Array.from({ length: rowCount }, (_, row) => items.filter((_, at) => at % rowCount === row));

interface HouseChipsProps {
  classes: readonly AssetClass[];
  chosen: Filters['house'];
  onChoose: (house: Filters['house']) => void;
}

function HouseChips({ classes, chosen, onChoose }: HouseChipsProps) {
  const t = useT();
  const language = useLanguage();
  return (
    <Loaded query={useFundHouses(classes)} skeleton={<Skeleton className="h-48" />}>
      {({ items }) => (
        <ChipGroup label={t('explore.fundHouse')}>
          <View className="-mx-5">
            <ScrollView horizontal showsHorizontalScrollIndicator={false}>
              <View className="px-5">
                {dealInto(HOUSE_ROWS, items).map((houses, row) => (
                  <View key={row} className="flex-row gap-2">
                    {houses.map((house) => (
                      <Chip
                        key={house.name}
                        label={instrumentName(house, language)}
                        selected={house.name === chosen?.name}
                        onPress={() => onChoose(house.name === chosen?.name ? undefined : house)}
                      />
                    ))}
                  </View>
                ))}
              </View>
            </ScrollView>
          </View>
        </ChipGroup>
      )}
    </Loaded>
  );
}

function FilterForm({ classes, filters, onApply, onClose }: FilterFormProps) {
  const t = useT();
  const [draft, setDraft] = useState(filters);
  const everything = classes.length === 0;

  function apply(chosen: Filters) {
    onApply(chosen);
    onClose();
  }

  return (
    <>
      <ChipGroup label={t('explore.riskLevel')}>
        <View className="flex-row flex-wrap justify-between">
          {RISK_LEVELS.map((level) => (
            <Chip
              className="w-[23.5%]"
              key={level}
              label={String(level)}
              selected={level === draft.riskLevel}
              onPress={() =>
                setDraft({ ...draft, riskLevel: level === draft.riskLevel ? undefined : level })
              }
            />
          ))}
        </View>
      </ChipGroup>
      {(everything || classes.includes('fund')) && (
        <Checkbox
          label={t('explore.taxSavingOnly')}
          checked={draft.taxSaving === true}
          onChange={(checked) => setDraft({ ...draft, taxSaving: checked || undefined })}
        />
      )}
      {(everything || classes.some(isFundClass)) && (
        <HouseChips
          classes={classes}
          chosen={draft.house}
          onChoose={(house) => setDraft({ ...draft, house })}
        />
      )}
      <View className="flex-row gap-2 pt-2">
        <Button
          className="flex-1"
          variant="secondary"
          label={t('explore.reset')}
          onPress={() => apply({})}
        />
        <Button className="flex-[2]" label={t('explore.apply')} onPress={() => apply(draft)} />
      </View>
    </>
  );
}
