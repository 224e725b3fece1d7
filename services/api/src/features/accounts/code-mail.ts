import { createTransport } from 'nodemailer';
import { Refusal } from '../../refusal';

export const CODE_LIFETIME_MINUTES = 10;
/** Short enough that the phone, which waits ten seconds, hears why no mail is coming. */
const SMTP_TIMEOUT_MS = 8000;

export type SendCode = (address: string, code: string) => Promise<void>;

export function createCodeMailer(smtpUrl: string, from: string): SendCode {
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);

  return async (address, code) => {
    try {
      await transport.sendMail({
        from,
        to: { name: '', address },
        subject: 'Your Sitecairn sign-in code',
        text: [
          `Your Sitecairn sign-in code is ${code}`,
          `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      });
    } catch (cause) {
      throw new Refusal(
        'mail_unavailable',
        'The code could not be mailed. Check the address, or try again soon.',
        {
          cause,
        },
      );
    }
  };
}
