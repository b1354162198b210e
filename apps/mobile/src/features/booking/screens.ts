import { type ScreenSpec, WIZARD_STEPS, type WizardStep } from '../../data/navigation';
import { STEP_TITLES } from '../../components/step-titles';

const PATHS: Record<WizardStep, string> = {
  FromTo: 'book/addresses',
  Bags: 'book/bags',
  Collection: 'book/collection',
  Rates: 'book/rates',
  Review: 'book/review',
};

export const bookingScreens: ScreenSpec[] = WIZARD_STEPS.map((name) => ({
  name,
  path: PATHS[name],
  title: STEP_TITLES[name],
}));
