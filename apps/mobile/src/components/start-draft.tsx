import { type ReactElement, useState } from 'react';
import { selectAddresses } from '../data/addresses';
import { type Draft, draftStarted, isBegun } from '../data/draft';
import { useAppNavigation, wizardAt } from '../data/navigation';
import { selectPaying } from '../data/rates';
import { store, useAppSelector } from '../data/store';
import { Dialog } from '../kit/Dialog';
import { useDismissal } from '../kit/dismissal';
import { draftTitle } from './draft-title';

interface DraftStarter {
  /** Opens the wizard on a new draft, having asked first if an unfinished trip would be lost. */
  start: (draft: Draft) => void;
  /** The question. Render it anywhere on the screen. */
  dialog: ReactElement | null;
}

export function useStartDraft(): DraftStarter {
  const navigation = useAppNavigation();
  const addresses = useAppSelector(selectAddresses);
  const [asked, setAsked] = useState<{ next: Draft; current: Draft }>();
  const close = (): void => setAsked(undefined);
  const dismissal = useDismissal(close);

  function replaceWith(draft: Draft): void {
    store.dispatch(draftStarted(draft));
    navigation.navigate('Booking', wizardAt(draft.step));
  }

  function start(next: Draft): void {
    const state = store.getState();
    // The draft belongs to an open payment until its outcome is known.
    if (selectPaying(state)) navigation.navigate('Booking', wizardAt('Review'));
    else if (isBegun(state.draft)) setAsked({ next, current: state.draft });
    else replaceWith(next);
  }

  const dialog = asked ? (
    <Dialog
      visible
      title="Replace your unfinished trip?"
      message={`You have not finished booking “${draftTitle(asked.current, addresses)}”. Starting this one clears it.`}
      confirmLabel="Replace it"
      cancelLabel="Keep it"
      destructive
      onConfirm={() => dismissal.closeThen(() => replaceWith(asked.next))}
      onClose={close}
      dismissal={dismissal}
      testID="replace-draft"
    />
  ) : null;
  return { start, dialog };
}
