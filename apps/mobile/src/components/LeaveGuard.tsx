import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useAppNavigation } from '../data/navigation';
import { Dialog } from '../kit/Dialog';
import { useDismissal } from '../kit/dismissal';

/** Asks before the screen is left with unsaved text. For a form: `when={form.formState.isDirty && !form.busy}`. */
export function LeaveGuard({ when }: { when: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  const close = (): void => setLeaving(undefined);
  const dismissal = useDismissal(close);
  return (
    <Dialog
      visible={leaving !== undefined}
      title="Discard your changes?"
      message="What you typed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={() => dismissal.closeThen(() => leaving && navigation.dispatch(leaving))}
      onClose={close}
      dismissal={dismissal}
      testID="leave"
    />
  );
}
