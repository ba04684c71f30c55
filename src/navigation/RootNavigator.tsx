import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { PendingOrderPrompt } from '../components/order/PendingOrderPrompt';
import { OrderSentScreen } from '../screens/order/OrderSentScreen';
import { ProductScannerScreen } from '../screens/scanner/ProductScannerScreen';
import { VinScannerScreen } from '../screens/scanner/VinScannerScreen';
import { useTheme } from '../theme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      {/* These are cards, because a native modal would cover the toasts on iOS. */}
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'fade_from_bottom',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ProductScanner" component={ProductScannerScreen} />
        <Stack.Screen name="VinScanner" component={VinScannerScreen} />
        <Stack.Screen name="OrderSent" component={OrderSentScreen} />
      </Stack.Navigator>
      <PendingOrderPrompt />
    </NavigationContainer>
  );
}
