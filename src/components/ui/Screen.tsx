import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { Header, type HeaderProps } from './Header';

/** A red header above `children`, which fill the remaining height. */
export function Screen({
  children,
  ...headerProps
}: HeaderProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Header {...headerProps} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
