import type { TaskAction, StaffTask } from '@luggage/core';

export const TASK_BUTTONS: Record<TaskAction, string> = {
  retry: 'Retry',
  stop: 'Stop retrying',
  resolve: 'Mark resolved',
};

/** What staff confirm, and the toast afterwards. */
export function taskQuestion(
  { isReversal }: StaffTask,
  action: TaskAction,
): { title: string; message: string; confirmLabel: string; done: string } {
  const confirmLabel = TASK_BUTTONS[action];
  switch (action) {
    case 'retry':
      return {
        title: 'Try this again?',
        message: isReversal
          ? 'The provider is asked again now. Don’t retry if someone has already done it by hand.'
          : 'The e-mail is sent again, and comes back to this list if it fails.',
        confirmLabel,
        done: 'Trying again',
      };
    case 'stop':
      return {
        title: 'Stop the automatic retries?',
        message:
          'Stop them before you do this by hand. An unanswered try may have worked, so look at the provider’s records first.',
        confirmLabel,
        done: 'Retries stopped',
      };
    case 'resolve':
      return isReversal
        ? {
            title: 'Did you do this by hand?',
            message:
              'Confirm only if you have done it yourself at the provider. It is never tried again, and a refund shows to the traveller as paid.',
            confirmLabel: 'Yes, I did it by hand',
            done: 'Marked resolved',
          }
        : {
            title: 'Mark this resolved?',
            message: 'It leaves this list, and nothing else changes.',
            confirmLabel,
            done: 'Marked resolved',
          };
  }
}
