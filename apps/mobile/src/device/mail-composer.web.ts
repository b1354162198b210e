import type { MailComposer } from './mail-composer';

/** expo-mail-composer's own link turns spaces into plus signs, which mail programs show as typed. */
export const mailComposer: MailComposer = {
  isAvailable: () => Promise.resolve(true),
  open({ to, subject, body }) {
    const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
    return Promise.resolve(window.open(`mailto:${to}?${query}`));
  },
};
