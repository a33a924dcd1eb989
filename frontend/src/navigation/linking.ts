import type { LinkingOptions } from '@react-navigation/native';

import type { RootParamList } from './route-params';

export const LINK_PREFIX = 'hoverspot://';

export const linking: LinkingOptions<RootParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Map: { path: 'check', parse: { lat: Number, lng: Number } } } },
      SpotDetail: 'spots/:spotId',
    },
  },
};
