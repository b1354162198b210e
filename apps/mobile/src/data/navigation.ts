import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackNavigationProp } from '@react-navigation/native-stack';

export const SIGNED_OUT_SCREENS = ['SignIn', 'SignUp', 'ResetPassword'] as const;
/** Open to everyone, signed in or not. */
export const PUBLIC_SCREENS = ['SeePrices', 'Prices'] as const;
export const TABS = ['Home', 'Shop', 'Orders', 'Account'] as const;
export const WIZARD_STEPS = ['FromTo', 'Bags', 'Collection', 'Rates', 'Review'] as const;

export type TabName = (typeof TABS)[number];
export type WizardStep = (typeof WIZARD_STEPS)[number];
export type AddressPurpose = 'from' | 'to' | 'checkout';

export type TabParams = Record<TabName, undefined>;
export type WizardParams = Record<WizardStep, undefined>;

/** Params show in the web address, so they hold nothing that points to a person. */
export type RootParams = Record<(typeof SIGNED_OUT_SCREENS)[number], undefined> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Booking: NavigatorScreenParams<WizardParams> | undefined;
  SeePrices: undefined;
  Prices: { fromZip: string; toZip: string; bag?: string; weight?: string; count?: string; needBy?: string };
  TripDetail: { tripId: string; justBooked?: boolean };
  ParcelTracking: { tripId: string; parcelId: string };
  LabelViewer: { tripId: string; parcelId?: string };
  ShareTrip: { tripId: string };
  /** `address` takes that end from its saved address again, and `remove` takes a bag off. */
  ChangeTrip: { tripId: string; address?: 'from' | 'to'; remove?: string };
  Reschedule: { tripId: string; to: 'pickup' | 'dropoff' };
  DropoffLocations: { tripId: string };
  Product: { productId: string };
  Cart: undefined;
  Checkout: undefined;
  PayBalance: { orderId: string };
  OrdersAdmin: undefined;
  Addresses: undefined;
  AddressForm: { addressId?: string; pickFor?: AddressPurpose; zip?: string } | undefined;
  MyBags: undefined;
  AddBag: undefined;
  Profile: undefined;
  Passkeys: undefined;
  Support: { tripId?: string; parcelId?: string; orderId?: string } | undefined;
  DeleteAccount: undefined;
};

type EveryParams = RootParams & TabParams & WizardParams;

/** An entry of a feature's `screens.ts`. The shell places it in a navigator by its name. */
export interface ScreenSpec {
  name: Exclude<keyof EveryParams, 'Tabs' | 'Booking'>;
  /** The whole web path, with `:param` for params. */
  path: string;
  /** The browser tab's title. */
  title: string;
  options?: NativeStackNavigationOptions;
}

/** Tabs and wizard steps can be named directly from their own navigator only; go through `Tabs` or `Booking` elsewhere. */
export function useAppNavigation(): NativeStackNavigationProp<EveryParams> {
  return useNavigation<NativeStackNavigationProp<EveryParams>>();
}

export function useParams<Name extends keyof RootParams>(screen: Name): RootParams[Name] {
  const route = useRoute<RouteProp<Record<string, object | undefined>>>();
  if (route.name !== screen) throw new Error(`${route.name} asked for the params of ${screen}`);
  return route.params as RootParams[Name];
}

export function isWizardStep(name: string): name is WizardStep {
  return WIZARD_STEPS.some((step) => step === name);
}

/** Params for `Booking` that open a step with the earlier ones behind it. */
export function wizardAt(step: WizardStep): { state: { routes: { name: WizardStep }[] } } {
  return {
    state: { routes: WIZARD_STEPS.slice(0, WIZARD_STEPS.indexOf(step) + 1).map((name) => ({ name })) },
  };
}
