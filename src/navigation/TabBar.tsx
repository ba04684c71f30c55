import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { usePadLineCount } from '../hooks/useOrderPad';
import { createThemedStyles, spacing } from '../theme';
import type { TabParamList } from './routes';
import { TabButton } from './TabButton';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const lineCount = usePadLineCount();

  function selectTab(route: (typeof state.routes)[number]) {
    // The focused tab's stack listens to tabPress and returns to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      testID="tab-bar"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={state.index === index}
          lineCount={route.name === 'OrderPadTab' ? lineCount : 0}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.tabBar,
  },
}));
