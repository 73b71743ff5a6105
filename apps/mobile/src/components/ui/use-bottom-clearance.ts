import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TAB_BAR_CLEARANCE = 104;
const END_OF_PAGE = 24;

/** The room that scrolling content leaves at its end, for the home bar and the floating tabs. */
export function useBottomClearance(inTabs = false): number {
  return useSafeAreaInsets().bottom + (inTabs ? TAB_BAR_CLEARANCE : END_OF_PAGE);
}
