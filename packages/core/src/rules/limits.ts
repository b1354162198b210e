/** Every stated limit, for forms, the server and the docs alike. */
export const LIMITS = {
  parcelsPerTrip: 10,
  minWeightLb: 1,
  maxWeightLb: 150,
  maxSideIn: 108,
  maxLengthPlusGirthIn: 165,
  maxDeclaredValueCents: 500_000,
  ownedBagsPerModel: 20,
  addressLineLength: 35,
  nicknameLength: 24,
  driverNoteLength: 60,
  addressesPerUser: 1_000,
  draftsPerUser: 500,
  draftDays: 7,
  pageSize: 50,
  quoteMinutes: 15,
  resendMinutes: 5,
  trackingRefreshMinutes: 5,
  trackingPollHours: 2,
  bodyBytes: 65_536,
  bodyDepth: 10,
  requestsPerMinute: 1_200,
  requestsInHand: 1_000,
} as const;

export const CART_LIMITS = { lines: 50, qtyPerLine: 20, subtotalCents: 50_000_000 } as const;
