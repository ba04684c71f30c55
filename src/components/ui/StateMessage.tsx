import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StateMessageProps {
  title: string;
  message?: string;
  /** The icon in the circle. `artwork` replaces it with a drawing. */
  icon?: IconName;
  artwork?: ReactNode;
  /** The next actions. */
  children?: ReactNode;
}

/** An empty, error or offline state. Place it in a ScrollBody or a list. */
export function StateMessage({
  title,
  message,
  icon,
  artwork = icon && <Icon name={icon} size={56} color="primaryText" />,
  children,
}: StateMessageProps) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.state}>
      <View style={styles.circle}>{artwork}</View>
      <View style={styles.text}>
        <Text role="heading" variant="section" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  state: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  circle: {
    width: 132,
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primarySubtle,
  },
  text: { gap: spacing.xs, maxWidth: 320 },
  actions: { width: '100%', maxWidth: 320, gap: spacing.sm },
}));
