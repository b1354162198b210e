import type { Page } from '@playwright/test';
import { buy, newStaff } from '../../apps/server/test/admin/set-up';
import { BOX, MIAMI } from '../../apps/server/test/support/travellers';
import { wizardOn } from './wizard';

export interface Row {
  /** As in the feature's `screens.ts`. */
  name: string;
  url: string;
  /** The screen that leads here, and the test id of the control that does. */
  from?: [screen: string, control: string];
  /** A test id that shows once the screen has its data. */
  ready: string;
  /** It has nothing to show until the server has answered once. */
  loads?: boolean;
  /** The test id of what a new account sees instead. */
  empty?: string;
  /** Fills the screen in before it is checked. */
  fill?: (page: Page) => Promise<void>;
}

const bag = (nickname: string, lengthIn: number, widthIn: number, heightIn: number, weightLb: number) => ({
  ...BOX,
  packaging: 'case',
  nickname,
  lengthIn,
  widthIn,
  heightIn,
  weightLb,
});

/** A traveller with a trip under way, two booked, a bag of ours, an order and a balance to pay. */
export async function furnish(server, traveller) {
  const addAddress = async (changes) =>
    (await traveller.call('addAddress', { body: { ...MIAMI, ...changes } })).id;
  const aspen = {
    label: 'Ski lodge',
    company: 'Larchmont Lodge',
    line1: '315 East Dean Street',
    city: 'Aspen',
    state: 'CO',
    zip: '81611',
  };
  const campus = {
    label: 'Campus',
    company: 'Alder Hall',
    line1: '633 Clark Street',
    city: 'Evanston',
    state: 'IL',
    zip: '60208',
  };
  const moving = await traveller.book({
    toAddressId: await addAddress(aspen),
    pickupDate: '2027-03-10',
    parcels: [bag('Skis', 72, 12, 8, 24), bag('Boot bag', 22, 14, 12, 18)],
  });
  const dropoff = await traveller.book({
    toAddressId: await addAddress(campus),
    collection: 'dropoff',
    shipDate: '2027-03-15',
  });
  const trip = await traveller.book({
    pickupDate: '2027-03-12',
    pickupSpot: 'front_door',
    holdFor: { guestName: 'Dana Whitlock', arrivalDate: '2027-03-19' },
    parcels: [bag('Golf clubs', 48, 14, 12, 42), bag('Suitcase', 26, 18, 11, 38)],
  });
  await server.setClock('2027-03-11T18:00:00Z');
  await traveller.call('trackTrip', { params: { id: moving.id } });

  const product = (await traveller.call('listProducts')).items.find(({ name }) => name === 'Voyager 28');
  await traveller.call('addOwnedBag', { body: { bagModelId: product.id, quantity: 1 } });
  await buy(traveller, 'I');
  const order = await buy(traveller, 'II');
  await (await newStaff(server)).call('requestBalance', { params: { id: order.id } });
  await server.sandbox.call('grantStaff', { body: { email: traveller.email } });
  return { trip, moving, dropoff, product, order, toAddressId: traveller.toAddressId };
}

async function typeZips(page: Page) {
  await page.getByTestId('prices-from').fill('60607');
  await page.getByTestId('prices-to').fill('85251');
}

// prettier-ignore
export const SIGNED_OUT: Row[] = [
  { name: 'SignIn', url: '/sign-in', ready: 'sign-in-submit' },
  { name: 'SeePrices', url: '/prices', from: ['SignIn', 'see-prices'], ready: 'show-prices', fill: typeZips },
  { name: 'Prices', url: '/prices/60607/85251?bag=suitcase&weight=40&count=1', from: ['SeePrices', 'show-prices'], ready: 'rate-ground' },
  { name: 'SignUp', url: '/sign-up', from: ['SignIn', 'to-sign-up'], ready: 'sign-up-submit' },
  { name: 'ResetPassword', url: '/reset-password', from: ['SignIn', 'to-reset-password'], ready: 'reset-email' },
];

export function signedInRows({ trip, moving, dropoff, product, order, toAddressId }): Row[] {
  const chooseTo = (page: Page) => wizardOn(page).tap(`to-${toAddressId}`);
  const addToCart = (page: Page) => page.getByTestId('add-to-cart').click();
  async function addBags(page: Page) {
    await wizardOn(page).addBag('owned-1', { weightLb: '38', declaredValueCents: '600' });
    await wizardOn(page).addBag('medium-box', { weightLb: '24' });
  }
  // prettier-ignore
  return [
    { name: 'Home', url: '/', ready: `trip-${trip.id}`, loads: true, empty: 'no-trips' },

    { name: 'FromTo', url: '/book/addresses', from: ['Home', 'ship-luggage'], ready: 'to-chooser', loads: true, empty: 'from-add', fill: chooseTo },
    { name: 'Bags', url: '/book/bags', from: ['FromTo', 'continue-FromTo'], ready: 'step-Bags', fill: addBags },
    { name: 'Collection', url: '/book/collection', from: ['Bags', 'continue-Bags'], ready: 'collection-fee', loads: true },
    { name: 'Rates', url: '/book/rates', from: ['Collection', 'continue-Collection'], ready: 'rate-ground' },
    { name: 'Review', url: '/book/review', from: ['Rates', 'continue-Rates'], ready: 'review-total' },

    { name: 'TripDetail', url: `/trips/${trip.id}`, from: ['Home', `trip-${trip.id}`], ready: 'trip-status', loads: true },
    { name: 'LabelViewer', url: `/trips/${trip.id}/labels`, from: ['TripDetail', 'open-labels'], ready: 'label-picture-1', loads: true },
    { name: 'Reschedule', url: `/trips/${trip.id}/collection/pickup`, from: ['TripDetail', 'move-pickup'], ready: 'ready-time', loads: true },
    { name: 'ChangeTrip', url: `/trips/${trip.id}/change`, from: ['TripDetail', 'change-trip'], ready: 'edit-speed', loads: true },
    { name: 'ShareTrip', url: `/trips/${trip.id}/share`, from: ['TripDetail', 'share-trip'], ready: 'share-link', loads: true },
    { name: 'TripDetail-moving', url: `/trips/${moving.id}`, from: ['Home', `trip-${moving.id}`], ready: 'trip-status' },
    { name: 'ParcelTracking', url: `/trips/${moving.id}/parcels/${moving.parcels[0].id}`, from: ['TripDetail-moving', 'track-parcel-1'], ready: 'timeline', loads: true },
    { name: 'TripDetail-dropoff', url: `/trips/${dropoff.id}`, from: ['Home', `trip-${dropoff.id}`], ready: 'dropoff-where' },
    { name: 'DropoffLocations', url: `/trips/${dropoff.id}/locations`, from: ['TripDetail-dropoff', 'show-locations'], ready: /^location-(?!search)/, loads: true },

    { name: 'Shop', url: '/shop', from: ['Home', 'tab-shop'], ready: `product-${product.sku}`, loads: true },
    { name: 'Product', url: `/shop/${product.id}`, from: ['Shop', `product-${product.sku}`], ready: 'product-price', loads: true, fill: addToCart },
    { name: 'Cart', url: '/cart', from: ['Product', 'view-cart'], ready: 'cart-due-now', loads: true, empty: 'empty-cart' },
    { name: 'Checkout', url: '/checkout', from: ['Cart', 'check-out'], ready: 'due-now', loads: true, empty: 'empty-cart' },
    { name: 'Orders', url: '/orders', from: ['Home', 'tab-orders'], ready: 'pay-balance', loads: true, empty: 'no-orders' },
    { name: 'PayBalance', url: `/orders/${order.id}/balance`, from: ['Orders', 'pay-balance'], ready: 'balance-due', loads: true },

    { name: 'Account', url: '/account', from: ['Home', 'tab-account'], ready: 'to-orders-admin' },
    { name: 'Addresses', url: '/addresses', from: ['Account', 'to-addresses'], ready: 'address-card', loads: true, empty: 'addresses-empty' },
    { name: 'AddressForm', url: '/address', from: ['Addresses', 'address-add'], ready: 'address-label' },
    { name: 'MyBags', url: '/my-bags', from: ['Account', 'to-my-bags'], ready: 'owned-bag', loads: true, empty: 'my-bags-empty' },
    { name: 'AddBag', url: '/my-bags/add', from: ['MyBags', 'my-bags-add'], ready: `add-bag-${product.sku}`, loads: true },
    { name: 'Profile', url: '/account/profile', from: ['Account', 'to-profile'], ready: 'profile-email' },
    { name: 'Passkeys', url: '/account/passkeys', from: ['Account', 'to-passkeys'], ready: 'no-passkeys', loads: true },
    { name: 'Support', url: '/support', from: ['Account', 'to-support'], ready: 'support-trip' },
    { name: 'DeleteAccount', url: '/account/delete', from: ['Account', 'to-delete-account'], ready: 'delete-account-confirm' },
    { name: 'OrdersAdmin', url: '/admin', from: ['Account', 'to-orders-admin'], ready: 'admin-order', loads: true },
  ];
}
