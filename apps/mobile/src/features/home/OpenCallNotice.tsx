import { CommonActions, useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { isWizardStep, useAppNavigation, wizardAt } from '../../data/navigation';
import { useAppSelector } from '../../data/store';
import { Notice } from '../../kit/Notice';

/** Leads back to a payment or change whose outcome is unknown. When the app starts, it goes there by itself. */
export function OpenCallNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const screen = useAppSelector((state) => Object.values(state.pending)[0]?.screen);

  function open(): void {
    if (!screen || !focused) return;
    if (isWizardStep(screen.name)) navigation.navigate('Booking', wizardAt(screen.name));
    else navigation.dispatch(CommonActions.navigate(screen.name, screen.params));
  }
  const resume = useEffectEvent(open);
  useEffect(() => resume(), []);

  if (!screen || !focused) return null;
  return (
    <Notice
      kind="info"
      message={`We don’t know yet how your ${screen.name === 'Reschedule' ? 'collection change' : 'payment'} ended.`}
      action={{ label: 'Check now', onPress: open }}
      testID="open-call"
    />
  );
}
