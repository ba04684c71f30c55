import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './components/app/CrashBoundary';
import { QueryProvider } from './components/app/QueryProvider';
import { StartupGate } from './components/app/StartupGate';
import { DialogProvider, ToastProvider } from './components/ui';
import { useCatalogLifecycle } from './hooks/useCatalogLifecycle';
import { createI18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppDependencies } from './services/dependencies';

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [i18n] = useState(createI18n);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ToastProvider>
              <QueryProvider>
                <StartupGate dependencies={dependencies}>
                  <CrashBoundary crashReporter={dependencies.crashReporter}>
                    <DialogProvider>
                      <CatalogLifecycle />
                      <RootNavigator />
                    </DialogProvider>
                  </CrashBoundary>
                </StartupGate>
              </QueryProvider>
            </ToastProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** A leaf, so that sync state never re-renders the navigator. */
function CatalogLifecycle() {
  useCatalogLifecycle();
  return null;
}
