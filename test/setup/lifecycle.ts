import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { fakeCamera } from '../fakes/fakeCamera';
import { fakeMailModules } from '../fakes/fakeMailModules';

// React records a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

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
