import type { MailedCode } from '../protocol';
import type { Mailbox } from '../server/mailbox';

/** The sign-in codes in the mailbox, less those that the desktop asked for. */
export interface Codes {
  /** Those that came since the last call. */
  takeNew(): MailedCode[];
  /** Gives the code that `request` has mailed, and shows it to nobody else. */
  intercept(email: string, request: () => Promise<void>): Promise<string>;
}

export function readCodes(mailbox: Mailbox): Codes {
  const intercepted = new Set<string>();
  let intercepting = false;
  let takenCount = 0;

  return {
    takeNew() {
      if (intercepting) return [];
      const mails = mailbox.list().slice(takenCount);
      takenCount += mails.length;
      return mails.flatMap(({ to, code, receivedAt }) =>
        code && !intercepted.delete(code) ? [{ to, code, receivedAt }] : [],
      );
    },
    async intercept(email, request) {
      intercepting = true;
      await request().finally(() => (intercepting = false));
      const code = mailbox.latestCode(email);
      if (!code) throw new Error(`No code was mailed to ${email}.`);
      intercepted.add(code);
      return code;
    },
  };
}
