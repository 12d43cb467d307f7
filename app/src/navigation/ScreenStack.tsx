import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackRoutes } from '@/constants/routes';
import { useSession } from '@/hooks/useSession';
import { CreateShopScreen } from '@/screens/account/CreateShopScreen';
import { InviteScreen } from '@/screens/account/InviteScreen';
import { PasswordResetScreen } from '@/screens/account/PasswordResetScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { SignUpScreen } from '@/screens/account/SignUpScreen';
import { AnalyticsScreen } from '@/screens/analytics/AnalyticsScreen';
import { ProductEditScreen } from '@/screens/catalogue/ProductEditScreen';
import { ProductScreen } from '@/screens/catalogue/ProductScreen';
import { TagsScreen } from '@/screens/catalogue/TagsScreen';
import { CustomerEditScreen } from '@/screens/customers/CustomerEditScreen';
import { CustomerListScreen } from '@/screens/customers/CustomerListScreen';
import { CustomerScreen } from '@/screens/customers/CustomerScreen';
import { EditorScreen } from '@/screens/editor/EditorScreen';
import { PurchaseOrderListScreen } from '@/screens/orders/PurchaseOrderListScreen';
import { PurchaseOrderScreen } from '@/screens/orders/PurchaseOrderScreen';
import { QuotationDetailScreen } from '@/screens/quotations/QuotationDetailScreen';
import { DeleteDataScreen } from '@/screens/settings/DeleteDataScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ShopSettingsScreen } from '@/screens/settings/ShopSettingsScreen';
import { StaffScreen } from '@/screens/staff/StaffScreen';
import { PendingChangesScreen } from '@/screens/sync/PendingChangesScreen';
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
          <Stack.Screen name="Product" component={ProductScreen} />
          <Stack.Screen name="ProductEdit" component={ProductEditScreen} />
          <Stack.Screen name="Tags" component={TagsScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
          <Stack.Screen name="Quotation" component={QuotationDetailScreen} />
          <Stack.Screen name="Customers" component={CustomerListScreen} />
          <Stack.Screen name="Customer" component={CustomerScreen} />
          <Stack.Screen name="CustomerEdit" component={CustomerEditScreen} />
          <Stack.Screen name="PurchaseOrders" component={PurchaseOrderListScreen} />
          <Stack.Screen name="PurchaseOrder" component={PurchaseOrderScreen} />
          <Stack.Screen name="Analytics" component={AnalyticsScreen} />
          <Stack.Screen name="Staff" component={StaffScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ShopSettings" component={ShopSettingsScreen} />
          <Stack.Screen name="PendingChanges" component={PendingChangesScreen} />
        </>
      )}
      {phase !== 'signedOut' && <Stack.Screen name="DeleteData" component={DeleteDataScreen} />}
      {/* These stay open when an old session turns out to have ended, and close themselves once their link is used. */}
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
    </Stack.Navigator>
  );
}
