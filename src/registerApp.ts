import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

/** Prepares the native modules and starts `Root`. Each entry point calls it once. */
export function registerApp(Root: ComponentType) {
  // By default NetInfo polls a third-party host on iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(Root);
}
