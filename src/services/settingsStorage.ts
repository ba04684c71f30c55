import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  parseSettings,
  SETTINGS_STORAGE_KEY,
  type Settings,
} from '../domain/settings';

export async function loadSettings(): Promise<Settings> {
  // Unreadable settings must not lock the user out of the order pad.
  const json = await AsyncStorage.getItem(SETTINGS_STORAGE_KEY).catch(
    () => null,
  );
  return parseSettings(json);
}

export function saveSettings(settings: Settings): Promise<void> {
  return AsyncStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
}
