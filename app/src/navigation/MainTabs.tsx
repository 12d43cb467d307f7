import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabRoutes } from '@/constants/routes';
import { CatalogueScreen } from '@/screens/catalogue/CatalogueScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { QuotationListScreen } from '@/screens/quotations/QuotationListScreen';
import { ScanScreen } from '@/screens/scan/ScanScreen';
import { PillBar } from './PillBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function drawBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return <PillBar current={state.routes[state.index]?.name} onOpen={(tab) => navigation.navigate(tab)} />;
}

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={drawBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Catalogue" component={CatalogueScreen} />
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Quotations" component={QuotationListScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
