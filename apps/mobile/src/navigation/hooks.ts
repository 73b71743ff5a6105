import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { RootParams, TabName } from './params';

export { useGoBack } from './use-go-back';

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<RootParams>>();

export function useParams<Name extends keyof RootParams>(): RootParams[Name] {
  return useRoute<{ key: string; name: Name; params: RootParams[Name] }>().params;
}

/** Closes whatever lies above the tabs, and shows one of them. */
export function useOpenTab(): (tab: TabName) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (screen) => navigation.navigate('Main', { screen: 'Tabs', params: { screen } }, { pop: true }),
    [navigation],
  );
}
