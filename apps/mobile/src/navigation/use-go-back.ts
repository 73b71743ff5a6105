import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back, or to the first screen when this one was opened by a link with nothing beneath it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) return navigation.goBack();
    const [name] = navigation.getState()?.routeNames ?? [];
    if (name) navigation.dispatch({ type: 'RESET', payload: { routes: [{ name }] } });
  }, [navigation]);
}
