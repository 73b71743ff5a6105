import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { settings } from '@/settings';
import type { TabName } from './params';
import { stackScreens } from './screens';
import { holdForSession } from './waiting-link';

const tabPaths: Record<TabName, string> = {
  Home: '',
  Explore: 'explore',
  Plans: 'plans',
  Orders: 'orders',
};

const screens: Record<string, string | object> = {
  Main: { screens: { Tabs: { screens: tabPaths } } },
  ...Object.fromEntries(stackScreens.map(([name, { path }]) => [name, path])),
};

const needsSession = (route?: { name: string }) =>
  !stackScreens.some(([name, { access }]) => name === route?.name && access !== undefined);

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: settings.linkPrefixes,
  // A linked screen opens above the tabs, so that back has somewhere to go.
  config: { initialRouteName: 'Main', screens },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    return state && needsSession(state.routes.at(-1)) && holdForSession(path) ? undefined : state;
  },
};
