import { createElement } from 'react';

import { App } from './src/App';
import {
  createDeviceDependencies,
  createServerDependencies,
} from './src/createDependencies';
import { registerApp } from './src/registerApp';
import { startCrashReporter } from './src/services/bugsnagCrashReporter';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
}

const dependencies = {
  crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
  ...createDeviceDependencies(),
  ...createServerDependencies(apiUrl),
};

registerApp(() => createElement(App, { dependencies }));
