import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useStartDraft } from '../../components/start-draft';
import type { Draft } from '../../data/draft';
import { useAppDispatch, useAppSelector } from '../../data/store';
import { draftWaits } from '../../data/waiting-draft';

/** Opens the wizard on the trip that was chosen under "See prices". */
export function WaitingDraft(): ReactElement | null {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const waiting = useAppSelector((state) => (focused ? state.waitingDraft : null));
  const { start, dialog } = useStartDraft();
  const open = useEffectEvent((draft: Draft) => {
    dispatch(draftWaits(null));
    start(draft);
  });
  useEffect(() => {
    if (waiting) open(waiting);
  }, [waiting]);
  return dialog;
}
