import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { createThemedStyles, spacing } from '../../theme';
import { useOverlayRegistration } from './overlayCount';
import { useTransition } from './useTransition';

interface OverlayProps {
  isVisible: boolean;
  placement: 'bottom' | 'center';
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  closesOnScrimPress: boolean;
  children: ReactElement;
}

/** The scrim, transition and keyboard avoidance that Sheet and Dialog share. */
export function Overlay({
  isVisible,
  placement,
  onClose,
  closesOnScrimPress,
  children,
}: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { progress, shownContent } = useTransition(
    isVisible ? children : undefined,
  );
  const travel = placement === 'bottom' ? 240 : spacing.lg;
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * travel }],
  }));
  useOverlayRegistration(isVisible);

  if (!shownContent) {
    return null;
  }
  return (
    <OverlayWindow onClose={onClose}>
      <View
        collapsable={false}
        aria-hidden={!isVisible}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, !isVisible && styles.inert]}
      >
        <Animated.View style={[styles.scrim, scrimStyle]}>
          <Pressable
            aria-hidden
            focusable={false}
            onPress={closesOnScrimPress ? onClose : undefined}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles[placement], { paddingTop: insets.top + spacing.lg }]}
        >
          <Animated.View style={[styles.content, contentStyle]}>
            {shownContent}
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </OverlayWindow>
  );
}

/**
 * iOS drops a Modal that opens while another view controller (a sheet, the
 * mail composer, the share sheet) is still closing. FullWindowOverlay presents
 * no view controller, so it always appears.
 */
function OverlayWindow({
  onClose,
  children,
}: {
  onClose: () => void;
  children: ReactNode;
}) {
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  inert: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  center: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  content: { flexShrink: 1 },
}));
