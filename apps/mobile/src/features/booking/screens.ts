import { type ScreenSpec, WIZARD_STEPS, type WizardStep } from '../../data/navigation';
import { lazyScreen } from '../../components/lazy-screen';
import { STEP_TITLES } from '../../components/step-titles';

const PATHS: Record<WizardStep, string> = {
  FromTo: 'book/addresses',
  Bags: 'book/bags',
  Collection: 'book/collection',
  Rates: 'book/rates',
  Review: 'book/review',
};

// The steps load as one, so that moving between them never waits for code.
const component = lazyScreen(async () => (await import('./CurrentStep')).CurrentStep);

export const bookingScreens: ScreenSpec[] = WIZARD_STEPS.map((name) => ({
  name,
  path: PATHS[name],
  title: STEP_TITLES[name],
  component,
}));
