import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../../theme';

interface CollapsibleProps {
  isCollapsed: boolean;
  children: ReactNode;
}

/** Fades its content and gives up its height. Reduced motion skips to the end. */
export function Collapsible({ isCollapsed, children }: CollapsibleProps) {
  const height = useSharedValue(0);
  const progress = useSharedValue(Number(isCollapsed));
  useEffect(() => {
    progress.set(
      withTiming(Number(isCollapsed), { duration: durations.transition }),
    );
  }, [isCollapsed, progress]);
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginTop: -height.get() * progress.get(),
  }));
  return (
    <View
      aria-hidden={isCollapsed}
      style={[styles.clip, isCollapsed && styles.inert]}
    >
      <Animated.View
        onLayout={event => height.set(event.nativeEvent.layout.height)}
        style={collapseStyle}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
