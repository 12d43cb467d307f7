import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabRoutes } from '@/constants/routes';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { fetchedLater } from './fetchedLater';
import { PillBar } from './PillBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function drawBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return <PillBar current={state.routes[state.index]?.name} onOpen={(tab) => navigation.navigate(tab)} />;
}

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={drawBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Catalogue" component={fetchedLater('CatalogueScreen')} />
      <Tabs.Screen name="Scan" component={fetchedLater('ScanScreen')} />
      <Tabs.Screen name="Quotations" component={fetchedLater('QuotationListScreen')} />
      <Tabs.Screen name="More" component={fetchedLater('MoreScreen')} />
    </Tabs.Navigator>
  );
}
