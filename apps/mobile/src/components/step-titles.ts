import type { WizardStep } from '../data/navigation';

export const STEP_TITLES: Record<WizardStep, string> = {
  FromTo: 'From and to',
  Bags: 'Bags',
  Collection: 'Collection',
  Rates: 'Rates',
  Review: 'Review & pay',
};
