import { install } from './lib/steps.mjs';

install();
