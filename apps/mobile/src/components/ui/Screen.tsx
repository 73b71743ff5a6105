import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope, useScheme } from '@/theme';
import { FailedRefreshNotice } from './FailedRefresh';
import { useBottomClearance } from './use-bottom-clearance';
import { usePullToRefresh } from './use-pull-to-refresh';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Turn it off around a list, which scrolls and pads itself. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  /** Uses the dark palette in both themes. */
  dark?: boolean;
  /** Leaves room for the floating tab bar. */
  inTabs?: boolean;
  testID?: string;
  children?: ReactNode;
}

/** For the rest of the field, and its error. */
const ROOM_UNDER_CARET = 64;

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });

export function Screen({ dark, ...props }: ScreenProps) {
  const appScheme = useScheme();
  const scheme = dark ? 'dark' : appScheme;
  const focused = useIsFocused();
  return (
    <ThemeScope scheme={scheme}>
      {focused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <Frame {...props} />
    </ThemeScope>
  );
}

function Frame(props: ScreenProps) {
  const { header, footer, scroll = true, onRefresh, inTabs, children } = props;
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance(inTabs);
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }} testID={props.testID}>
      {header}
      <FailedRefreshNotice>
        {scroll ? (
          <PageScroll
            bottomOffset={(footer ? footerHeight - insets.bottom : 0) + ROOM_UNDER_CARET}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.grow, { paddingBottom: footer ? 16 : clearance }]}
          >
            <View className="grow gap-4 px-gutter pt-2">{children}</View>
          </PageScroll>
        ) : (
          <View className="flex-1">{children}</View>
        )}
      </FailedRefreshNotice>
      {footer ? (
        // The keyboard covers the home bar, so the room left for it is given back.
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 bg-page px-gutter pt-2"
            style={{ paddingBottom: insets.bottom + 12 }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Brings the field that is being typed in out from under the keyboard, as a browser does by itself. */
function PageScroll({ bottomOffset, ...rest }: ScrollViewProps & { bottomOffset: number }) {
  const props = {
    ...rest,
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
  } as const;
  // A page of text alone must be scrollable from a computer's keyboard.
  if (Platform.OS === 'web') return <ScrollView tabIndex={0} {...props} />;
  return <KeyboardAwareScrollView bottomOffset={bottomOffset} {...props} />;
}
