export const home = {
  label: 'Home',
  name: 'Maya Alvarez',
  company: null,
  line1: '48 Beacon Street',
  line2: 'Apt 3',
  city: 'Boston',
  state: 'MA',
  zip: '02108',
  phone: '6175550142',
  kind: 'residential',
};

export const hotel = {
  label: 'Hotel',
  name: 'Front Desk',
  company: 'Harbor Light Hotel',
  line1: '1200 Biscayne Boulevard',
  line2: null,
  city: 'Miami',
  state: 'FL',
  zip: '33132',
  phone: '3055550177',
  kind: 'business',
};

const NOTICE = 'Sample, not valid for shipping';

export function faceOf(changes = {}, trackingNumber = 'SMP482910375562018') {
  return {
    trackingNumber,
    serviceName: '2-Day Express',
    carrier: { name: 'Example Parcel', notice: NOTICE },
    request: {
      reference: 'label-2',
      position: 2,
      parcelCount: 3,
      tripReference: 'K7M-2QXD',
      from: home,
      to: hotel,
      holdFor: { guestName: 'Maya Alvarez', arrivalDate: '2027-03-13' },
      serviceCode: 'two_day',
      shipDate: '2027-03-10',
      collection: 'pickup',
      parcel: { nickname: 'Golf clubs', weightLb: 38.5, lengthIn: 50, widthIn: 14, heightIn: 12 },
      ...changes,
    },
  };
}

/** The print job for one label, whose PDF need not be the one drawn from this face. */
export function jobOf({ request, trackingNumber }, pdf, paper = 'letter') {
  const { from, to, holdFor, position, parcel } = request;
  return {
    paper,
    trip: { from, to, holdFor, carrierNotice: NOTICE, reference: request.tripReference, bagCount: 3 },
    labels: [{ pdf, bag: { position, nickname: parcel.nickname, trackingNumber } }],
  };
}
