import { holdForSchema } from '@luggage/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { draftChanged } from '../../data/draft';
import { hasValidBags, legOf, legsOf } from '../../data/legs';
import { useAppNavigation, WIZARD_STEPS, wizardAt, type WizardStep } from '../../data/navigation';
import { selectChosenQuote, selectPaying, selectRates } from '../../data/rates';
import { type AppState, useAppDispatch, useAppSelector } from '../../data/store';

const IS_DONE: Record<WizardStep, (state: AppState) => boolean> = {
  FromTo: ({ draft: { fromAddressId, toAddressId, holdFor, returnLeg, headsHomeOn } }) =>
    (!returnLeg || !!headsHomeOn) &&
    !!fromAddressId &&
    !!toAddressId &&
    (!holdFor.wanted || holdForSchema.safeParse(holdFor).success),
  Bags: ({ draft }) => legsOf(draft).every((leg) => hasValidBags(legOf(draft, leg))),
  Collection: ({ draft }) => legsOf(draft).every((leg) => legOf(draft, leg).collection.date !== null),
  Rates: (state) =>
    legsOf(state.draft).every((leg) => selectRates(state, leg) && selectChosenQuote(state, leg)),
  Review: () => false,
};

/** Where the traveller must be instead of this step, if anywhere. */
function detour(state: AppState, step: WizardStep): WizardStep | undefined {
  if (selectPaying(state)) return step === 'Review' ? undefined : 'Review';
  return WIZARD_STEPS.slice(0, WIZARD_STEPS.indexOf(step)).find(
    (earlier) => state.draft.sentBack?.step === earlier || !IS_DONE[earlier](state),
  );
}

/**
 * However a step was reached, leads to an open payment or back to the first step that needs attention. The draft
 * cannot be edited during its payment, so going back from that leaves the wizard. A step that stays is noted,
 * for Home to continue at.
 */
export function useStepGuard(step: WizardStep): void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const target = useAppSelector((state) => (focused ? detour(state, step) : undefined));
  const [openedDuringPayment] = useState(target === 'Review');
  useEffect(() => {
    if (target === 'Review' && openedDuringPayment) navigation.reset(wizardAt(target).state);
    else if (target === 'Review') navigation.getParent()?.goBack();
    else if (target) navigation.popTo(target);
    else if (focused) dispatch(draftChanged({ step }));
  }, [dispatch, navigation, focused, step, target, openedDuringPayment]);
}

/** Gives the function that opens the step after this one. */
export function useNextStep(step: WizardStep): () => void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  return () => {
    const next = WIZARD_STEPS[WIZARD_STEPS.indexOf(step) + 1];
    dispatch(draftChanged({ sentBack: null, shownLeg: 'outbound' }));
    if (next) navigation.navigate(next);
  };
}
