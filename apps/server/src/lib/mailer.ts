import { createTransport } from "nodemailer";

export type Mail = { to: string; subject: string; text: string; html: string };

export type Mailer = { sendMail: (mail: Mail) => Promise<unknown> };

// A user waits on this connection, and nodemailer's default timeouts are minutes long.
const SMTP_TIMEOUT_MS = 8000;

export const createSmtpMailer = ({ url, from }: { url: string; from: string }): Mailer =>
  createTransport(
    {
      url,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
