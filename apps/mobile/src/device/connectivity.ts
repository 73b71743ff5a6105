import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './interfaces';

// NetInfo would otherwise ping Google. Whether our own server answers is checked in api/reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  watch: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
