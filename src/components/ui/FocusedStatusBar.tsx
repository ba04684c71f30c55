import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Sets the status bar's style while its screen has focus. */
export function FocusedStatusBar({ style }: { style: 'light' | 'auto' }) {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
