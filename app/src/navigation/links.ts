import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '@/constants/routes';

/** Every screen has a URL under /app/ that reloads. */
export function linksFor(inShop: boolean): LinkingOptions<StackRoutes> {
  return {
    prefixes: ['quotation://'],
    config: {
      path: 'app',
      // A screen opened by its link has the tabs behind it.
      initialRouteName: inShop ? 'Tabs' : undefined,
      screens: {
        SignIn: 'sign-in',
        SignUp: 'sign-up',
        PasswordReset: 'reset',
        Invite: 'invite',
        CreateShop: 'create-shop',
        Tabs: { screens: { Home: 'home', Catalogue: 'catalogue', Scan: 'scan', Quotations: 'quotations', More: 'more' } },
        Product: 'products/:id',
        ProductEdit: 'edit-product/:id?',
        Tags: 'tags/:id?',
        Editor: 'editor/:id',
        Quotation: 'quotations/:id',
        Customers: 'customers',
        Customer: 'customers/:id',
        CustomerEdit: 'edit-customer/:id?',
        PurchaseOrders: 'orders',
        PurchaseOrder: 'orders/:id',
        Analytics: 'analytics',
        Staff: 'staff',
        Settings: 'settings',
        ShopSettings: 'settings/shop',
        DeleteData: 'settings/delete',
        PendingChanges: 'pending',
      },
    },
  };
}
