/** Runs an action, and gives the code in the e-mail that it sends to the address. */
export async function codeSentBy(server, address: string, action: () => Promise<unknown>) {
  const codes = async () =>
    (await server.mailsTo(address)).flatMap((mail) => /^\d{8}$/m.exec(mail.text) ?? []);
  const before = (await codes()).length;
  await action();
  for (let waits = 0; waits < 600; waits++) {
    const sent = await codes();
    if (sent.length > before) return sent.at(-1);
    await new Promise((resolve) => setTimeout(resolve, 25));
  }
  throw new Error(`No code reached ${address}`);
}

export const otherThan = (code: string) => (code === '00000000' ? '11111111' : '00000000');
