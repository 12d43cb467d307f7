import { createTransport } from 'nodemailer';
import { isLoopback } from '../loopback';

const TIMEOUT_MS = 15_000;

export interface MailSettings {
  smtpUrl: string;
  from: string;
}

/** Sends plain text only, so that nothing a user typed can become markup. */
export type Mailer = (to: string, subject: string, text: string) => Promise<void>;

export function smtpMailer({ smtpUrl, from }: MailSettings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // The links open accounts, so they leave this machine encrypted or not at all.
    requireTLS: !isLoopback(new URL(smtpUrl).hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async (to, subject, text) => {
    await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
  };
}
