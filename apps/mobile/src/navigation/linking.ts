import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { settings } from '@/settings';
import type { TabName } from './params';
import { stackScreens } from './screens';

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

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: settings.linkPrefixes,
  // A linked screen opens above the tabs, so that back has somewhere to go.
  config: { initialRouteName: 'Main', screens },
};
