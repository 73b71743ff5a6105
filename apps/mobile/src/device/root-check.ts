import Constants, { ExecutionEnvironment } from 'expo-constants';
import JailMonkey from 'jail-monkey';
import type { RootCheck } from './interfaces';

// Expo Go lacks the native module. In any other build its absence must not pass for a clean phone.
const inExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;

export const rootCheck: RootCheck = {
  isRooted: () => !inExpoGo && JailMonkey.isJailBroken(),
};
