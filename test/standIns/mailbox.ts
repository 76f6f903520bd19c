import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { listenOnLoopback } from "../server/loopback";

export type ReceivedMail = {
  to: string;
  subject: string;
  text: string;
  link: string;
  code: string;
};

export const getLinkToken = (link: string) => new URL(link).searchParams.get("token") ?? "";

/** Starts an SMTP server on a free loopback port and keeps what it receives. */
export const startMailbox = async () => {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onData: (stream, session, onStored) => {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        const link = /https?:\/\/\S+/.exec(text)?.[0] ?? "";
        const code = /\s(\d{6})\s/.exec(text)?.[1] ?? "";
        for (const { address } of session.envelope.rcptTo)
          mails.unshift({ to: address, subject, text, link, code });
        return onStored();
      }, onStored);
    },
  });
  const { host } = await listenOnLoopback(smtpServer.server);

  return {
    smtpUrl: `smtp://${host}`,
    /** Lists the mails sent to `to`, or all of them, newest first. */
    listMails: (to?: string) => mails.filter((mail) => !to || mail.to === to.trim().toLowerCase()),
    clearMails: () => {
      mails.length = 0;
    },
    close: () => new Promise<void>((resolve) => smtpServer.close(() => resolve())),
  };
};
