/** The built-in processor's test methods. The app sends only `ref`. */
export const PAYMENT_METHODS = [
  { ref: 'test_card', name: 'Test card', note: 'Approves the payment' },
  { ref: 'test_card_low_limit', name: 'Low-limit test card', note: 'Declines anything over $50' },
] as const;

export const PROHIBITED_ITEMS =
  'loose lithium batteries, aerosols, flammables, alcohol, firearms, cash, tobacco or cannabis';
