import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing, useIsCompact } from '../../theme';
import { Icon, type IconName } from './Icon';
import { MessageText } from './MessageText';

const CIRCLE_SIZE = 120;
const COMPACT_CIRCLE_SIZE = 80;

export interface StateMessageProps {
  title: string;
  message?: string;
  /** The icon in the circle. `artwork` replaces it with a drawing. */
  icon?: IconName;
  artwork?: ReactNode;
  /** The next actions. */
  children?: ReactNode;
}

/** An empty, error or offline state. StateView gives it a screen of its own. */
export function StateMessage({
  title,
  message,
  icon,
  artwork,
  children,
}: StateMessageProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const size = isCompact ? COMPACT_CIRCLE_SIZE : CIRCLE_SIZE;
  return (
    <View
      aria-live="polite"
      style={[styles.state, isCompact && styles.compactState]}
    >
      <View style={[styles.circle, { width: size, height: size }]}>
        {artwork ??
          (icon && <Icon name={icon} size={size * 0.45} color="primaryText" />)}
      </View>
      <MessageText title={title} message={message} />
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  state: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: 340,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  compactState: { paddingTop: spacing.lg },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primarySubtle,
  },

  actions: { alignSelf: 'stretch', gap: spacing.sm, paddingTop: spacing.xs },
}));
