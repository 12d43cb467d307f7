import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '@/constants/routes';
import { openedLink } from '@/platform/openedLink';

type LinkedState = ReturnType<typeof getStateFromPath>;

const OUTSIDE_A_SHOP: string[] = ['SignIn', 'SignUp', 'PasswordReset', 'Invite', 'CreateShop'] satisfies (keyof StackRoutes)[];

let waitingLink: LinkedState;

/** The screens of a shop's link that was opened before signing in. They are given once. */
export function takeWaitingLink(): LinkedState {
  const state = waitingLink;
  waitingLink = undefined;
  return state;
}

/** Every screen has a URL under /app/ that reloads. */
export function linksFor(inShop: boolean): LinkingOptions<StackRoutes> {
  return {
    ...openedLink.source,
    prefixes: ['quotation://'],
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      if (!inShop && state?.routes.every(({ name }) => !OUTSIDE_A_SHOP.includes(name))) {
        waitingLink = getStateFromPath(path, linksFor(true).config);
      }
      return state;
    },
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
