import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ToastContent } from '../../context/ToastContext';
import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useIsCompact,
  useIsSingleColumn,
} from '../../theme';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTransition } from './useTransition';

interface ToastProps {
  toast: ToastContent | undefined;
  onDismiss: () => void;
}

/** Sits under the header, clear of the keyboard and of each screen's main action. */
export function Toast({ toast, onDismiss }: ToastProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isSingleColumn = useIsSingleColumn();
  const insets = useSafeAreaInsets();
  const { progress, shownContent } = useTransition(toast);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * spacing.lg }],
  }));

  if (!shownContent) {
    return null;
  }
  const { title, message, tone = 'success', action } = shownContent;
  return (
    <Animated.View
      aria-hidden={!toast}
      style={[
        styles.toast,
        // Overlaps the header's edge, so it covers a search field there entirely.
        { top: insets.top + sizes.header - spacing.xxs },
        !toast && styles.inert,
        animatedStyle,
      ]}
    >
      <Touchable
        role="alert"
        label={message ? `${title}. ${message}` : title}
        onPress={onDismiss}
        style={[styles.body, isSingleColumn && styles.fullWidthBody]}
      >
        <IconCircle
          tone={tone}
          size={isCompact ? sizes.icon + spacing.sm : undefined}
        />
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          {message ? (
            <Text variant="caption" color="textMuted">
              {message}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderMedium,
    borderRadius: radius.card,
    backgroundColor: colors.overlay,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  inert: { pointerEvents: 'none' },
  body: {
    flexGrow: 1,
    flexBasis: '65%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  fullWidthBody: { flexBasis: '100%' },
  text: { flex: 1 },
}));
