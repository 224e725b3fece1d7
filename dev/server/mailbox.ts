import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  code: string | null;
  receivedAt: string;
}

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  list(): Mail[];
  latestCode(email: string): string | null;
  /** While off, it turns every connection away, as a mail server in trouble does. */
  setAccepting(accepting: boolean): void;
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox(): Promise<Mailbox> {
  const mails: Mail[] = [];
  let accepting = true;

  async function keep(message: AsyncIterable<Buffer>, recipients: string[]): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(message));
    const code = /\b\d{6}\b/.exec(text)?.[0] ?? null;
    const receivedAt = new Date().toISOString();
    mails.push(...recipients.map((to) => ({ to, subject, text, code, receivedAt })));
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(accepting ? null : new Error('Try again later')),
    onData(message, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      keep(message, recipients).then(() => done(), done);
    },
  });
  // A sender that is killed midway resets its connection.
  smtp.on('error', () => {});
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    list: () => [...mails],
    latestCode: (email) =>
      mails.filter(({ to }) => to === email.trim().toLowerCase()).at(-1)?.code ?? null,
    setAccepting: (value) => void (accepting = value),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
