/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories load their modules lazily. */
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-camera', () => require('../fakes/fakeCamera').expoCameraMock);
jest.mock(
  'expo-clipboard',
  () => require('../fakes/fakeMailModules').expoClipboardMock,
);
jest.mock(
  'expo-file-system',
  () => require('../fakes/fakeMailModules').expoFileSystemMock,
);
jest.mock(
  'expo-mail-composer',
  () => require('../fakes/fakeMailModules').expoMailComposerMock,
);
jest.mock(
  'expo-sharing',
  () => require('../fakes/fakeMailModules').expoSharingMock,
);
jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => undefined),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/labels.pdf' })),
}));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [
    { languageCode: 'en', languageTag: 'en-US', regionCode: 'US' },
  ]);
  return { getLocales, useLocales: () => getLocales() };
});

// Jest has no layout engine, and FlashList renders only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});
