import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { ChartDonutIcon } from 'phosphor-react-native/src/icons/ChartDonut';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Text } from '@/components/ui';
import { useT } from '@/i18n';

const tabs = [
  { name: 'Home', icon: HouseIcon, label: 'navigation.home' },
  { name: 'Explore', icon: CompassIcon, label: 'navigation.explore' },
  { name: 'Plans', icon: ChartDonutIcon, label: 'navigation.plans' },
  { name: 'Orders', icon: ReceiptIcon, label: 'navigation.orders' },
] as const;

const HALF_PILL = 31;

const styles = StyleSheet.create({ lift: { boxShadow: '0 4px 20px rgba(0, 0, 0, 0.1)' } });

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useT();
  const bottom = Math.max(insets.bottom, 12);
  return (
    <>
      {/* Hides the sliver of list that would show beneath the pill. */}
      <View
        className="absolute bottom-0 left-0 right-0 bg-page"
        style={{ height: bottom + HALF_PILL }}
      />
      <View
        role="tablist"
        aria-label={t('navigation.sections')}
        className="absolute left-5 right-5 flex-row rounded-pill border border-rule bg-raised px-2"
        style={[styles.lift, { bottom }]}
      >
        {tabs.map(({ name, icon, label }) => {
          const selected = state.routes[state.index]?.name === name;
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={selected}
              className="flex-1 items-center pb-2 pt-2.5"
              haptic
              onPress={() => navigation.navigate(name)}
            >
              <Icon
                icon={icon}
                tone={selected ? 'brand' : 'ink-quiet'}
                weight={selected ? 'fill' : 'regular'}
              />
              <Text
                variant="tag"
                tone={selected ? 'ink' : 'ink-quiet'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {t(label)}
              </Text>
            </Tap>
          );
        })}
      </View>
    </>
  );
}
