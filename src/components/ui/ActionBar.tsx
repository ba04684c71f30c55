import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';

/** A screen's main actions, fixed above the tab bar. */
export function ActionBar({ children }: { children: ReactNode }) {
  return <View style={useStyles().bar}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
