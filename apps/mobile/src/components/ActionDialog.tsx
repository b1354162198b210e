import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import type { Failure, Outcome } from '../data/failure';
import { Dialog } from '../kit/Dialog';
import { showToast } from '../kit/toast';
import { FailureNotice } from './FailureNotice';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  action: () => Promise<Outcome<unknown>>;
  /** The toast once it has worked. */
  done: string;
  onClose: () => void;
  testID: string;
  children?: ReactNode;
}

/** Asks before a call, and stays open with the reason if it fails. Mount it to show it. */
export function ActionDialog({ action, done, children, ...dialog }: Props): ReactElement {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  async function confirm(): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    const outcome = await action();
    if (outcome.ok) {
      showToast(done);
      return dialog.onClose();
    }
    running.current = false;
    setBusy(false);
    setFailure(outcome.failure);
  }

  return (
    <Dialog {...dialog} visible busy={busy} onConfirm={() => void confirm()}>
      {children}
      <FailureNotice failure={failure} />
    </Dialog>
  );
}
