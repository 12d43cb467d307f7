import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackRoutes } from '@/constants/routes';
import { useSession } from '@/hooks/useSession';
import { CreateShopScreen } from '@/screens/account/CreateShopScreen';
import { InviteScreen } from '@/screens/account/InviteScreen';
import { PasswordResetScreen } from '@/screens/account/PasswordResetScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { SignUpScreen } from '@/screens/account/SignUpScreen';
import { fetchedLater } from './fetchedLater';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Inner screens stack above the tabs, so each has one URL and Back returns to wherever it was opened from. */
export function ScreenStack(): ReactElement {
  const { phase } = useSession();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {phase === 'signedOut' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
        </>
      )}
      {phase === 'noShop' && <Stack.Screen name="CreateShop" component={CreateShopScreen} />}
      {phase === 'inShop' && (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="Product" component={fetchedLater('ProductScreen')} />
          <Stack.Screen name="ProductEdit" component={fetchedLater('ProductEditScreen')} />
          <Stack.Screen name="Tags" component={fetchedLater('TagsScreen')} />
          <Stack.Screen name="Editor" component={fetchedLater('EditorScreen')} />
          <Stack.Screen name="Quotation" component={fetchedLater('QuotationDetailScreen')} />
          <Stack.Screen name="Customers" component={fetchedLater('CustomerListScreen')} />
          <Stack.Screen name="Customer" component={fetchedLater('CustomerScreen')} />
          <Stack.Screen name="CustomerEdit" component={fetchedLater('CustomerEditScreen')} />
          <Stack.Screen name="PurchaseOrders" component={fetchedLater('PurchaseOrderListScreen')} />
          <Stack.Screen name="PurchaseOrder" component={fetchedLater('PurchaseOrderScreen')} />
          <Stack.Screen name="Analytics" component={fetchedLater('AnalyticsScreen')} />
          <Stack.Screen name="Staff" component={fetchedLater('StaffScreen')} />
          <Stack.Screen name="Settings" component={fetchedLater('SettingsScreen')} />
          <Stack.Screen name="ShopSettings" component={fetchedLater('ShopSettingsScreen')} />
          <Stack.Screen name="PendingChanges" component={fetchedLater('PendingChangesScreen')} />
        </>
      )}
      {phase !== 'signedOut' && <Stack.Screen name="DeleteData" component={fetchedLater('DeleteDataScreen')} />}
      {/* These stay open when an old session turns out to have ended, and close themselves once their link is used. */}
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
    </Stack.Navigator>
  );
}
