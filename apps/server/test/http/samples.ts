import { randomUUID } from 'node:crypto';
import { PASSKEY_APP_RETURN } from '@luggage/core';
import { passkeys } from '../../src/features/passkeys/tables';
import { BOSTON, BOX, PASSWORD, PICKUP, TODAY } from '../support/travellers';

/** A user who owns one of everything, and a well-formed input for each route that takes any. */
export async function wellEquipped(server) {
  const owner = await server.traveller();
  const { email, fromAddressId } = owner;
  const [product] = (await owner.call('listProducts')).items;
  const bag = await owner.call('addOwnedBag', { body: { bagModelId: product.id, quantity: 1 } });
  const booked = await owner.book();
  const quoted = await owner.quote();
  const cart = { lines: [{ bagModelId: product.id, qty: 1 }], shipToAddressId: fromAddressId };
  const payment = { paymentMethodRef: 'test_card', expectedTotalCents: product.priceCents };
  const [order] = (await owner.call('placeOrder', { body: { ...cart, ...payment } })).orders;
  const passkey = {
    id: randomUUID(),
    userId: owner.user.id,
    credentialId: randomUUID(),
    publicKey: '',
    counter: 0,
    name: 'Phone',
    createdAt: new Date(),
  };
  await server.services.db.orm.insert(passkeys).values(passkey);

  const about = ({ id }) => ({ params: { id } });
  const [trip, parcel, address, task] = [
    booked,
    booked.parcels[0],
    { id: fromAddressId },
    { id: randomUUID() },
  ].map(about);
  const page = { query: { cursor: '' } };
  const codeChallenge = 'c'.repeat(43);
  const handoff = { body: { codeChallenge, state: 'state', redirectUri: PASSKEY_APP_RETURN } };
  const proof = { body: { code: 'code', codeVerifier: 'v'.repeat(43) } };
  const credential = (response) => ({
    body: {
      codeChallenge,
      credential: { id: 'a', rawId: 'a', type: 'public-key', response: { clientDataJSON: 'a', ...response } },
    },
  });

  const inputs = {
    signUp: { body: { email: `new-${email}`, password: PASSWORD, name: 'New' } },
    signIn: { body: { email, password: PASSWORD } },
    refresh: { body: { refreshToken: owner.refreshToken } },
    signOut: { body: { refreshToken: owner.refreshToken } },
    renameAccount: { body: { name: 'Renamed' } },
    askForEmailChange: { body: { email: `new-${email}`, password: PASSWORD } },
    resendConfirmation: { body: {} },
    confirmEmailChange: { body: { code: '12345678' } },
    askForPasswordReset: { body: { email } },
    resetPassword: { body: { email, code: '12345678', password: PASSWORD } },
    closeKey: { body: { key: 'never-sent' } },
    deleteAccount: { body: { confirm: 'DELETE' } },
    contactSupport: {
      body: {
        subject: 'Help',
        message: 'Please help',
        tripId: booked.id,
        parcelId: booked.parcels[0].id,
        orderId: order.id,
      },
    },
    beginAddingPasskey: { body: { ...handoff.body, password: PASSWORD } },
    beginPasskeySignIn: handoff,
    addPasskey: proof,
    signInWithPasskey: proof,
    removePasskey: about(passkey),
    getPasskeyOptions: { body: { codeChallenge } },
    checkMadePasskey: credential({ attestationObject: 'a' }),
    checkUsedPasskey: credential({ authenticatorData: 'a', signature: 'a', userHandle: 'a' }),

    listAddresses: page,
    addAddress: { body: { ...BOSTON, isDefault: true } },
    editAddress: { ...address, body: BOSTON },
    makeAddressDefault: address,
    removeAddress: address,
    previewPrintedText: { body: { text: 'Zoë' } },
    listProducts: page,
    listOwnedBags: page,
    addOwnedBag: { body: { bagModelId: product.id, quantity: 1 } },
    setOwnedBagQuantity: { ...about(bag), body: { quantity: 1 } },
    removeOwnedBag: about(bag),

    getCollectionOptions: { query: { addressId: fromAddressId, tripId: booked.id } },
    listLocations: { query: { zip: '02108' } },
    estimate: {
      body: {
        fromZip: '02108',
        toZip: '33132',
        fromKind: 'business',
        collection: 'pickup',
        parcels: [BOX],
        needBy: '2027-03-19',
        shipDates: ['2027-03-11'],
      },
    },
    quoteTrip: {
      body: owner.quoteBody({
        tripId: quoted.tripId,
        needBy: '2027-03-19',
        planAhead: true,
        holdFor: { guestName: 'Guest', arrivalDate: '2027-03-20' },
      }),
    },
    tryPromo: { body: { code: 'WELCOME10', quoteId: quoted.quotes[0].id } },
    payForTrip: owner.payment(quoted),
    scheduleTrip: owner.payment(quoted),
    listTrips: { query: { cursor: '', scope: 'active' } },
    getTrip: trip,
    cancelTrip: trip,
    previewChange: {
      ...trip,
      body: { parcels: [{ id: booked.parcels[0].id }], toAddressId: owner.toAddressId },
    },
    changeTrip: {
      ...trip,
      body: { needBy: '2027-04-01', expectedDifferenceCents: 0, paymentMethodRef: 'test_card' },
    },
    previewReschedule: { ...trip, body: PICKUP },
    reschedule: { ...trip, body: PICKUP },
    getLabel: { ...parcel, query: { paper: 'letter' } },
    getLabelPicture: parcel,
    getCounterCode: parcel,
    getTripLabels: { ...trip, query: { paper: 'letter' } },
    resendLabels: trip,
    trackParcel: parcel,
    trackTrip: trip,
    trackTrips: { body: {} },
    setCopies: { ...trip, body: { copyTo: [{ email: `copy-${email}`, labels: true }] } },
    shareTrip: trip,
    unshareTrip: trip,
    getSharedTrip: { params: { token: 'withdrawn' } },
    getTripReceipt: trip,
    getOrderReceipt: about(order),

    previewOrder: { body: cart },
    placeOrder: { body: { ...cart, ...payment } },
    listOrders: page,
    getOrder: about(order),
    payBalance: { ...about(order), body: payment },
    previewOrderAddress: { ...about(order), body: { shipToAddressId: owner.toAddressId } },
    changeOrderAddress: {
      ...about(order),
      body: { shipToAddressId: owner.toAddressId, expectedDifferenceCents: 0, ...payment },
    },
    cancelOrder: about(order),

    listRecords: { query: { cursor: '', kind: 'order', stage: 'ready_to_ship', search: email } },
    getTripScans: trip,
    resendLabelsAsStaff: trip,
    cancelTripAsStaff: trip,
    closeTrip: { ...trip, body: { reason: 'The bag is lost', refundCents: 100 } },
    markShipped: { ...about(order), body: { trackingNumber: '1Z999' } },
    requestBalance: about(order),
    listFlags: page,
    retryFlag: task,
    stopFlag: task,
    resolveFlag: task,
    listStaffActivity: page,

    setClock: { body: { now: TODAY } },
    addFault: { body: { call: 'buyLabel', mode: 'delay', parcel: 1, times: 1, ms: 1 } },
    addScan: { body: { trackingNumber: booked.parcels[0].trackingNumber, kind: 'delivered' } },
    missPickup: { body: { confirmation: booked.pickupConfirmation } },
    addPromo: {
      body: { code: 'NEW', percentOff: 5, appliesTo: 'both', validUntil: '2027-12-31', maxUses: 1 },
    },
    grantStaff: { body: { email } },
  };
  const ownedIds = [
    fromAddressId,
    owner.toAddressId,
    bag.id,
    booked.id,
    parcel.params.id,
    quoted.tripId,
    order.id,
    passkey.id,
  ];
  return { ...owner, inputs, ownedIds };
}

/** Every value inside an input, with its path. */
export function valuesIn(value, path = []) {
  const inner = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return inner.flatMap(([key, child]) => [
    { path: [...path, key], value: child },
    ...valuesIn(child, [...path, key]),
  ]);
}

export function withValue(input, path, value) {
  const copy = structuredClone(input);
  path.slice(0, -1).reduce((inner, key) => inner[key], copy)[path.at(-1)] = value;
  return copy;
}
