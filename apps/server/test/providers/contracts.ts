// `luggage-shipping/contracts`: the Vitest suites that an operator runs on their own adapters.
export { describeCarrier } from './carrier-contract';
export { describePayments } from './payments-contract';
