import { useAppNavigation, WIZARD_STEPS, type WizardStep } from '../../data/navigation';
import { draftChanged } from '../../data/draft';
import { useAppDispatch } from '../../data/store';

export const STEP_TITLES: Record<WizardStep, string> = {
  FromTo: 'From and to',
  Bags: 'Bags',
  Collection: 'Collection',
  Rates: 'Rates',
  Review: 'Review & pay',
};

/** Gives the function that opens the step after this one. */
export function useNextStep(step: WizardStep): () => void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  return () => {
    const next = WIZARD_STEPS[WIZARD_STEPS.indexOf(step) + 1];
    dispatch(draftChanged({ setback: null }));
    if (next) navigation.navigate(next);
  };
}
