import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

// By default NetInfo polls a third-party host on iOS. This runs at import, because
// a poll that Bugsnag's start has begun cannot be stopped.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Holds the splash screen and starts `Root`. Each entry point calls it once. */
export function registerApp(Root: ComponentType) {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(Root);
}
