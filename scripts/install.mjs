import { install } from './lib/steps.mjs';

await install();
