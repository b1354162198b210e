/** What each SMTP server that this test file started has received. */
export const inboxes = [];

/** Waits for a code to reach an address by SMTP, and takes its mail out, so that a test sees only what it causes. */
export async function takeCode(address: string): Promise<string> {
  for (let waits = 0; waits < 1_200; waits++) {
    for (const inbox of inboxes) {
      const at = inbox.findIndex(
        ({ recipients, text }) => recipients.includes(address) && /^\d{8}$/m.test(text),
      );
      if (at >= 0) return /^\d{8}$/m.exec(inbox.splice(at, 1)[0].text)[0];
    }
    await new Promise((resolve) => setTimeout(resolve, 25));
  }
  throw new Error(`No code reached ${address}`);
}
