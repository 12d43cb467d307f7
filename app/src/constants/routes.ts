import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Catalogue: undefined;
  Scan: undefined;
  Quotations: undefined;
  More: undefined;
};

/** Params are text, since on the web they live in the URL. */
export type StackRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: undefined;
  Invite: undefined;
  CreateShop: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Product: { id: string };
  ProductEdit: { id?: string } | undefined;
  /** `id` is a product to start with. */
  Tags: { id?: string } | undefined;
  /** `id` is the working copy's, which is also the quotation's. `line` is a line to open. */
  Editor: { id: string; line?: string };
  Quotation: { id: string };
  Customers: undefined;
  Customer: { id: string };
  CustomerEdit: { id?: string } | undefined;
  PurchaseOrders: undefined;
  PurchaseOrder: { id: string };
  Analytics: undefined;
  Staff: undefined;
  Settings: undefined;
  ShopSettings: undefined;
  DeleteData: undefined;
  PendingChanges: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- this is how React Navigation takes route types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
