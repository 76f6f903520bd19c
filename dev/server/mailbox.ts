import { type ReceivedMail, startMailbox } from "@bothways/test/standIns/mailbox";

export const startClearableMailbox = async () => {
  const mailbox = await startMailbox();
  let clearedMails = new Set<ReceivedMail>();

  return {
    ...mailbox,
    listMails: (to?: string) => mailbox.listMails(to).filter((mail) => !clearedMails.has(mail)),
    clearMails: () => {
      clearedMails = new Set(mailbox.listMails());
    },
  };
};
