import { CommonActions, useFocusEffect, useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef } from 'react';
import { KEYED_ROUTES, nameInSlot, slotOf } from '../../data/keyed-routes';
import { isWizardStep, useAppNavigation, wizardAt } from '../../data/navigation';
import { watchCall } from '../../data/open-calls';
import { callClosed, type PendingCall } from '../../data/pending';
import { AGREEING_CALLS, type AgreeingCall } from '../../data/rates';
import { useAppDispatch, useAppSelector } from '../../data/store';
import { Notice } from '../../kit/Notice';

/** A booking that a restart cut short still ends on its trip, unless the traveller has gone elsewhere since. */
function useTripAfterRestart(): void {
  const navigation = useAppNavigation();
  const justStarted = useRef(useIsFocused());
  useFocusEffect(
    useCallback(() => {
      if (!justStarted.current) return;
      justStarted.current = false;
      const stops = AGREEING_CALLS.map((name) =>
        watchCall<AgreeingCall>(slotOf(name), {
          quiet: true,
          onDone: ({ params }) => navigation.navigate('TripDetail', { tripId: params.id, justBooked: true }),
        }),
      );
      return () => stops.forEach((stop) => stop());
    }, [navigation]),
  );
}

/** Each payment or change whose outcome is unknown, or which failed while the traveller was elsewhere. */
export function OpenCallNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const pending = useAppSelector((state) => state.pending);
  useTripAfterRestart();

  function open({ name, params }: PendingCall['screen']): void {
    if (isWizardStep(name)) navigation.navigate('Booking', wizardAt(name));
    else navigation.dispatch(CommonActions.navigate(name, params));
  }

  if (!focused) return null;
  return (
    <>
      {Object.entries(pending).map(([slot, { screen, refusal }]) => {
        const { what } = KEYED_ROUTES[nameInSlot(slot)];
        return refusal ? (
          <Notice
            key={slot}
            kind="trouble"
            title={`Your ${what} didn’t go through`}
            message={refusal.message}
            action={{ label: 'Dismiss', onPress: () => dispatch(callClosed(slot)) }}
            testID="failed-call"
          />
        ) : (
          <Notice
            key={slot}
            kind="info"
            message={`We don’t know yet how your ${what} ended. We’re checking, and will tell you here.`}
            action={{ label: 'View', onPress: () => open(screen) }}
            testID="open-call"
          />
        );
      })}
    </>
  );
}
