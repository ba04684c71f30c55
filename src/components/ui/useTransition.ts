import { useEffect, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../../theme';

/**
 * Animates `progress` to 1 while `content` is defined and back to 0 after it.
 * `shownContent` keeps the last content until the exit has finished.
 * Reanimated skips the animation when the system asks for reduced motion.
 */
export function useTransition<Content>(content: Content | undefined) {
  const isVisible = content !== undefined;
  const progress = useSharedValue(0);
  const [lastContent, setLastContent] = useState(content);
  if (isVisible && content !== lastContent) {
    setLastContent(content);
  }

  useEffect(() => {
    progress.set(
      withTiming(isVisible ? 1 : 0, { duration: durations.transition }),
    );
  }, [isVisible, progress]);

  const isExiting = !isVisible && lastContent !== undefined;
  useEffect(() => {
    if (!isExiting) {
      return;
    }
    const timer = setTimeout(
      () => setLastContent(undefined),
      durations.transition,
    );
    return () => clearTimeout(timer);
  }, [isExiting]);

  return { progress, shownContent: content ?? lastContent };
}
