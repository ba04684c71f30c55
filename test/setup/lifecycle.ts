import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { fakeCamera } from '../fakes/fakeCamera';
import { fakeMailModules } from '../fakes/fakeMailModules';

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// The query cache's five-minute cleanup timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer as NodeJS.Timeout),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer as NodeJS.Timeout),
});

beforeEach(async () => {
  fakeCamera.reset();
  fakeMailModules.reset();
  await AsyncStorage.clear();
});
