import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Vehicle } from '../domain/vehicle';

/** Every tab's stack can show these screens, so Back stays within the tab. */
export type TabStackParamList = {
  FitmentHome: undefined;
  VehiclePicker: { source: 'service' | 'savedGuide' };
  VinEntry: { scannedVin: string } | undefined;
  FitmentResult: { vehicle: Vehicle };
  ClipStyleGuide: undefined;
  ClipStyleDetail: { code: string };
  Catalog: undefined;
  ProductDetail: { productId: string };
  SizeGrid: { series: string } | { clipStyleCode: string };
  BinLabels: { title: string; productIds: string[] };
  OrderPad: undefined;
  SendPreview: undefined;
  OrderHistory: undefined;
  OrderDetail: { orderId: string };
  SavedLists: undefined;
  SavedListDetail: { listId: string };
  Knowledge: undefined;
  Article: { articleId: string };
  Settings: undefined;
};

type TabParams = NavigatorScreenParams<TabStackParamList> | undefined;

export type TabParamList = {
  FitmentTab: TabParams;
  CatalogTab: TabParams;
  OrderPadTab: TabParams;
  KnowledgeTab: TabParams;
  SettingsTab: TabParams;
};

/** Screens that cover the tab bar. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProductScanner: undefined;
  VinScanner: undefined;
  OrderSent: { orderId: string };
};

/** An action that a stack cannot handle bubbles up to the tabs and the root. */
type AppParamList = TabStackParamList & TabParamList & RootStackParamList;

export type ScreenProps<Name extends keyof AppParamList> =
  NativeStackScreenProps<AppParamList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends AppParamList {}
  }
}
