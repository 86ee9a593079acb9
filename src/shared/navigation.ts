import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  /** `dockId` brings that dock into view. */
  Map: { dockId?: string } | undefined;
  Docks: undefined;
  Favourites: undefined;
  Settings: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TruckProfile: undefined;
  About: undefined;
  HazardList: undefined;
  DockDetail: { dockId: string };
  RoutePlanner: undefined;
  Navigation: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const navigationRef = createNavigationContainerRef<StackParams>();

/** Opens a screen, going back to it if it is already in the stack. */
export function goTo<Name extends keyof StackParams>(name: Name, params?: StackParams[Name]): void {
  navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params, pop: true } });
}
