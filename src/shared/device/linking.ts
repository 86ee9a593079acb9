import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../navigation';

/** The widget opens trucknav://map. */
export const linking: LinkingOptions<StackParams> | undefined = {
  prefixes: ['trucknav://'],
  config: { screens: { Tabs: { screens: { Map: 'map' } } } },
};
