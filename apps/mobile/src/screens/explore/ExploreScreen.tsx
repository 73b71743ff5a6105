import { STOCK_SCREENS, type StockScreen } from '@sft/contract';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { ChipRow, IconButton, Screen, SearchField, type Option } from '@/components/ui';
import { useT } from '@/i18n';
import { TabHeader } from '@/navigation/TabHeader';
import { FilterSheet } from './FilterSheet';
import { hasFilters, type Filters } from './filters';
import { Results } from './Results';
import { ScreenedStocks } from './ScreenedStocks';
import { SHELF_ORDER, shelves, type ShelfName } from './shelves';
import { Watchlist } from './Watchlist';

const TYPING_PAUSE_MS = 350;

function useTextAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}

export function ExploreScreen() {
  const t = useT();
  const [tab, setTab] = useState<ShelfName | 'first'>('first');
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [filtering, setFiltering] = useState(false);
  const [screen, setScreen] = useState<StockScreen | 'all'>('all');
  const text = useTextAfterPause(typed.trim());
  const narrowed = text !== '' || hasFilters(filters);
  const classes = tab === 'first' ? [] : shelves[tab].classes;
  const offersScreens = tab === 'thai' && !narrowed;

  // The first tab is the watchlist until the user searches, and then it is every product.
  const tabs: Option<typeof tab>[] = [
    narrowed
      ? { value: 'first', label: t('explore.everything') }
      : { value: 'first', label: t('explore.watchlist'), icon: StarIcon },
    ...SHELF_ORDER.map((value) => ({ value, label: t(shelves[value].label) })),
  ];
  const screens = (['all', ...STOCK_SCREENS] as const).map((value) => ({
    value,
    label: t(`explore.screen_${value}`),
  }));

  function changeTab(next: typeof tab) {
    setTab(next);
    // A fund house or tax filter would silently empty another tab.
    setFilters({ riskLevel: filters.riskLevel });
  }

  return (
    <Screen scroll={false} header={<TabHeader title={t('navigation.explore')} />}>
      <View className="flex-row items-center gap-2 px-gutter pb-2">
        <SearchField
          className="flex-1"
          label={t('explore.search')}
          value={typed}
          onChangeText={setTyped}
        />
        <IconButton
          variant="dark"
          icon={SlidersHorizontalIcon}
          label={t('explore.filters')}
          dot={hasFilters(filters)}
          onPress={() => setFiltering(true)}
        />
      </View>
      <ChipRow label={t('explore.products')} options={tabs} value={tab} onChange={changeTab} />
      {offersScreens && (
        <ChipRow
          underlined
          label={t('explore.screens')}
          options={screens}
          value={screen}
          onChange={setScreen}
        />
      )}
      {tab === 'first' && !narrowed ? (
        <Watchlist onBrowse={() => changeTab('thai')} />
      ) : offersScreens && screen !== 'all' ? (
        <ScreenedStocks key={screen} screen={screen} />
      ) : (
        <Results
          key={tab}
          classes={classes}
          text={text}
          filters={filters}
          onClearFilters={() => setFilters({})}
          onSearchEverything={() => changeTab('first')}
          onClearText={() => setTyped('')}
        />
      )}
      <FilterSheet
        open={filtering}
        classes={classes}
        filters={filters}
        onApply={setFilters}
        onClose={() => setFiltering(false)}
      />
    </Screen>
  );
}
