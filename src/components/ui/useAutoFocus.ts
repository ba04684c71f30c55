import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { durations } from '../../theme';

/**
 * Focuses the returned input once its sheet or dialog is up. TextInput's own
 * `autoFocus` ignores `selectTextOnFocus` on iOS, so typing 5 over 2 would give
 * 25, and it opens no keyboard in an Android Modal.
 */
export function useAutoFocus(isEnabled: boolean | undefined) {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const timer = setTimeout(
      () => inputRef.current?.focus(),
      durations.transition,
    );
    return () => clearTimeout(timer);
  }, [isEnabled]);
  return inputRef;
}
