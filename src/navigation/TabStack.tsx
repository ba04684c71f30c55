import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BinLabelsScreen } from '../screens/catalog/BinLabelsScreen';
import { CatalogScreen } from '../screens/catalog/CatalogScreen';
import { ProductDetailScreen } from '../screens/catalog/ProductDetailScreen';
import { SizeGridScreen } from '../screens/catalog/SizeGridScreen';
import { ClipStyleDetailScreen } from '../screens/fitment/ClipStyleDetailScreen';
import { ClipStyleGuideScreen } from '../screens/fitment/ClipStyleGuideScreen';
import { FitmentHomeScreen } from '../screens/fitment/FitmentHomeScreen';
import { FitmentResultScreen } from '../screens/fitment/FitmentResultScreen';
import { VehiclePickerScreen } from '../screens/fitment/VehiclePickerScreen';
import { VinEntryScreen } from '../screens/fitment/VinEntryScreen';
import { ArticleScreen } from '../screens/knowledge/ArticleScreen';
import { KnowledgeScreen } from '../screens/knowledge/KnowledgeScreen';
import { OrderDetailScreen } from '../screens/order/OrderDetailScreen';
import { OrderHistoryScreen } from '../screens/order/OrderHistoryScreen';
import { OrderPadScreen } from '../screens/order/OrderPadScreen';
import { SavedListDetailScreen } from '../screens/order/SavedListDetailScreen';
import { SavedListsScreen } from '../screens/order/SavedListsScreen';
import { SendPreviewScreen } from '../screens/order/SendPreviewScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabStackParamList } from './routes';

const Stack = createNativeStackNavigator<TabStackParamList>();

interface TabStackProps {
  initialRouteName: keyof TabStackParamList;
}

export function TabStack({ initialRouteName }: TabStackProps) {
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="FitmentHome" component={FitmentHomeScreen} />
      <Stack.Screen name="VehiclePicker" component={VehiclePickerScreen} />
      <Stack.Screen name="VinEntry" component={VinEntryScreen} />
      <Stack.Screen name="FitmentResult" component={FitmentResultScreen} />
      <Stack.Screen name="ClipStyleGuide" component={ClipStyleGuideScreen} />
      <Stack.Screen name="ClipStyleDetail" component={ClipStyleDetailScreen} />
      <Stack.Screen name="Catalog" component={CatalogScreen} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="SizeGrid" component={SizeGridScreen} />
      <Stack.Screen name="BinLabels" component={BinLabelsScreen} />
      <Stack.Screen name="OrderPad" component={OrderPadScreen} />
      <Stack.Screen name="SendPreview" component={SendPreviewScreen} />
      <Stack.Screen name="OrderHistory" component={OrderHistoryScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="SavedLists" component={SavedListsScreen} />
      <Stack.Screen name="SavedListDetail" component={SavedListDetailScreen} />
      <Stack.Screen name="Knowledge" component={KnowledgeScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
